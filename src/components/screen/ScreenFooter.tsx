import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLandscape } from "../../hooks/useWindowLayout";
import { layoutStyles } from "../../theme/layoutStyles";
import { spacing } from "../../theme/spacing";
import { ActionButton, type ActionButtonProps } from "../ActionButton";

export type FooterActions = [
  primary: ActionButtonProps,
  ...secondary: ActionButtonProps[],
];

interface ScreenFooterProps {
  actions: FooterActions;
}

/** In portrait the primary action has its own row; in landscape all share one. */
export function ScreenFooter({
  actions: [primaryAction, ...secondaryActions],
}: ScreenFooterProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View
      style={[
        layoutStyles.centeredColumn,
        styles.footer,
        isLandscape && styles.row,
      ]}
    >
      <ActionButton
        mode="filled"
        size={isLandscape ? "small" : "medium"}
        style={isLandscape && styles.flexible}
        {...primaryAction}
      />
      {secondaryActions.length > 0 && (
        <View style={[styles.row, isLandscape && styles.flexible]}>
          {secondaryActions.map((action) => (
            <ActionButton
              key={action.label}
              style={styles.flexible}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: "row", gap: spacing.sm },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
