import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";

import { wrapHour } from "../time/clockArithmetic";
import { formatClockTime } from "../time/formatClockTime";
import {
  getDayPeriod,
  serializeTimeOfDay,
  type TimeOfDay,
} from "../time/timeOfDay";

// The Korean patterns are numeric and the day period is a translation, so no
// date-fns locale besides the default English one is bundled.

export function formatDay(t: TFunction, date: Date): string {
  return format(date, t("dates.dayPattern"));
}

export function formatAxisDay(t: TFunction, date: Date): string {
  return format(date, t("dates.axisPattern"));
}

export function formatRelativeDay(t: TFunction, date: Date, now: Date): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return t("dates.today");
    case 1:
      return t("dates.yesterday");
    default:
      return date.getFullYear() === now.getFullYear()
        ? formatDay(t, date)
        : format(date, t("dates.yearPattern"));
  }
}

export function formatTimeOfDay(
  t: TFunction,
  time: TimeOfDay,
  uses24HourClock: boolean,
): string {
  if (uses24HourClock) {
    return serializeTimeOfDay(time);
  }
  return t("dates.timeWithPeriod", {
    time: formatClockTime({ hour: wrapHour(time.hours), minute: time.minutes }),
    period: t(`dates.${getDayPeriod(time)}`),
  });
}
