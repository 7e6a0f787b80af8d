import type { SqlDatabase } from "../platform/types";

/** Commits every statement of `executeStatements`, or none. Not re-entrant. */
export function runTransaction(
  database: SqlDatabase,
  executeStatements: () => void,
): void {
  database.executeSql("BEGIN IMMEDIATE");
  try {
    executeStatements();
    database.executeSql("COMMIT");
  } catch (error) {
    try {
      database.executeSql("ROLLBACK");
    } catch {
      // After SQLITE_FULL, SQLite may have rolled back already. ROLLBACK then
      // fails, and its error must not replace the original one.
    }
    throw error;
  }
}
