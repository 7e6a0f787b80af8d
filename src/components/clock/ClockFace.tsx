import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import {
  DIAL_CENTER,
  DIAL_VIEW_BOX,
  FACE_RADII,
} from "../../core/time/dialGeometry";
import numeralOutlines from "../../generated/numeralOutlines.json";
import type { ClockTime } from "../../models/ClockTime";
import type { Palette } from "../../theme/palettes";
import { useAppTheme } from "../../theme/themes";
import { ClockHands } from "./ClockHands";
import {
  createHourSectorPath,
  createMinuteArcPath,
  DIAL_PATHS,
} from "./dialPaths";

export interface ClockFaceOptions {
  showMinuteNumbers?: boolean;
  /** Shades the sector of the current hour. */
  highlightHour?: boolean;
  /** Shades the ticks from 12 to the minute hand. */
  highlightMinutes?: boolean;
}

interface ClockFaceProps extends ClockFaceOptions {
  time: ClockTime;
  /** "100%" centres the largest clock that fits the parent. */
  size: number | "100%";
  /** Defaults to the theme's palette. */
  palette?: Palette;
}

/**
 * Every SVG element is a native view, so ticks and numerals are merged into
 * paths and a clock has at most 12 elements. The parent provides the label.
 */
export function ClockFace({
  time,
  size,
  palette,
  showMinuteNumbers = false,
  highlightHour = false,
  highlightMinutes = false,
}: ClockFaceProps): ReactElement {
  const theme = useAppTheme();
  const colors = palette ?? theme.colors;
  const faceSize = showMinuteNumbers ? "inset" : "full";
  const faceRadius = FACE_RADII[faceSize];
  const paths = DIAL_PATHS[faceSize];

  return (
    <Svg aria-hidden width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      {showMinuteNumbers && (
        <>
          <Circle
            cx={DIAL_CENTER}
            cy={DIAL_CENTER}
            r={DIAL_CENTER}
            fill={colors.minuteContainer}
          />
          <Path d={numeralOutlines.minuteNumbers} fill={colors.minute} />
        </>
      )}
      <Circle
        cx={DIAL_CENTER}
        cy={DIAL_CENTER}
        r={faceRadius}
        fill={colors.surface}
        stroke={colors.onSurface}
        strokeWidth={0.036 * faceRadius}
      />
      {highlightHour && (
        <Path
          d={createHourSectorPath(time.hour, faceRadius)}
          fill={colors.hour}
          fillOpacity={0.22}
        />
      )}
      {highlightMinutes && (
        <Path
          d={createMinuteArcPath(time.minute, faceRadius)}
          fill="none"
          stroke={colors.minuteHand}
          strokeOpacity={0.35}
          strokeWidth={0.14 * faceRadius}
        />
      )}
      <Path
        d={paths.minuteTicks}
        stroke={colors.onSurface}
        strokeWidth={0.012 * faceRadius}
      />
      <Path
        d={paths.fiveMinuteTicks}
        stroke={colors.onSurface}
        strokeLinecap="round"
        strokeWidth={0.028 * faceRadius}
      />
      <ClockHands
        time={time}
        variant="face"
        faceRadius={faceRadius}
        palette={colors}
      />
      {/* A halo in the face colour separates the numerals from the minute hand. */}
      <Path
        d={paths.numerals}
        fill="none"
        stroke={colors.surface}
        strokeLinejoin="round"
        strokeWidth={0.02 * faceRadius}
      />
      <Path d={paths.numeralsAndPivot} fill={colors.onSurface} />
    </Svg>
  );
}
