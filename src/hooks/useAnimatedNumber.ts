import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";

import { isReducedMotionAtom } from "../atoms/interfaceAtoms";

const DEFAULT_DURATION_MS = 180;

interface AnimationOptions {
  initialValue?: number;
  durationMs?: number;
}

/**
 * Returns a value that animates from `initialValue` to each `targetValue`. With
 * reduced motion it changes without animation.
 */
export function useAnimatedNumber(
  targetValue: number,
  {
    initialValue = targetValue,
    durationMs = DEFAULT_DURATION_MS,
  }: AnimationOptions = {},
): Animated.Value {
  const isReducedMotion = useAtomValue(isReducedMotionAtom);
  const [value] = useState(
    () => new Animated.Value(isReducedMotion ? targetValue : initialValue),
  );

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isReducedMotion ? 0 : durationMs,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, isReducedMotion, targetValue, value]);

  return value;
}
