import type { ClockTime } from "./ClockTime";
import type { ProblemSet } from "./ProblemSet";
import type { Score } from "./Score";

/** A set with the aggregates that its list row shows. */
export interface SetSummary extends ProblemSet {
  /** The time shown by the first problem. */
  firstTime: ClockTime;
  /** The score of the latest finished attempt. */
  latestScore: Score | null;
  isInProgress: boolean;
  hasAttempts: boolean;
}
