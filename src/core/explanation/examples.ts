import type { ClockTime } from "../../models/ClockTime";
import type { TimeUnit } from "../../models/Level";
import type { TargetCause } from "../../models/MistakeCause";
import type { ProblemContent } from "../../models/Problem";
import { createProblemContent } from "../generation/createProblemContent";

/** One typical time per unit, shown wherever units are listed. */
export const UNIT_EXAMPLES: Record<TimeUnit, ClockTime> = {
  hour: { hour: 3, minute: 0 },
  half: { hour: 3, minute: 30 },
  five: { hour: 3, minute: 40 },
  one: { hour: 3, minute: 47 },
};

/** One typical wrong answer per cause, shown wherever causes are listed. */
export const CAUSE_EXAMPLES: Record<
  TargetCause,
  { problem: ProblemContent; answer: ClockTime }
> = {
  handsSwapped: {
    problem: createProblemContent({ hour: 4, minute: 15 }, null),
    answer: { hour: 3, minute: 20 },
  },
  hourOffByOne: {
    problem: createProblemContent({ hour: 3, minute: 40 }, null),
    answer: { hour: 4, minute: 40 },
  },
  beforeHour: {
    problem: createProblemContent({ hour: 2, minute: 55 }, null),
    answer: { hour: 3, minute: 55 },
  },
  fivesMiscount: {
    problem: createProblemContent({ hour: 7, minute: 23 }, null),
    answer: { hour: 7, minute: 24 },
  },
  elapsedRollover: {
    problem: createProblemContent({ hour: 2, minute: 40 }, 30),
    answer: { hour: 2, minute: 10 },
  },
};
