import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLandscape } from "../../hooks/useIsLandscape";
import { layoutStyles } from "../../theme/layoutStyles";
import { spacing } from "../../theme/spacing";
import { ActionButton, type ActionButtonProps } from "../ActionButton";

interface ScreenFooterProps {
  actions: ActionButtonProps[];
}

/** In portrait the primary action has its own row; in landscape all share one. */
export function ScreenFooter({ actions }: ScreenFooterProps): ReactElement {
  const isLandscape = useIsLandscape();
  const primaryProps: Partial<ActionButtonProps> = isLandscape
    ? { mode: "filled" }
    : { mode: "filled", size: "medium", style: styles.fullWidthButton };

  return (
    <View
      style={[
        layoutStyles.centeredColumn,
        layoutStyles.wrappingRow,
        styles.footer,
      ]}
    >
      {actions.map((action, index) => (
        <ActionButton
          key={index}
          style={styles.button}
          {...(index === 0 && primaryProps)}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  button: { flexGrow: 1, maxWidth: "100%" },
  fullWidthButton: { width: "100%" },
});
