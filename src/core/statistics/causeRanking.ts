import {
  MISTAKE_CAUSES,
  type MistakeCause,
  TARGET_CAUSES,
  type TargetCause,
} from "../../models/MistakeCause";

export interface CauseCounts {
  cause: MistakeCause;
  recentCount: number;
  allTimeCount: number;
}

export interface TargetFrequency {
  cause: TargetCause;
  mistakeCount: number;
}

/** Sorts by recent count, then all-time count, then declaration order. */
export function rankCauses(counts: readonly CauseCounts[]): CauseCounts[] {
  return [...counts].sort(
    (left, right) =>
      right.recentCount - left.recentCount ||
      right.allTimeCount - left.allTimeCount ||
      MISTAKE_CAUSES.indexOf(left.cause) - MISTAKE_CAUSES.indexOf(right.cause),
  );
}

/** Declaration order breaks a tie. Returns null if no cause is targetable. */
export function findMostFrequentTarget(
  causes: readonly (MistakeCause | null)[],
): TargetFrequency | null {
  const [mostFrequent] = TARGET_CAUSES.map((targetCause) => ({
    cause: targetCause,
    mistakeCount: causes.filter((cause) => cause === targetCause).length,
  }))
    .filter(({ mistakeCount }) => mistakeCount > 0)
    .sort((left, right) => right.mistakeCount - left.mistakeCount);
  return mostFrequent ?? null;
}
