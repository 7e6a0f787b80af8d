import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";

import type { ColorRole } from "../theme/palettes";
import { radius } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number | Animated.Value;
  color?: ColorRole;
  height?: number;
}

/** Decorative: adjacent text must state the value. */
export function ProgressBar({
  progress,
  color = "primary",
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.outlineVariant, height }]}
    >
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: colors[color], transform: [{ scaleX: progress }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: "hidden" },
  bar: { borderRadius: radius.pill, flex: 1, transformOrigin: "left" },
});
