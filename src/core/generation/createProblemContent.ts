import type { ClockTime } from "../../models/ClockTime";
import type { ProblemContent } from "../../models/Problem";
import { addMinutes } from "../time/clockArithmetic";

/** `elapsedMinutes` is null for a reading problem. */
export function createProblemContent(
  shownTime: ClockTime,
  elapsedMinutes: number | null,
): ProblemContent {
  const correctTime = addMinutes(shownTime, elapsedMinutes ?? 0);
  return {
    shownHour: shownTime.hour,
    shownMinute: shownTime.minute,
    elapsedMinutes,
    answerHour: correctTime.hour,
    answerMinute: correctTime.minute,
  };
}
