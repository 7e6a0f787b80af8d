/** `total` counts the questions answered, not the questions in the set. */
export interface Score {
  correct: number;
  total: number;
}
