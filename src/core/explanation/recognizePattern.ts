import type { ClockTime } from "../../models/ClockTime";
import type { MistakeCause } from "../../models/MistakeCause";
import {
  getCorrectTime,
  getShownTime,
  type ProblemContent,
} from "../../models/Problem";
import {
  addMinutes,
  getMinuteAtNumeral,
  getNumeralAtMinute,
  HOURS_PER_DIAL,
  isOnNumeral,
  isSameTime,
  MINUTES_PER_HOUR,
  MINUTES_PER_NUMERAL,
  wrapHour,
  wrapMinute,
} from "../time/clockArithmetic";

type ReadingPattern =
  | "handsSwapped"
  | "beforeHour"
  | "hourTooLate"
  | "hourTooEarly"
  | "miscount"
  | "numeralAsMinutes"
  | "anticlockwise"
  | "unrecognized";

type ElapsedPattern =
  | "elapsedHandsSwapped"
  | "elapsedHourTooLate"
  | "elapsedHourTooEarly"
  | "elapsedMiscount"
  | "hourNotCarried"
  | "minutesNotReduced"
  | "startTimeRepeated"
  | "durationSubtracted"
  | "elapsedUnrecognized";

/** A refinement of `MistakeCause` that selects the wording. It is not stored. */
export type MistakePattern = ReadingPattern | ElapsedPattern;

const HALF_NUMERAL_MINUTES = MINUTES_PER_NUMERAL / 2;

/** Unlike the grading rule, also accepts a hand read to its nearest numeral. */
function isApproximateSwap(correct: ClockTime, answer: ClockTime): boolean {
  const minuteHandNumerals = [
    getNumeralAtMinute(correct.minute),
    getNumeralAtMinute(correct.minute + HALF_NUMERAL_MINUTES),
  ];
  // Both offsets are minute marks clockwise from the correct hour's numeral.
  const hourHandOffset = correct.minute / HOURS_PER_DIAL;
  const answerOffset = wrapMinute(
    answer.minute - getMinuteAtNumeral(correct.hour),
  );

  return (
    answer.hour !== correct.hour &&
    minuteHandNumerals.includes(answer.hour) &&
    (answerOffset === 0 ||
      Math.abs(answerOffset - hourHandOffset) <= HALF_NUMERAL_MINUTES)
  );
}

function recognizeOtherReadingPattern(
  correct: ClockTime,
  answer: ClockTime,
): ReadingPattern {
  if (isApproximateSwap(correct, answer)) {
    return "handsSwapped";
  }
  if (answer.hour !== correct.hour) {
    return "unrecognized";
  }
  if (
    isOnNumeral(correct.minute) &&
    answer.minute === getNumeralAtMinute(correct.minute)
  ) {
    return "numeralAsMinutes";
  }
  if (answer.minute === MINUTES_PER_HOUR - correct.minute) {
    return "anticlockwise";
  }
  return "unrecognized";
}

function recognizeOtherElapsedPattern(
  startTime: ClockTime,
  elapsedMinutes: number,
  answer: ClockTime,
): ElapsedPattern {
  if (isSameTime(answer, startTime)) {
    return "startTimeRepeated";
  }
  if (isSameTime(answer, addMinutes(startTime, -elapsedMinutes))) {
    return "durationSubtracted";
  }
  return "elapsedUnrecognized";
}

/** @param cause The result of `gradeAnswer` for `problem` and `answer`. */
export function recognizePattern(
  problem: ProblemContent,
  answer: ClockTime,
  cause: MistakeCause,
): MistakePattern {
  const { elapsedMinutes } = problem;
  const isElapsed = elapsedMinutes !== null;
  const correct = getCorrectTime(problem);

  switch (cause) {
    case "handsSwapped":
      return isElapsed ? "elapsedHandsSwapped" : "handsSwapped";
    case "beforeHour":
      return isElapsed ? "elapsedHourTooLate" : "beforeHour";
    case "hourOffByOne":
      if (answer.hour === wrapHour(correct.hour + 1)) {
        return isElapsed ? "elapsedHourTooLate" : "hourTooLate";
      }
      return isElapsed ? "elapsedHourTooEarly" : "hourTooEarly";
    case "fivesMiscount":
      return isElapsed ? "elapsedMiscount" : "miscount";
    case "elapsedRollover":
      return answer.minute === correct.minute
        ? "hourNotCarried"
        : "minutesNotReduced";
    case "other":
      return isElapsed
        ? recognizeOtherElapsedPattern(
            getShownTime(problem),
            elapsedMinutes,
            answer,
          )
        : recognizeOtherReadingPattern(correct, answer);
  }
}
