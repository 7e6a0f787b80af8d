import { StyleSheet } from "react-native";

import { MAX_CONTENT_WIDTH, spacing } from "./spacing";

const centeredColumn = {
  alignSelf: "center",
  maxWidth: MAX_CONTENT_WIDTH,
  width: "100%",
} as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: spacing.sm },
  row: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  /** A row whose children move to a new line at large font scales. */
  wrappingRow: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
  },
  centeredText: { textAlign: "center" },
  centeredColumn,
  /** The content container of an adult screen's ScrollView or FlatList. */
  scrollContent: {
    ...centeredColumn,
    flexGrow: 1,
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
