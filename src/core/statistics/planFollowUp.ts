import type { AttemptWithResponses } from "../../models/Attempt";
import { getNextLevel, type Level } from "../../models/Level";
import type { SetOptions } from "../../models/ProblemSet";
import { findMostFrequentTarget } from "./causeRanking";

interface FollowUp {
  type: "practiseMistakes" | "nextLevel" | "sameLevel";
  options: Pick<SetOptions, "kind" | "unit" | "targetCause">;
}

/** Chooses the set to offer after `attempt` at the given level. */
export function planFollowUp(
  { kind, unit }: Level,
  attempt: AttemptWithResponses,
): FollowUp {
  if (attempt.correct < attempt.total) {
    const target = findMostFrequentTarget(
      attempt.responses.map(({ cause }) => cause),
    );
    return {
      type: "practiseMistakes",
      options: { kind, unit, targetCause: target?.cause ?? null },
    };
  }
  const nextLevel = getNextLevel({ kind, unit });
  return nextLevel
    ? { type: "nextLevel", options: { ...nextLevel, targetCause: null } }
    : { type: "sameLevel", options: { kind, unit, targetCause: null } };
}
