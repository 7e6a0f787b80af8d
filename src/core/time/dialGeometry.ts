import type { ClockTime } from "../../models/ClockTime";
import { HOURS_PER_DIAL, MINUTES_PER_HOUR } from "./clockArithmetic";

export const DIAL_VIEW_BOX = "0 0 200 200";
export const DIAL_CENTER = 100;

/** In view box units. The inset face leaves room for the minute numbers. */
export const FACE_RADII = { full: 96, inset: 77 } as const;
export type FaceSize = keyof typeof FACE_RADII;

const DEGREES_PER_HOUR = 360 / HOURS_PER_DIAL;
const DEGREES_PER_MINUTE = 360 / MINUTES_PER_HOUR;

export interface Point {
  x: number;
  y: number;
}

/** Returns degrees clockwise from 12. */
export function getHourHandAngle({ hour, minute }: ClockTime): number {
  return (
    DEGREES_PER_HOUR * (hour % HOURS_PER_DIAL) +
    (DEGREES_PER_HOUR / MINUTES_PER_HOUR) * minute
  );
}

/** Returns degrees clockwise from 12. */
export function getMinuteAngle(minute: number): number {
  return DEGREES_PER_MINUTE * minute;
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

/** Converts `angle` (degrees clockwise from 12) and `radius` to a point. */
export function getDialPoint(angle: number, radius: number): Point {
  const radians = (angle * Math.PI) / 180;
  return {
    x: roundCoordinate(DIAL_CENTER + radius * Math.sin(radians)),
    y: roundCoordinate(DIAL_CENTER - radius * Math.cos(radians)),
  };
}
