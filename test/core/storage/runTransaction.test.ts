import { insertSampleSet } from "../../../dev/sampleData/sampleRecords";
import { runTransaction } from "../../../src/core/storage/runTransaction";
import {
  limitDatabaseSize,
  openTestDatabase,
} from "../../support/testDatabase";

it("throws the SQLITE_FULL error, not the error of the following ROLLBACK", async () => {
  const database = await openTestDatabase();
  insertSampleSet(database, { count: 30 });
  limitDatabaseSize(database);

  expect(() =>
    runTransaction(database, () => insertSampleSet(database, { count: 30 })),
  ).toThrow("database or disk is full");
});
