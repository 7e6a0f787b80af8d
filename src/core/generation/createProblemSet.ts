import type { SetOptions, SetWithProblems } from "../../models/ProblemSet";
import type { RecordContext } from "../../models/RecordContext";
import { generateProblems } from "./generateProblems";

/** @param options The result of `resolveSetOptions`. */
export function createProblemSet(
  options: SetOptions,
  seed: number,
  { now, createId }: RecordContext,
): SetWithProblems {
  const setId = createId();
  return {
    ...options,
    id: setId,
    createdAt: now.toISOString(),
    seed,
    problems: generateProblems(options, seed).map((content, index) => ({
      ...content,
      id: createId(),
      setId,
      index,
    })),
  };
}
