import {
  type ProblemKind,
  TIME_UNITS,
  type TimeUnit,
} from "../../models/Level";
import {
  isTargetCause,
  type MistakeCause,
  type TargetCause,
} from "../../models/MistakeCause";
import type { ProblemContent } from "../../models/Problem";
import {
  countCarries,
  getMinuteAtNumeral,
  isOnNumeral,
} from "../time/clockArithmetic";

export interface TargetRule {
  kind: ProblemKind;
  /** The coarsest unit at which the mistake can occur and can be entered. */
  coarsestUnit: TimeUnit;
  matchesProblem(problem: ProblemContent): boolean;
}

const TARGET_RULES: Record<TargetCause, TargetRule> = {
  handsSwapped: {
    kind: "reading",
    coarsestUnit: "five",
    matchesProblem: ({ shownHour, shownMinute }) =>
      shownMinute !== 0 &&
      isOnNumeral(shownMinute) &&
      shownMinute !== getMinuteAtNumeral(shownHour),
  },
  hourOffByOne: {
    kind: "reading",
    coarsestUnit: "half",
    matchesProblem: ({ shownMinute }) => shownMinute >= 30 && shownMinute <= 55,
  },
  beforeHour: {
    kind: "reading",
    coarsestUnit: "five",
    matchesProblem: ({ shownMinute }) => shownMinute >= 50,
  },
  fivesMiscount: {
    kind: "reading",
    coarsestUnit: "one",
    matchesProblem: ({ shownMinute }) => !isOnNumeral(shownMinute),
  },
  elapsedRollover: {
    kind: "elapsed",
    coarsestUnit: "half",
    matchesProblem: (problem) => countCarries(problem) > 0,
  },
};

export function findTargetRule(cause: MistakeCause | null): TargetRule | null {
  return isTargetCause(cause) ? TARGET_RULES[cause] : null;
}

export function isUnitAllowed(unit: TimeUnit, rule: TargetRule): boolean {
  return TIME_UNITS.indexOf(unit) >= TIME_UNITS.indexOf(rule.coarsestUnit);
}
