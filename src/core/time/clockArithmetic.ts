import type { ClockTime } from "../../models/ClockTime";
import type { ProblemContent } from "../../models/Problem";

export const HOURS_PER_DIAL = 12;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_NUMERAL = 5;

/** Maps any integer `value` to the range 0 to `modulus` − 1. */
export function wrapValue(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

/** Maps any integer to 1–12. */
export function wrapHour(hour: number): number {
  return wrapValue(hour - 1, HOURS_PER_DIAL) + 1;
}

/** Maps any integer to 0–59. */
export function wrapMinute(minute: number): number {
  return wrapValue(minute, MINUTES_PER_HOUR);
}

export function splitDuration(totalMinutes: number): {
  hours: number;
  minutes: number;
} {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: wrapMinute(totalMinutes),
  };
}

/** `offsetMinutes` may be negative. */
export function addMinutes(time: ClockTime, offsetMinutes: number): ClockTime {
  const { hours, minutes } = splitDuration(time.minute + offsetMinutes);
  return { hour: wrapHour(time.hour + hours), minute: minutes };
}

export function isSameTime(left: ClockTime, right: ClockTime): boolean {
  return left.hour === right.hour && left.minute === right.minute;
}

/** Returns the numeral (1–12) that the minute hand is on or passed last. */
export function getNumeralAtMinute(minute: number): number {
  return wrapHour(Math.floor(minute / MINUTES_PER_NUMERAL));
}

export function getMinuteAtNumeral(numeral: number): number {
  return wrapMinute(numeral * MINUTES_PER_NUMERAL);
}

export function isOnNumeral(minute: number): boolean {
  return minute % MINUTES_PER_NUMERAL === 0;
}

/** Returns how often the minute hand reaches 12; 0 for a reading problem. */
export function countCarries(problem: ProblemContent): number {
  return splitDuration(problem.shownMinute + (problem.elapsedMinutes ?? 0))
    .hours;
}
