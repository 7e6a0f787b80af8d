import { subDays } from "date-fns/subDays";

import { listClockTimes } from "../../src/core/generation/createTimeQueue";
import { gradeAnswer } from "../../src/core/grading/gradeAnswer";
import type { SqlDatabase } from "../../src/core/platform/types";
import { runTransaction } from "../../src/core/storage/runTransaction";
import { updateSettings } from "../../src/core/storage/settingsRepository";
import type { ClockTime } from "../../src/models/ClockTime";
import type { MistakeCause } from "../../src/models/MistakeCause";
import { getCorrectTime } from "../../src/models/Problem";
import type { SetWithProblems } from "../../src/models/ProblemSet";
import {
  insertSampleAttempt,
  insertSampleSet,
  type SampleSetOptions,
} from "./sampleRecords";

/** Days before now, the set, and the attempt's mistakes (null for no attempt). */
type HistoryEntry = [number, SampleSetOptions, MistakeCause[] | null];

// The 14-day interval between days 32 and 17 always contains a whole week.
const HISTORY: HistoryEntry[] = [
  [41, { unit: "hour" }, ["other", "other", "hourOffByOne"]],
  [39, { unit: "hour" }, ["other"]],
  [38, { unit: "hour", count: 12 }, []],
  [36, { kind: "elapsed", unit: "hour" }, ["hourOffByOne"]],
  [35, { kind: "elapsed", unit: "hour" }, ["elapsedRollover"]],
  [
    33,
    { unit: "half" },
    ["hourOffByOne", "hourOffByOne", "hourOffByOne", "handsSwapped"],
  ],
  [32, { unit: "half" }, ["hourOffByOne", "hourOffByOne", "handsSwapped"]],
  [
    17,
    { unit: "half", targetCause: "hourOffByOne" },
    ["hourOffByOne", "hourOffByOne"],
  ],
  [15, { unit: "half" }, []],
  [
    13,
    { showMinuteNumbers: true },
    ["beforeHour", "handsSwapped", "fivesMiscount", "other"],
  ],
  [
    10,
    { count: 12 },
    ["beforeHour", "hourOffByOne", "handsSwapped", "fivesMiscount"],
  ],
  [
    7,
    { targetCause: "beforeHour" },
    ["beforeHour", "beforeHour", "beforeHour"],
  ],
  [3, { count: 12 }, ["hourOffByOne", "fivesMiscount"]],
  [1, { kind: "elapsed", unit: "half", count: 12 }, null],
  [
    0,
    { targetCause: "beforeHour", count: 15 },
    ["beforeHour", "beforeHour", "beforeHour"],
  ],
];

/** Answers each problem with the first remaining cause that it allows, or correctly. */
function createAnswers(
  { problems, unit }: SetWithProblems,
  causes: MistakeCause[],
): ClockTime[] {
  const remainingCauses = [...causes];
  return problems.map((problem) => {
    for (const [index, cause] of remainingCauses.entries()) {
      const answer = listClockTimes(unit).find(
        (time) => gradeAnswer(problem, time, unit).cause === cause,
      );
      if (answer) {
        remainingCauses.splice(index, 1);
        return answer;
      }
    }
    return getCorrectTime(problem);
  });
}

/** Inserts six weeks of one child's progress, including a week without practice. */
export function insertSampleHistory(database: SqlDatabase, today: Date): void {
  runTransaction(database, () => {
    for (const [dayCount, options, causes] of HISTORY) {
      const now = subDays(today, dayCount);
      const problemSet = insertSampleSet(database, {
        ...options,
        seed: dayCount,
        now,
      });
      if (causes) {
        insertSampleAttempt(
          database,
          problemSet,
          createAnswers(problemSet, causes),
          { now },
        );
      }
    }
    updateSettings(database, { lastLevelUsed: "reading:five" });
  });
}
