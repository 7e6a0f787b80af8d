import type { Attempt, AttemptWithResponses } from "../../models/Attempt";
import type { Response } from "../../models/Response";
import type { SqlDatabase } from "../platform/types";
import { truncateTables } from "./truncateTables";
import type { SqlRow } from "./types";

const ATTEMPT_COLUMNS = `
  id, set_id AS setId, source, started_at AS startedAt,
  finished_at AS finishedAt, status, correct, total`;

/**
 * Stores the current state of `attempt`. Idempotent, so a retry stores every
 * response exactly once, whichever earlier writes succeeded.
 */
export function upsertAttempt(
  database: SqlDatabase,
  attempt: AttemptWithResponses,
): void {
  database.executeSql(
    `INSERT INTO attempts
       (id, set_id, source, started_at, finished_at, status, correct, total, level_id)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8,
       (SELECT kind || ':' || unit FROM problem_sets WHERE id = ?2))
     ON CONFLICT (id) DO UPDATE SET
       finished_at = excluded.finished_at, status = excluded.status,
       correct = excluded.correct, total = excluded.total`,
    [
      attempt.id,
      attempt.setId,
      attempt.source,
      attempt.startedAt,
      attempt.finishedAt,
      attempt.status,
      attempt.correct,
      attempt.total,
    ],
  );
  for (const response of attempt.responses) {
    database.executeSql(
      `INSERT INTO responses
         (id, attempt_id, problem_id, attempt_started_at, given_hour,
          given_minute, is_correct, cause)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (problem_id, attempt_id) DO NOTHING`,
      [
        response.id,
        response.attemptId,
        response.problemId,
        attempt.startedAt,
        response.givenHour,
        response.givenMinute,
        Number(response.isCorrect),
        response.cause,
      ],
    );
  }
}

export function findAttempt(
  database: SqlDatabase,
  attemptId: string,
): AttemptWithResponses | null {
  const [attempt] = database.executeSql<Attempt>(
    `SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE id = ?`,
    [attemptId],
  );
  if (!attempt) {
    return null;
  }
  const responses = database
    .executeSql<SqlRow<Response>>(
      `SELECT id, attempt_id AS attemptId, problem_id AS problemId,
         given_hour AS givenHour, given_minute AS givenMinute,
         is_correct AS isCorrect, cause
       FROM responses WHERE attempt_id = ? ORDER BY sequence`,
      [attemptId],
    )
    .map((row) => ({ ...row, isCorrect: Boolean(row.isCorrect) }));
  return { ...attempt, responses };
}

/** Returns the set's attempts, newest first. */
export function listAttempts(database: SqlDatabase, setId: string): Attempt[] {
  return database.executeSql<Attempt>(
    `SELECT ${ATTEMPT_COLUMNS} FROM attempts
     WHERE set_id = ? ORDER BY sequence DESC`,
    [setId],
  );
}

export function deleteAllAttempts(database: SqlDatabase): void {
  truncateTables(database, ["responses", "attempts"]);
}
