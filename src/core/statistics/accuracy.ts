import type { Score } from "../../models/Score";

export const MASTERY_ANSWER_COUNT = 20;
export const MASTERY_CORRECT_COUNT = 18;

/**
 * Returns a whole percentage, or null if `total` is 0. The result is 100 only
 * if every answer is correct.
 */
export function getAccuracyPercent({ correct, total }: Score): number | null {
  if (total === 0) {
    return null;
  }
  const percent = Math.round((100 * correct) / total);
  return correct < total ? Math.min(percent, 99) : percent;
}

/** @param score Covers a level's last `MASTERY_ANSWER_COUNT` answers. */
export function isMastered(score: Score): boolean {
  return (
    score.total >= MASTERY_ANSWER_COUNT &&
    score.correct >= MASTERY_CORRECT_COUNT
  );
}
