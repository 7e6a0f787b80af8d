import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps extends ViewProps {
  /** While true, touches are ignored. The interval restarts when it turns false. */
  isCovered?: boolean;
}

/**
 * Ignores touches for a moment after its content appears, so that the second
 * tap of a double tap cannot press a control that replaced the first target.
 */
export function DoubleTapGuard({
  isCovered = false,
  style,
  ...viewProps
}: DoubleTapGuardProps): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    if (isCovered) {
      setIsBlocking(true);
      return;
    }
    const timerId = setTimeout(
      () => setIsBlocking(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timerId);
  }, [isCovered]);

  return (
    <View
      {...viewProps}
      collapsable={false}
      style={[style, isBlocking && styles.blocking]}
    />
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: "box-only" },
});
