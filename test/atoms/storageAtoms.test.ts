import { insertSampleSet } from "../../dev/sampleData/sampleRecords";
import { clearRecordsAtom, deleteSetAtom } from "../../src/atoms/recordAtoms";
import { createAppStore } from "../../src/atoms/serviceAtoms";
import { updateSettingsAtom } from "../../src/atoms/settingsAtoms";
import {
  flushPendingAttemptsAtom,
  pendingAttemptsAtom,
  saveAttemptAtom,
} from "../../src/atoms/storageAtoms";
import {
  answerNextProblem,
  startAttempt,
} from "../../src/core/grading/attemptTransitions";
import { createRecordContext } from "../../src/core/platform/createRecordContext";
import { findAttempt } from "../../src/core/storage/attemptRepository";
import {
  limitDatabaseSize,
  openTestDatabase,
  removeDatabaseSizeLimit,
  selectRows,
} from "../support/testDatabase";

/** Each of three answers runs BEGIN, the attempt, COMMIT and one to three responses. */
const STATEMENTS_PER_ATTEMPT = 15;

async function createFixture(count = 3) {
  const database = await openTestDatabase();
  const problemSet = insertSampleSet(database, { count });
  const store = createAppStore({ database });

  function answerAllProblems(onAnswerSaved?) {
    let attempt = startAttempt(problemSet.id, createRecordContext());
    while (attempt.status === "inProgress") {
      attempt = answerNextProblem(
        attempt,
        problemSet,
        { hour: 1, minute: 0 },
        createRecordContext(),
      );
      store.set(saveAttemptAtom, attempt);
      onAnswerSaved?.();
    }
    return attempt;
  }

  return { database, problemSet, store, answerAllProblems };
}

describe.each([...Array(STATEMENTS_PER_ATTEMPT).keys()])(
  "failure of an attempt's statement at index %i",
  (failingIndex) => {
    let fixture;
    let statementCount;

    beforeEach(async () => {
      fixture = await createFixture();
      statementCount = 0;
      fixture.database.failStatements(
        (statement) =>
          !statement.startsWith("SELECT") && statementCount++ === failingIndex,
      );
    });

    it("never leaves a partial write", () => {
      const { database, answerAllProblems } = fixture;

      answerAllProblems(() => {
        const [attempt] = selectRows(database, "attempts");
        expect(selectRows(database, "responses")).toHaveLength(
          attempt?.total ?? 0,
        );
      });

      expect(statementCount).toBeGreaterThan(failingIndex);
    });

    it("stores every answer exactly once after a retry", () => {
      const { database, store, answerAllProblems } = fixture;

      const attempt = answerAllProblems();
      store.set(flushPendingAttemptsAtom);

      expect(findAttempt(database, attempt.id)).toEqual(attempt);
    });
  },
);

it("runs the number of statements that the failure tests cover", async () => {
  const { database, answerAllProblems } = await createFixture();
  const executeSql = jest.spyOn(database, "executeSql");

  answerAllProblems();

  expect(executeSql).toHaveBeenCalledTimes(STATEMENTS_PER_ATTEMPT);
});

it("keeps several attempts through real SQLITE_FULL errors", async () => {
  const { database, store, answerAllProblems } = await createFixture(30);
  limitDatabaseSize(database);
  const attempts = [
    answerAllProblems(),
    answerAllProblems(),
    answerAllProblems(),
  ];
  expect(store.get(pendingAttemptsAtom).length).toBeGreaterThan(1);

  removeDatabaseSizeLimit(database);
  store.set(flushPendingAttemptsAtom);

  expect(attempts.map(({ id }) => findAttempt(database, id))).toEqual(attempts);
});

describe("pending attempt", () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createFixture();
    fixture.database.failStatements((statement) =>
      statement.startsWith("INSERT"),
    );
    fixture.answerAllProblems();
  });

  it("is stored by the next unrelated write", () => {
    fixture.database.stopFailing();

    fixture.store.set(updateSettingsAtom, { theme: "dark" });

    expect(selectRows(fixture.database, "responses")).toHaveLength(3);
  });

  it("is discarded when its set is deleted", () => {
    fixture.store.set(deleteSetAtom, fixture.problemSet.id);

    expect(fixture.store.get(pendingAttemptsAtom)).toEqual([]);
  });

  it("is discarded when the records are cleared", () => {
    fixture.store.set(clearRecordsAtom, { includeSets: false });

    expect(fixture.store.get(pendingAttemptsAtom)).toEqual([]);
  });

  it("is kept when clearing the records fails", () => {
    fixture.database.failCommits();

    fixture.store.set(clearRecordsAtom, { includeSets: false });

    expect(fixture.store.get(pendingAttemptsAtom)).toHaveLength(1);
  });
});
