import type { Level } from "./Level";
import type { MistakeCause } from "./MistakeCause";
import type { Problem } from "./Problem";

export const MIN_PROBLEM_COUNT = 1;
export const MAX_PROBLEM_COUNT = 30;
export const DEFAULT_PROBLEM_COUNT = 10;

export interface ProblemSet extends Level {
  id: string;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
  count: number;
  showMinuteNumbers: boolean;
  targetCause: MistakeCause | null;
  seed: number;
}

export type SetOptions = Pick<
  ProblemSet,
  "kind" | "unit" | "count" | "showMinuteNumbers" | "targetCause"
>;

export interface SetWithProblems extends ProblemSet {
  /** Ordered by `index`. */
  problems: Problem[];
}

export function assertProblemCount(count: number): void {
  if (
    !Number.isInteger(count) ||
    count < MIN_PROBLEM_COUNT ||
    count > MAX_PROBLEM_COUNT
  ) {
    throw new RangeError(
      `count must be an integer from ${MIN_PROBLEM_COUNT} to ${MAX_PROBLEM_COUNT}, received ${count}`,
    );
  }
}
