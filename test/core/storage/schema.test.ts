import { insertSampleHistory } from "../../../dev/sampleData/insertSampleHistory";
import { deleteAllAttempts } from "../../../src/core/storage/attemptRepository";
import {
  deleteAllSets,
  deleteSet,
  findSet,
} from "../../../src/core/storage/setRepository";
import {
  BEFORE_HOUR_PAIR,
  dumpTables,
  insertAnswers,
  openTestDatabase,
  selectRows,
} from "../../support/testDatabase";

let database;
let problemSet;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ problemSet } = insertAnswers(database, [BEFORE_HOUR_PAIR], {
    showMinuteNumbers: true,
    targetCause: "beforeHour",
  }));
});

it("returns a set as it was stored", () => {
  expect(findSet(database, problemSet.id)).toEqual(problemSet);
});

it("deletes a set together with only its own problems, attempts and responses", () => {
  const expectedTables = dumpTables(database);
  const { problemSet: otherSet } = insertAnswers(database, [BEFORE_HOUR_PAIR]);

  deleteSet(database, otherSet.id);

  expect(dumpTables(database)).toEqual(expectedTables);
});

it.each([
  "UPDATE problem_sets SET count = 31",
  "UPDATE problem_sets SET target_cause = 'other'",
  "UPDATE problems SET answer_hour = 0",
  "UPDATE problems SET elapsed_minutes = 181",
  "UPDATE attempts SET correct = total + 1",
  "UPDATE attempts SET finished_at = NULL",
  "UPDATE attempts SET set_id = 'missing'",
  "UPDATE responses SET given_minute = 60",
  "UPDATE responses SET cause = NULL",
  "UPDATE settings SET reminder_time = '24:00'",
  "INSERT INTO settings (id) VALUES (2)",
])("rejects %s", (statement) => {
  expect(() => database.executeSql(statement)).toThrow("constraint failed");
});

it("keeps the schema when every set is deleted", () => {
  const statement = "SELECT name, sql FROM sqlite_schema ORDER BY name";
  const expectedSchema = database.executeSql(statement);

  deleteAllSets(database);

  expect(database.executeSql(statement)).toEqual(expectedSchema);
});

it.each([
  ["deleteAllAttempts", deleteAllAttempts, ["attempts", "responses"]],
  [
    "deleteAllSets",
    deleteAllSets,
    ["attempts", "responses", "problem_sets", "problems"],
  ],
])("leaves no id in the file after %s", (_name, deleteRecords, tableNames) => {
  for (let historyIndex = 0; historyIndex < 5; historyIndex++) {
    insertSampleHistory(database, new Date());
  }
  const ids = tableNames
    .flatMap((tableName) => selectRows(database, tableName))
    .map(({ id }) => id);

  deleteRecords(database);

  const file = Buffer.from(database.connection.export());
  expect(ids.filter((id) => file.includes(id))).toEqual([]);
});
