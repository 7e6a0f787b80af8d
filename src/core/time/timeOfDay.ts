import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

import { HOURS_PER_DIAL, wrapValue } from "./clockArithmetic";
import { formatTwoDigits } from "./formatClockTime";

/** A local time on the 24-hour clock: `hours` is 0–23. */
export interface TimeOfDay {
  hours: number;
  minutes: number;
}

const HOURS_PER_DAY = 24;

export const DAY_PERIODS = ["am", "pm"] as const;
type DayPeriod = (typeof DAY_PERIODS)[number];

export function addHoursOfDay(time: TimeOfDay, hourCount: number): TimeOfDay {
  return { ...time, hours: wrapValue(time.hours + hourCount, HOURS_PER_DAY) };
}

export function getDayPeriod({ hours }: TimeOfDay): DayPeriod {
  return hours < HOURS_PER_DIAL ? "am" : "pm";
}

export function setDayPeriod(time: TimeOfDay, period: DayPeriod): TimeOfDay {
  return getDayPeriod(time) === period
    ? time
    : addHoursOfDay(time, HOURS_PER_DIAL);
}

export function getTimeOfDay(date: Date): TimeOfDay {
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

export function parseTimeOfDay(timeHHmm: string): TimeOfDay {
  const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(timeHHmm);
  if (!match) {
    throw new RangeError(`timeHHmm must be "HH:mm", received "${timeHHmm}"`);
  }
  return { hours: Number(match[1]), minutes: Number(match[2]) };
}

export function serializeTimeOfDay({ hours, minutes }: TimeOfDay): string {
  return `${formatTwoDigits(hours)}:${formatTwoDigits(minutes)}`;
}

function setTimeOfDay(date: Date, timeHHmm: string): Date {
  return set(date, {
    ...parseTimeOfDay(timeHHmm),
    seconds: 0,
    milliseconds: 0,
  });
}

/** Returns the first occurrence of `timeHHmm` strictly later than `after`. */
export function getNextOccurrence(timeHHmm: string, after: Date): Date {
  const sameDayOccurrence = setTimeOfDay(after, timeHHmm);
  return sameDayOccurrence > after
    ? sameDayOccurrence
    : setTimeOfDay(addDays(after, 1), timeHHmm);
}
