import { useEffect, useEffectEvent, useState } from "react";
import { Animated, Easing, type PressableProps } from "react-native";

const HOLD_DURATION_MS = 1500;
const HINT_DURATION_MS = 2000;

interface HoldGesture {
  pressableProps: PressableProps;
  /** From 0 to 1. It conveys the remaining time, so it ignores reduced motion. */
  holdProgress: Animated.Value;
  /** True during a press and for 2 s after an early release. */
  isHintVisible: boolean;
}

/** Calls `onComplete` after a press of 1.5 s. */
export function useHoldGesture(onComplete: () => void): HoldGesture {
  const [phase, setPhase] = useState<"idle" | "pressed" | "released">("idle");
  const [holdProgress] = useState(() => new Animated.Value(0));
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => {
    if (phase === "pressed") {
      Animated.timing(holdProgress, {
        toValue: 1,
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start();
      // Unlike onLongPress, the timer survives a finger that moves more than 10 dp.
      const timerId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
      return () => {
        clearTimeout(timerId);
        holdProgress.setValue(0);
      };
    }
    if (phase === "released") {
      const timerId = setTimeout(() => setPhase("idle"), HINT_DURATION_MS);
      return () => clearTimeout(timerId);
    }
  }, [holdProgress, phase]);

  return {
    pressableProps: {
      // A screen reader activates the button without onPressIn and onPressOut.
      onPress: () => setPhase("released"),
      onPressIn: () => setPhase("pressed"),
      onPressOut: () => setPhase("released"),
    },
    holdProgress,
    isHintVisible: phase !== "idle",
  };
}
