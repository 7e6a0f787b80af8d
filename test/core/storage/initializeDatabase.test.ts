import { initializeDatabase } from "../../../src/core/storage/initializeDatabase";
import { MIGRATIONS } from "../../../src/core/storage/migrations";
import {
  BEFORE_HOUR_PAIR,
  dumpTables,
  insertAnswers,
  openEmptyDatabase,
  openTestDatabase,
  selectRows,
} from "../../support/testDatabase";

/** Each migration also runs BEGIN, the version update and COMMIT, after four pragmas. */
const STATEMENT_COUNT = 4 + MIGRATIONS.flat().length + 3 * MIGRATIONS.length;

function readSchemaVersion(database) {
  return database.executeSql("PRAGMA user_version")[0].user_version;
}

async function createExpectedSchema(version) {
  const database = await openEmptyDatabase();
  MIGRATIONS.slice(0, version)
    .flat()
    .forEach((statement) => database.executeSql(statement));
  return selectRows(database, "sqlite_schema");
}

it("leaves the records of a current database unchanged", async () => {
  const database = await openTestDatabase();
  insertAnswers(database, [BEFORE_HOUR_PAIR]);
  const expectedTables = dumpTables(database);

  initializeDatabase(database);

  expect(dumpTables(database)).toEqual(expectedTables);
});

it("keeps temporary storage in memory", async () => {
  const database = await openTestDatabase();

  expect(database.executeSql("PRAGMA temp_store")).toEqual([{ temp_store: 2 }]);
});

describe.each([...Array(STATEMENT_COUNT).keys()])(
  "failure of the statement at index %i",
  (failingIndex) => {
    async function openPartlyMigratedDatabase() {
      const database = await openEmptyDatabase();
      let statementIndex = 0;
      database.failStatements(() => statementIndex++ === failingIndex);
      expect(() => initializeDatabase(database)).toThrow("Injected failure");
      return database;
    }

    it("leaves exactly the schema of the stored version", async () => {
      const database = await openPartlyMigratedDatabase();

      expect(selectRows(database, "sqlite_schema")).toEqual(
        await createExpectedSchema(readSchemaVersion(database)),
      );
    });

    it("reaches the current version on a retry", async () => {
      const database = await openPartlyMigratedDatabase();

      initializeDatabase(database);

      expect(readSchemaVersion(database)).toBe(MIGRATIONS.length);
    });
  },
);
