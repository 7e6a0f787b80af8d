import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { DIAL_CENTER, DIAL_VIEW_BOX } from "../../core/time/dialGeometry";
import type { ClockTime } from "../../models/ClockTime";
import { useAppTheme } from "../../theme/themes";
import { ClockHands } from "./ClockHands";

export const CLOCK_ICON_SIZE = 42;
const FACE_RADIUS = 94;

interface ClockIconProps {
  time: ClockTime;
}

/** A list icon, too small for ticks and numerals. */
export function ClockIcon({ time }: ClockIconProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Svg
      aria-hidden
      width={CLOCK_ICON_SIZE}
      height={CLOCK_ICON_SIZE}
      viewBox={DIAL_VIEW_BOX}
      style={styles.icon}
    >
      <Circle
        cx={DIAL_CENTER}
        cy={DIAL_CENTER}
        r={FACE_RADIUS}
        fill={colors.surface}
        stroke={colors.onSurface}
        strokeWidth={9}
      />
      <ClockHands
        time={time}
        variant="icon"
        faceRadius={FACE_RADIUS}
        palette={colors}
      />
      <Circle
        cx={DIAL_CENTER}
        cy={DIAL_CENTER}
        r={11}
        fill={colors.onSurface}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
