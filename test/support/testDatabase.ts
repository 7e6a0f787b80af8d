import initSqlJs from "sql.js";

import {
  insertSampleAttempt,
  insertSampleSet,
  parseTime,
} from "../../dev/sampleData/sampleRecords";
import { adaptSqlJsDatabase } from "../../dev/services/adaptSqlJsDatabase";
import { initializeDatabase } from "../../src/core/storage/initializeDatabase";

const TABLE_NAMES = [
  "problem_sets",
  "problems",
  "attempts",
  "responses",
  "settings",
];

/** An in-memory SQLite database that can fail chosen statements. */
export async function openEmptyDatabase(file?) {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(file);
  const adapter = adaptSqlJsDatabase(connection);
  let shouldFail = () => false;

  return {
    connection,
    executeSql(statement, parameters?) {
      if (statement !== "ROLLBACK" && shouldFail(statement)) {
        throw new Error(`Injected failure of statement: ${statement}`);
      }
      return adapter.executeSql(statement, parameters);
    },
    failStatements(predicate) {
      shouldFail = predicate;
    },
    failCommits() {
      shouldFail = (statement) => statement === "COMMIT";
    },
    stopFailing() {
      shouldFail = () => false;
    },
  };
}

export async function openTestDatabase() {
  const database = await openEmptyDatabase();
  initializeDatabase(database);
  return database;
}

/** Inserts a set and one attempt from pairs of problem and answer, such as ["2:40+30", "2:10"]. */
export function insertAnswers(database, pairs, { status, ...setOptions } = {}) {
  const problems = pairs.map(([problem]) => problem);
  // An unfinished attempt needs an unanswered problem.
  const problemSet = insertSampleSet(database, {
    ...setOptions,
    problems: status ? [...problems, "9:45"] : problems,
  });
  const answers = pairs.map(([, answer]) => parseTime(answer));
  const attempt = insertSampleAttempt(database, problemSet, answers, {
    status,
    now: setOptions.now,
  });
  return { problemSet, attempt };
}

export const CORRECT_PAIR = ["1:00", "1:00"];
export const BEFORE_HOUR_PAIR = ["2:55", "3:55"];
export const HANDS_SWAPPED_PAIR = ["4:15", "3:20"];
export const OTHER_PAIR = ["1:00", "7:30"];

export function repeatPair(pair, count) {
  return Array(count).fill(pair);
}

export function selectRows(database, tableName) {
  return database.executeSql(`SELECT * FROM ${tableName} ORDER BY rowid`);
}

export function dumpTables(database) {
  return Object.fromEntries(
    TABLE_NAMES.map((tableName) => [
      tableName,
      selectRows(database, tableName),
    ]),
  );
}

/** Makes SQLite raise SQLITE_FULL for any write that needs a new page. */
export function limitDatabaseSize(database) {
  database.executeSql("PRAGMA max_page_count = 1");
}

export function removeDatabaseSizeLimit(database) {
  database.executeSql("PRAGMA max_page_count = 1000000");
}
