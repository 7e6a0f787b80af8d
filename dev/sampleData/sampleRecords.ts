import { createProblemContent } from "../../src/core/generation/createProblemContent";
import { createProblemSet } from "../../src/core/generation/createProblemSet";
import {
  answerNextProblem,
  startAttempt,
} from "../../src/core/grading/attemptTransitions";
import { createRecordContext } from "../../src/core/platform/createRecordContext";
import type { SqlDatabase } from "../../src/core/platform/types";
import { upsertAttempt } from "../../src/core/storage/attemptRepository";
import { insertSet } from "../../src/core/storage/setRepository";
import type { Attempt, AttemptWithResponses } from "../../src/models/Attempt";
import type { ClockTime } from "../../src/models/ClockTime";
import type { ProblemContent } from "../../src/models/Problem";
import {
  DEFAULT_PROBLEM_COUNT,
  type SetOptions,
  type SetWithProblems,
} from "../../src/models/ProblemSet";

export interface SampleSetOptions extends Partial<SetOptions> {
  /** Replaces the generated problems. See `parseProblem` for the notation. */
  problems?: string[];
  seed?: number;
  now?: Date;
}

interface SampleAttemptOptions {
  /** Defaults to "finished" if every problem has an answer, else "inProgress". */
  status?: Attempt["status"];
  now?: Date;
}

/** Parses "3:05". */
export function parseTime(text: string): ClockTime {
  const [hour, minute] = text.split(":");
  return { hour: Number(hour), minute: Number(minute) };
}

/** Parses "2:40" as a reading problem and "2:40+30" as an elapsed problem. */
export function parseProblem(text: string): ProblemContent {
  const [time = "", elapsedMinutes] = text.split("+");
  return createProblemContent(
    parseTime(time),
    elapsedMinutes ? Number(elapsedMinutes) : null,
  );
}

export function insertSampleSet(
  database: SqlDatabase,
  { problems, seed = 1, now = new Date(), ...overrides }: SampleSetOptions = {},
): SetWithProblems {
  const contents = problems?.map(parseProblem);
  const options: SetOptions = {
    kind: contents?.[0]?.elapsedMinutes ? "elapsed" : "reading",
    unit: "five",
    count: contents?.length ?? DEFAULT_PROBLEM_COUNT,
    showMinuteNumbers: false,
    targetCause: null,
    ...overrides,
  };
  const generatedSet = createProblemSet(options, seed, {
    ...createRecordContext(),
    now,
  });
  const problemSet = {
    ...generatedSet,
    problems: generatedSet.problems.map((problem) => ({
      ...problem,
      ...contents?.[problem.index],
    })),
  };
  insertSet(database, problemSet);
  return problemSet;
}

export function insertSampleAttempt(
  database: SqlDatabase,
  problemSet: SetWithProblems,
  answers: ClockTime[],
  { status, now = new Date() }: SampleAttemptOptions = {},
): AttemptWithResponses {
  const context = { ...createRecordContext(), now };
  let attempt = startAttempt(problemSet.id, context);
  for (const answer of answers) {
    attempt = answerNextProblem(attempt, problemSet, answer, context);
  }
  attempt = { ...attempt, status: status ?? attempt.status };
  upsertAttempt(database, attempt);
  return attempt;
}
