import { type ReactElement, useEffect, useRef } from "react";
import {
  AccessibilityInfo,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useRepeatingPress } from "../../hooks/useRepeatingPress";
import { radius } from "../../theme/spacing";
import { useAppTheme } from "../../theme/themes";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";

const TONES = {
  hour: { background: "hourContainer", foreground: "hour", iconSize: 38 },
  minute: { background: "minuteContainer", foreground: "minute", iconSize: 38 },
  neutral: {
    background: "secondaryContainer",
    foreground: "onSecondaryContainer",
    iconSize: 20,
  },
} as const;

interface StepButtonProps {
  label: string;
  /** The stepper's value, which screen readers speak after each press. */
  valueText: string;
  /** The signed amount passed to `onStep`. */
  delta: number;
  /** Shows `delta` as text, such as "+5", instead of a sign icon. */
  showDelta?: boolean;
  tone: keyof typeof TONES;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
  onStep(delta: number): void;
}

/** A plus or minus button that repeats while it is held. */
export function StepButton({
  label,
  valueText,
  delta,
  showDelta = false,
  tone,
  isDisabled = false,
  style,
  onStep,
}: StepButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const shouldAnnounceRef = useRef(false);
  const pressProps = useRepeatingPress(() => {
    shouldAnnounceRef.current = true;
    onStep(delta);
  }, isDisabled);
  const { background, foreground, iconSize } = TONES[tone];

  useEffect(() => {
    if (shouldAnnounceRef.current) {
      shouldAnnounceRef.current = false;
      AccessibilityInfo.announceForAccessibility(valueText);
    }
  }, [valueText]);

  return (
    <Pressable
      {...pressProps}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[background] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {showDelta ? (
        <AppText
          variant="headlineMedium"
          color={foreground}
          allowFontScaling={false}
        >
          {delta > 0 ? `+${delta}` : `−${-delta}`}
        </AppText>
      ) : (
        <AppIcon
          name={delta > 0 ? "plus-thick" : "minus-thick"}
          size={iconSize}
          color={foreground}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radius.card,
    justifyContent: "center",
  },
  pressed: { opacity: 0.7, transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.4 },
});
