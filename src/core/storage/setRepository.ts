import type { Problem } from "../../models/Problem";
import type { ProblemSet, SetWithProblems } from "../../models/ProblemSet";
import type { SetSummary } from "../../models/SetSummary";
import type { SqlDatabase } from "../platform/types";
import { truncateTables } from "./truncateTables";
import type { SqlRow } from "./types";

const SET_COLUMNS = `
  problem_sets.id, created_at AS createdAt, kind, unit, count, seed,
  show_minute_numbers AS showMinuteNumbers, target_cause AS targetCause`;

interface SetSummaryRow extends SqlRow<ProblemSet> {
  hour: number;
  minute: number;
  correct: number | null;
  total: number | null;
  isInProgress: number;
  hasAttempts: number;
}

function parseSetRow(row: SqlRow<ProblemSet>): ProblemSet {
  return { ...row, showMinuteNumbers: Boolean(row.showMinuteNumbers) };
}

export function insertSet(
  database: SqlDatabase,
  problemSet: SetWithProblems,
): void {
  database.executeSql(
    `INSERT INTO problem_sets
       (id, created_at, kind, unit, count, show_minute_numbers, target_cause, seed)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      problemSet.id,
      problemSet.createdAt,
      problemSet.kind,
      problemSet.unit,
      problemSet.count,
      Number(problemSet.showMinuteNumbers),
      problemSet.targetCause,
      problemSet.seed,
    ],
  );
  for (const problem of problemSet.problems) {
    database.executeSql(
      `INSERT INTO problems
         (id, set_id, problem_index, shown_hour, shown_minute, elapsed_minutes,
          answer_hour, answer_minute)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        problem.id,
        problem.setId,
        problem.index,
        problem.shownHour,
        problem.shownMinute,
        problem.elapsedMinutes,
        problem.answerHour,
        problem.answerMinute,
      ],
    );
  }
}

export function findSet(
  database: SqlDatabase,
  setId: string,
): SetWithProblems | null {
  const [row] = database.executeSql<SqlRow<ProblemSet>>(
    `SELECT ${SET_COLUMNS} FROM problem_sets WHERE id = ?`,
    [setId],
  );
  if (!row) {
    return null;
  }
  const problems = database.executeSql<Problem>(
    `SELECT id, set_id AS setId, problem_index AS "index",
       shown_hour AS shownHour, shown_minute AS shownMinute,
       elapsed_minutes AS elapsedMinutes,
       answer_hour AS answerHour, answer_minute AS answerMinute
     FROM problems WHERE set_id = ? ORDER BY problem_index`,
    [setId],
  );
  return { ...parseSetRow(row), problems };
}

/** Returns the newest `limit` sets, newest first. */
export function listSetSummaries(
  database: SqlDatabase,
  limit: number,
): SetSummary[] {
  const rows = database.executeSql<SetSummaryRow>(
    `SELECT ${SET_COLUMNS}, shown_hour AS hour, shown_minute AS minute,
       latest.correct, latest.total,
       EXISTS (SELECT 1 FROM attempts WHERE set_id = problem_sets.id
         AND status = 'inProgress') AS isInProgress,
       EXISTS (SELECT 1 FROM attempts WHERE set_id = problem_sets.id)
         AS hasAttempts
     FROM problem_sets
     JOIN problems ON problems.set_id = problem_sets.id AND problem_index = 0
     LEFT JOIN attempts AS latest ON latest.sequence = (
       SELECT sequence FROM attempts
       WHERE set_id = problem_sets.id AND status = 'finished'
       ORDER BY finished_at DESC, sequence DESC LIMIT 1)
     ORDER BY problem_sets.sequence DESC LIMIT ?`,
    [limit],
  );
  return rows.map(({ hour, minute, correct, total, ...row }) => ({
    ...parseSetRow(row),
    firstTime: { hour, minute },
    latestScore: correct === null || total === null ? null : { correct, total },
    isInProgress: Boolean(row.isInProgress),
    hasAttempts: Boolean(row.hasAttempts),
  }));
}

/** Cascades to the set's problems, attempts and responses. */
export function deleteSet(database: SqlDatabase, setId: string): void {
  database.executeSql("DELETE FROM problem_sets WHERE id = ?", [setId]);
}

export function deleteAllSets(database: SqlDatabase): void {
  truncateTables(database, [
    "responses",
    "attempts",
    "problems",
    "problem_sets",
  ]);
}
