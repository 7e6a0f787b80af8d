import { type ReactElement, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import type { ColorRole } from "../theme/palettes";
import { radius } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: Animated.Value;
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
  const [width, setWidth] = useState(0);
  // Translation, unlike scaling, keeps the end of the bar round.
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-width, 0],
  });

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors.outlineVariant, height }]}
    >
      <Animated.View
        style={[
          styles.bar,
          {
            backgroundColor: colors[color],
            transform: [{ translateX }],
            width,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: "hidden" },
  bar: { borderRadius: radius.pill, height: "100%", position: "absolute" },
});
