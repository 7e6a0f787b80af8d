import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface AdjustableValueProps {
  label: string;
  valueText: string;
  step: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onStep(delta: number): void;
}

/** A stepper's value, which screen reader users change by swiping up or down. */
export function AdjustableValue({
  label,
  valueText,
  step,
  style,
  children,
  onStep,
}: AdjustableValueProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === "increment" ? step : -step)
      }
      style={style}
    >
      {children}
    </View>
  );
}
