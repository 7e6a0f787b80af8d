import type { ClockTime } from "../../models/ClockTime";
import {
  getCorrectTime,
  getShownTime,
  type ProblemContent,
} from "../../models/Problem";
import {
  countCarries,
  getNumeralAtMinute,
  MINUTES_PER_NUMERAL,
  wrapHour,
} from "../time/clockArithmetic";

type HourStep =
  | { type: "hourOnNumeral"; hour: number }
  | { type: "hourBetweenNumerals"; hour: number; nextHour: number };

type MinuteStep =
  | { type: "minuteOnTwelve" }
  | { type: "minuteOnNumeral"; numeral: number; minute: number }
  | {
      type: "minutePastNumeral";
      numeral: number;
      numeralMinute: number;
      /** Minute marks between `numeral` and the minute hand. */
      count: number;
      minute: number;
    };

type CarryStep =
  | { type: "noCarry"; hour: number }
  | { type: "carry"; count: number; startHour: number; hour: number };

/** One statement about a problem. `type` selects its sentence, and `count` its plural form. */
export type SolutionStep =
  | HourStep
  | MinuteStep
  | CarryStep
  | { type: "startTime" | "readingResult" | "elapsedResult"; time: ClockTime };

export function createHourStep({ hour, minute }: ClockTime): HourStep {
  return minute === 0
    ? { type: "hourOnNumeral", hour }
    : { type: "hourBetweenNumerals", hour, nextHour: wrapHour(hour + 1) };
}

export function createMinuteStep({ minute }: ClockTime): MinuteStep {
  if (minute === 0) {
    return { type: "minuteOnTwelve" };
  }
  const numeral = getNumeralAtMinute(minute);
  const markCount = minute % MINUTES_PER_NUMERAL;
  if (markCount === 0) {
    return { type: "minuteOnNumeral", numeral, minute };
  }
  return {
    type: "minutePastNumeral",
    numeral,
    numeralMinute: minute - markCount,
    count: markCount,
    minute,
  };
}

function createCarryStep(problem: ProblemContent): CarryStep {
  const count = countCarries(problem);
  const hour = problem.answerHour;
  return count === 0
    ? { type: "noCarry", hour }
    : { type: "carry", count, startHour: problem.shownHour, hour };
}

/** Returns the steps from the shown clock to the correct answer. */
export function listSolutionSteps(problem: ProblemContent): SolutionStep[] {
  const correct = getCorrectTime(problem);
  if (problem.elapsedMinutes === null) {
    return [
      createHourStep(correct),
      createMinuteStep(correct),
      { type: "readingResult", time: correct },
    ];
  }
  return [
    { type: "startTime", time: getShownTime(problem) },
    createCarryStep(problem),
    { type: "elapsedResult", time: correct },
  ];
}
