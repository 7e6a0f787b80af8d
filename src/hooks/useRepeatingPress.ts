import { useEffect, useEffectEvent, useState } from "react";

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 160;

interface RepeatingPressProps {
  delayLongPress: number;
  onPress(): void;
  onLongPress(): void;
  onPressOut(): void;
}

/** Returns Pressable props that call `onStep` per tap, and repeatedly on hold. */
export function useRepeatingPress(
  onStep: () => void,
  isDisabled: boolean,
): RepeatingPressProps {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A Pressable that is disabled during a hold may never report its release.
  if (isRepeating && isDisabled) {
    setIsRepeating(false);
  }

  useEffect(() => {
    if (!isRepeating) {
      return;
    }
    const timerId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isRepeating]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: onStep,
    onLongPress: () => {
      onStep();
      setIsRepeating(true);
    },
    onPressOut: () => setIsRepeating(false),
  };
}
