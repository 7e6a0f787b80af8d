import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PAGE_SIZE } from "../../../core/worksheet/pageGeometry";
import { useContentWidth } from "../../../hooks/useWindowLayout";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { type WorksheetContent, WorksheetPage } from "./page/WorksheetPage";

/** Platforms round very small font sizes, so the page is laid out wide and scaled down. */
const LAYOUT_WIDTH = 840;
const BORDER_WIDTH = 1;

interface PagePreviewProps {
  content: WorksheetContent;
}

export function PagePreview({ content }: PagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const pageWidth = useContentWidth() - 2 * BORDER_WIDTH;
  const height =
    (pageWidth * PAGE_SIZE.height) / PAGE_SIZE.width + 2 * BORDER_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={t("export.preview")}
      style={[styles.frame, { borderColor: colors.outlineVariant, height }]}
    >
      <View
        aria-hidden
        style={[
          styles.page,
          { transform: [{ scale: pageWidth / LAYOUT_WIDTH }] },
        ]}
      >
        <WorksheetPage {...content} width={LAYOUT_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: spacing.sm,
    borderWidth: BORDER_WIDTH,
    marginTop: spacing.xs,
    overflow: "hidden",
  },
  page: { position: "absolute", transformOrigin: "top left" },
});
