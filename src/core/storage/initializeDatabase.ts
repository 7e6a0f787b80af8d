import type { SqlDatabase } from "../platform/types";
import { MIGRATIONS } from "./migrations";
import { runTransaction } from "./runTransaction";
import { selectOneRow } from "./selectOneRow";

/** A later release of the app wrote the database. */
export class SchemaVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
    this.name = "SchemaVersionError";
  }
}

/** Applies the pragmas that SQLite resets for each connection. */
export function configureConnection(database: SqlDatabase): void {
  database.executeSql("PRAGMA foreign_keys = ON");
  // Overwrites deleted rows with zeros, so cleared records leave the file.
  database.executeSql("PRAGMA secure_delete = ON");
  // Android has no default directory for SQLite's temporary files.
  database.executeSql("PRAGMA temp_store = MEMORY");
}

/**
 * Configures the connection and applies each outstanding migration in its own
 * transaction.
 *
 * @throws SchemaVersionError before any write if the schema is too new.
 */
export function initializeDatabase(database: SqlDatabase): void {
  const { user_version: storedVersion } = selectOneRow<{
    user_version: number;
  }>(database, "PRAGMA user_version");
  if (storedVersion > MIGRATIONS.length) {
    throw new SchemaVersionError(storedVersion, MIGRATIONS.length);
  }

  configureConnection(database);

  MIGRATIONS.slice(storedVersion).forEach((statements, index) => {
    runTransaction(database, () => {
      statements.forEach((statement) => database.executeSql(statement));
      // PRAGMA statements do not accept bound parameters.
      database.executeSql(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
