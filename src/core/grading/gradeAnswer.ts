import type { ClockTime } from "../../models/ClockTime";
import type { TimeUnit } from "../../models/Level";
import type { MistakeCause } from "../../models/MistakeCause";
import { getCorrectTime, type ProblemContent } from "../../models/Problem";
import type { Response } from "../../models/Response";
import {
  countCarries,
  getMinuteAtNumeral,
  isSameTime,
  MINUTES_PER_NUMERAL,
  wrapHour,
} from "../time/clockArithmetic";

const BEFORE_HOUR_MIN_MINUTE = 51;
const MISCOUNT_DIFFERENCES = [1, MINUTES_PER_NUMERAL];

/** The value at which the stepper clamps an unreduced minute such as 70. */
const CLAMPED_MINUTES: Partial<Record<TimeUnit, number>> = {
  five: 55,
  one: 59,
};

/** The first matching rule wins; docs/rules.md gives the reasons for the order. */
function classifyMistake(
  problem: ProblemContent,
  answer: ClockTime,
  unit: TimeUnit,
): MistakeCause {
  const correct = getCorrectTime(problem);
  const hasCarry = countCarries(problem) > 0;
  const isHourLate = answer.hour === wrapHour(correct.hour + 1);
  const isHourEarly = answer.hour === wrapHour(correct.hour - 1);
  const isMinuteCorrect = answer.minute === correct.minute;

  if (
    answer.hour === correct.minute / MINUTES_PER_NUMERAL &&
    answer.minute === getMinuteAtNumeral(correct.hour)
  ) {
    return "handsSwapped";
  }
  if (
    isMinuteCorrect &&
    isHourLate &&
    correct.minute >= BEFORE_HOUR_MIN_MINUTE
  ) {
    return "beforeHour";
  }
  if (isMinuteCorrect && isHourEarly && hasCarry) {
    return "elapsedRollover";
  }
  if (isMinuteCorrect && (isHourLate || isHourEarly)) {
    return "hourOffByOne";
  }
  if (
    answer.hour === correct.hour &&
    MISCOUNT_DIFFERENCES.includes(Math.abs(answer.minute - correct.minute))
  ) {
    return "fivesMiscount";
  }
  if (
    hasCarry &&
    (answer.hour === problem.shownHour || isHourEarly) &&
    answer.minute === CLAMPED_MINUTES[unit]
  ) {
    return "elapsedRollover";
  }
  return "other";
}

/** @param unit The step of the minute stepper on which `answer` was entered. */
export function gradeAnswer(
  problem: ProblemContent,
  answer: ClockTime,
  unit: TimeUnit,
): Pick<Response, "isCorrect" | "cause"> {
  return isSameTime(answer, getCorrectTime(problem))
    ? { isCorrect: true, cause: null }
    : { isCorrect: false, cause: classifyMistake(problem, answer, unit) };
}
