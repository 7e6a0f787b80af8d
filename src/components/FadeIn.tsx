import type { ReactElement } from "react";
import { Animated, type ViewProps } from "react-native";

import { useAnimatedNumber } from "../hooks/useAnimatedNumber";

/** Fades and scales its content in on mount. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const scale = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [0.96, 1],
  });

  return (
    <Animated.View
      {...viewProps}
      style={[style, { opacity, transform: [{ scale }] }]}
    />
  );
}
