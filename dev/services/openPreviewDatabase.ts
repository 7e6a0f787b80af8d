import { fromByteArray, toByteArray } from "base64-js";
import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm?url";

import type { SqlDatabase, SqlValue } from "../../src/core/platform/types";
import { configureConnection } from "../../src/core/storage/initializeDatabase";
import { MIGRATIONS } from "../../src/core/storage/migrations";
import { DATABASE_STORAGE_KEY, readSimulation } from "../previewStorage";
import { adaptSqlJsDatabase } from "./adaptSqlJsDatabase";

function throwSimulatedError(statement: string): void {
  const { database, storage } = readSimulation();
  if (database === "unreadable") {
    throw new Error("Simulated SQLITE_IOERR");
  }
  if (storage === "full" && statement === "COMMIT") {
    throw new Error("Simulated SQLITE_FULL");
  }
}

/** Opens a sql.js database that is copied to localStorage after each commit. */
export async function openPreviewDatabase(): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  if (readSimulation().database === "newer") {
    const newerVersion = MIGRATIONS.length + 1;
    return adaptSqlJsDatabase(
      new sqlJs.Database().run(`PRAGMA user_version = ${newerVersion}`),
    );
  }

  const connection = new sqlJs.Database(
    toByteArray(localStorage.getItem(DATABASE_STORAGE_KEY) ?? ""),
  );
  const database = adaptSqlJsDatabase(connection);

  return {
    executeSql<Row>(statement: string, parameters?: SqlValue[]): Row[] {
      throwSimulatedError(statement);
      const rows = database.executeSql<Row>(statement, parameters);
      if (statement === "COMMIT") {
        localStorage.setItem(
          DATABASE_STORAGE_KEY,
          fromByteArray(connection.export()),
        );
        // export() reopens the connection.
        configureConnection(database);
      }
      return rows;
    },
  };
}
