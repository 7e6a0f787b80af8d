import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

/**
 * Wraps `runAction` so that a double tap runs it once: a call is ignored while
 * an earlier call is running, and after the screen has lost focus.
 */
export function useExclusiveAction<ActionParameters extends unknown[]>(
  runAction: (...parameters: ActionParameters) => void | Promise<void>,
): (...parameters: ActionParameters) => Promise<void> {
  const navigation = useNavigation();
  const isRunningRef = useRef(false);

  return async (...parameters) => {
    if (isRunningRef.current || !navigation.isFocused()) {
      return;
    }
    isRunningRef.current = true;
    try {
      await runAction(...parameters);
    } finally {
      isRunningRef.current = false;
    }
  };
}
