import { getNextLevel, type Level } from "../../models/Level";
import type { MistakeCause } from "../../models/MistakeCause";
import type { Score } from "../../models/Score";
import { isMastered } from "./accuracy";
import { findMostFrequentTarget, type TargetFrequency } from "./causeRanking";

export const RECOMMENDATION_ANSWER_COUNT = 50;
const MIN_MISTAKE_COUNT = 3;

export interface RecentPractice {
  /** The causes of the last 50 answers; null for a correct answer. */
  causes: (MistakeCause | null)[];
  /** The level of the latest finished attempt. */
  level: Level;
  /** The score of the last 20 finished answers at `level`. */
  levelScore: Score;
}

export type Recommendation =
  | ({ type: "target"; level: Level; answerCount: number } & TargetFrequency)
  | { type: "sameLevel"; level: Level; levelScore: Score }
  | { type: "nextLevel"; level: Level; masteredLevel: Level };

export function recommendPractice({
  causes,
  level,
  levelScore,
}: RecentPractice): Recommendation {
  const target = findMostFrequentTarget(causes);
  if (target && target.mistakeCount >= MIN_MISTAKE_COUNT) {
    return { type: "target", level, answerCount: causes.length, ...target };
  }
  const nextLevel = getNextLevel(level);
  if (nextLevel && isMastered(levelScore)) {
    return { type: "nextLevel", level: nextLevel, masteredLevel: level };
  }
  return { type: "sameLevel", level, levelScore };
}
