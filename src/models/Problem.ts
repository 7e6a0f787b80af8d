import type { ClockTime } from "./ClockTime";

export interface Problem {
  id: string;
  setId: string;
  /** Zero-based index within the set. */
  index: number;
  shownHour: number;
  shownMinute: number;
  /** Null for a reading problem. */
  elapsedMinutes: number | null;
  answerHour: number;
  answerMinute: number;
}

export type ProblemContent = Omit<Problem, "id" | "setId" | "index">;

export function getShownTime(problem: ProblemContent): ClockTime {
  return { hour: problem.shownHour, minute: problem.shownMinute };
}

export function getCorrectTime(problem: ProblemContent): ClockTime {
  return { hour: problem.answerHour, minute: problem.answerMinute };
}
