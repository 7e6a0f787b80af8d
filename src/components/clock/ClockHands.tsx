import type { ReactElement } from "react";
import { Line } from "react-native-svg";

import {
  DIAL_CENTER,
  getDialPoint,
  getHourHandAngle,
  getMinuteAngle,
} from "../../core/time/dialGeometry";
import type { ClockTime } from "../../models/ClockTime";
import type { Palette } from "../../theme/palettes";

const HAND_PROPS = {
  x1: DIAL_CENTER,
  y1: DIAL_CENTER,
  strokeLinecap: "round",
} as const;

/** Lengths and widths as fractions of the face radius. */
const HAND_SIZES = {
  face: {
    hourLength: 0.5,
    hourWidth: 0.09,
    minuteLength: 0.89,
    minuteWidth: 0.036,
  },
  icon: {
    hourLength: 0.48,
    hourWidth: 0.17,
    minuteLength: 0.76,
    minuteWidth: 0.11,
  },
};

interface ClockHandsProps {
  time: ClockTime;
  variant: keyof typeof HAND_SIZES;
  faceRadius: number;
  palette: Palette;
}

/** The minute hand is narrower and on top, so both are visible at 12:00. */
export function ClockHands({
  time,
  variant,
  faceRadius,
  palette,
}: ClockHandsProps): ReactElement {
  const sizes = HAND_SIZES[variant];
  const hourTip = getDialPoint(
    getHourHandAngle(time),
    sizes.hourLength * faceRadius,
  );
  const minuteTip = getDialPoint(
    getMinuteAngle(time.minute),
    sizes.minuteLength * faceRadius,
  );

  return (
    <>
      <Line
        {...HAND_PROPS}
        x2={hourTip.x}
        y2={hourTip.y}
        stroke={palette.hour}
        strokeWidth={sizes.hourWidth * faceRadius}
      />
      <Line
        {...HAND_PROPS}
        x2={minuteTip.x}
        y2={minuteTip.y}
        stroke={palette.minuteHand}
        strokeWidth={sizes.minuteWidth * faceRadius}
      />
    </>
  );
}
