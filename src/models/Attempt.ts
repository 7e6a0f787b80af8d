import type { Response } from "./Response";
import type { Score } from "./Score";

export interface Attempt extends Score {
  id: string;
  setId: string;
  source: "phone" | "paper";
  /** ISO 8601 timestamp in UTC. */
  startedAt: string;
  /** ISO 8601 timestamp in UTC; null unless `status` is "finished". */
  finishedAt: string | null;
  status: "inProgress" | "finished" | "abandoned";
}

export interface AttemptWithResponses extends Attempt {
  /** In the order of the set's problems. */
  responses: Response[];
}

export function findResponse(
  attempt: AttemptWithResponses,
  problemId: string,
): Response | null {
  return (
    attempt.responses.find((response) => response.problemId === problemId) ??
    null
  );
}
