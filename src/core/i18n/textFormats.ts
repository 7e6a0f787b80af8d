import type { TFunction } from "i18next";

import type { ClockTime } from "../../models/ClockTime";
import type { Level } from "../../models/Level";
import { isTargetCause, type MistakeCause } from "../../models/MistakeCause";
import { getShownTime, type ProblemContent } from "../../models/Problem";
import type { Score } from "../../models/Score";
import { CAUSE_EXAMPLES } from "../explanation/examples";
import {
  createHourStep,
  createMinuteStep,
} from "../explanation/listSolutionSteps";
import { getAccuracyPercent } from "../statistics/accuracy";
import { splitDuration } from "../time/clockArithmetic";
import { formatClockTime } from "../time/formatClockTime";

export function formatLevel(t: TFunction, { kind, unit }: Level): string {
  return t(`levels.${kind}`, { unit: t(`units.${unit}`) });
}

export function formatAccuracy(score: Score): string {
  const percent = getAccuracyPercent(score);
  return percent === null ? "–" : `${percent}%`;
}

export function formatTarget(t: TFunction, cause: MistakeCause): string {
  return t("common.target", { cause: t(`causes.${cause}`) });
}

/** Formats 80 as "1 hour 20 minutes" (long) or "1 h 20 min" (short). */
export function formatDuration(
  t: TFunction,
  totalMinutes: number,
  width: "long" | "short",
): string {
  const { hours, minutes } = splitDuration(totalMinutes);
  const hoursText = t(`time.${width}.hours`, { count: hours });
  const minutesText = t(`time.${width}.minutes`, { count: minutes });
  if (hours === 0) {
    return minutesText;
  }
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** Returns text such as "25 min later", or null for a reading problem. */
export function formatElapsedCaption(
  t: TFunction,
  { elapsedMinutes }: ProblemContent,
): string | null {
  return elapsedMinutes === null
    ? null
    : t("time.later", { duration: formatDuration(t, elapsedMinutes, "short") });
}

export function formatCauseExample(t: TFunction, cause: MistakeCause): string {
  if (!isTargetCause(cause)) {
    return t("causeExamples.other");
  }
  const { problem, answer } = CAUSE_EXAMPLES[cause];
  const times = {
    shown: formatClockTime(getShownTime(problem)),
    given: formatClockTime(answer),
  };
  return problem.elapsedMinutes === null
    ? t("causeExamples.reading", times)
    : t("causeExamples.elapsed", {
        ...times,
        duration: formatDuration(t, problem.elapsedMinutes, "short"),
      });
}

/** Describes the positions of the hands without stating `time`. */
export function describeHands(t: TFunction, time: ClockTime): string {
  const hourStep = createHourStep(time);
  const minuteStep = createMinuteStep(time);
  return t("clock.description", {
    hourHand: t(`clock.${hourStep.type}`, hourStep),
    minuteHand: t(`clock.${minuteStep.type}`, minuteStep),
  });
}

/**
 * Joins the non-empty `parts` into one accessibility label. For voice control,
 * a button's label must contain its visible text in the visible order.
 */
export function joinLabelParts(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(", ");
}
