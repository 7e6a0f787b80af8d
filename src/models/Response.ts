import type { ClockTime } from "./ClockTime";
import type { MistakeCause } from "./MistakeCause";

export interface Response {
  id: string;
  attemptId: string;
  problemId: string;
  givenHour: number;
  givenMinute: number;
  isCorrect: boolean;
  /** Null if `isCorrect` is true. */
  cause: MistakeCause | null;
}

export function getGivenTime(response: Response): ClockTime {
  return { hour: response.givenHour, minute: response.givenMinute };
}
