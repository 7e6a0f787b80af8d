import type { AttemptWithResponses } from "../../models/Attempt";
import type { ClockTime } from "../../models/ClockTime";
import type { TimeUnit } from "../../models/Level";
import type { Problem } from "../../models/Problem";
import type { SetWithProblems } from "../../models/ProblemSet";
import type { RecordContext } from "../../models/RecordContext";
import { gradeAnswer } from "./gradeAnswer";

/** Paper answers are entered to the minute, whatever the set's unit. */
export const PAPER_ENTRY_UNIT: TimeUnit = "one";

export function startAttempt(
  setId: string,
  { now, createId }: RecordContext,
): AttemptWithResponses {
  return {
    id: createId(),
    setId,
    source: "phone",
    startedAt: now.toISOString(),
    finishedAt: null,
    status: "inProgress",
    correct: 0,
    total: 0,
    responses: [],
  };
}

function appendResponse(
  attempt: AttemptWithResponses,
  problem: Problem,
  answer: ClockTime,
  unit: TimeUnit,
  { createId }: RecordContext,
): AttemptWithResponses {
  const response = {
    id: createId(),
    attemptId: attempt.id,
    problemId: problem.id,
    givenHour: answer.hour,
    givenMinute: answer.minute,
    ...gradeAnswer(problem, answer, unit),
  };
  return {
    ...attempt,
    correct: attempt.correct + Number(response.isCorrect),
    total: attempt.total + 1,
    responses: [...attempt.responses, response],
  };
}

function finishAttempt(
  attempt: AttemptWithResponses,
  { now }: RecordContext,
): AttemptWithResponses {
  return { ...attempt, status: "finished", finishedAt: now.toISOString() };
}

export function abandonAttempt(
  attempt: AttemptWithResponses,
): AttemptWithResponses {
  return { ...attempt, status: "abandoned" };
}

/** @throws RangeError if `attempt` has answered every problem. */
export function getNextProblem(
  attempt: AttemptWithResponses,
  problemSet: SetWithProblems,
): Problem {
  const problem = problemSet.problems[attempt.total];
  if (!problem) {
    throw new RangeError(
      `attempt.total must be less than ${problemSet.count}, received ${attempt.total}`,
    );
  }
  return problem;
}

/** Grades `answer`. The answer to the last problem finishes the attempt. */
export function answerNextProblem(
  attempt: AttemptWithResponses,
  problemSet: SetWithProblems,
  answer: ClockTime,
  context: RecordContext,
): AttemptWithResponses {
  const problem = getNextProblem(attempt, problemSet);
  const nextAttempt = appendResponse(
    attempt,
    problem,
    answer,
    problemSet.unit,
    context,
  );
  return nextAttempt.total === problemSet.count
    ? finishAttempt(nextAttempt, context)
    : nextAttempt;
}

/** @param answers One entry per problem; null is a blank and has no response. */
export function createPaperAttempt(
  problemSet: SetWithProblems,
  answers: readonly (ClockTime | null)[],
  context: RecordContext,
): AttemptWithResponses {
  let attempt = startAttempt(problemSet.id, context);
  for (const problem of problemSet.problems) {
    const answer = answers[problem.index];
    if (answer) {
      attempt = appendResponse(
        attempt,
        problem,
        answer,
        PAPER_ENTRY_UNIT,
        context,
      );
    }
  }
  return finishAttempt({ ...attempt, source: "paper" }, context);
}
