import { addDays } from "date-fns/addDays";
import { addWeeks } from "date-fns/addWeeks";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

export const RECENT_DAY_COUNT = 30;

/** `start` is inclusive and `end` is exclusive. */
export interface DateRange {
  start: Date;
  end: Date;
}

/** Returns today and the 29 local calendar days before it. */
export function getRecentDays(now: Date): DateRange {
  return {
    start: startOfDay(addDays(now, 1 - RECENT_DAY_COUNT)),
    end: startOfDay(addDays(now, 1)),
  };
}

/** Returns local Monday-based weeks, oldest first, ending with the current one. */
export function listRecentWeeks(now: Date, weekCount: number): DateRange[] {
  return Array.from({ length: weekCount }, (_, index) => ({
    start: startOfISOWeek(addWeeks(now, index - weekCount + 1)),
    end: startOfISOWeek(addWeeks(now, index - weekCount + 2)),
  }));
}
