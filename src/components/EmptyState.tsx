import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSafeHeight } from "../hooks/useWindowLayout";
import { layoutStyles } from "../theme/layoutStyles";
import { spacing } from "../theme/spacing";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { AppText } from "./AppText";
import { MascotAvatar } from "./MascotAvatar";

const MAX_MASCOT_SIZE = 240;
const MASCOT_HEIGHT_RATIO = 0.28;

interface EmptyStateProps {
  title: string;
  message: string;
  action?: ActionButtonProps;
}

export function EmptyState({
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const height = useSafeHeight();

  return (
    <View style={styles.container}>
      <MascotAvatar
        size={Math.min(MASCOT_HEIGHT_RATIO * height, MAX_MASCOT_SIZE)}
      />
      <AppText role="heading" variant="headlineMedium" style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="bodyLarge"
        color="onSurfaceVariant"
        style={layoutStyles.centeredText}
      >
        {message}
      </AppText>
      {action && (
        <ActionButton
          mode="filled"
          size="medium"
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  title: { marginTop: spacing.md, textAlign: "center" },
  action: { marginTop: spacing.lg, minWidth: 168 },
});
