import { screen } from "@testing-library/react-native";

import { insertSampleSet } from "../../dev/sampleData/sampleRecords";
import { renderAppWithAnswers, renderAppWithSet } from "../support/renderApp";
import { returnToForeground } from "../support/systemEvents";
import {
  BEFORE_HOUR_PAIR,
  dumpTables,
  limitDatabaseSize,
  selectRows,
} from "../support/testDatabase";
import {
  getButton,
  openSolving,
  pressButtons,
  pressControl,
  queryHeading,
  SET_ROW_NAME,
  showResults,
  submitAnswers,
} from "../support/userActions";

const FAILURE_MESSAGE = "Could not save — free some space";

describe("attempt whose storage fills up after the first answer", () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderAppWithSet({
      problems: ["1:00", "2:55", "3:00"],
    }));
    await openSolving();
    await submitAnswers("1:00");
    database.failCommits();
    await submitAnswers("3:55");
  });

  async function finishAttempt() {
    await submitAnswers("3:00");
    await showResults();
  }

  it("shows the message and lets the child continue", () => {
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
    expect(screen.getByText("Question 3 of 3")).toBeVisible();
  });

  it("shows Results from memory with the message", async () => {
    await finishAttempt();

    expect(screen.getByText("2/3 correct")).toBeVisible();
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  it("shows Explanation from memory", async () => {
    await finishAttempt();

    await pressButtons(/^Question 2/);

    expect(queryHeading("Just before the hour")).toBeVisible();
  });

  it("is listed as unsaved on Set preview, not as interrupted", async () => {
    await finishAttempt();

    await pressButtons("Back");

    expect(getButton(/^Today.*Not saved$/)).toBeVisible();
    expect(getButton("Hand over")).toBeVisible();
  });

  it.each([
    ["the retry button", () => pressButtons("Try again")],
    ["the next navigation", () => pressButtons("Home")],
    ["a return to the foreground", returnToForeground],
  ])("is stored by %s once space is free", async (_trigger, triggerRetry) => {
    await finishAttempt();
    database.stopFailing();

    await triggerRetry();

    expect(selectRows(database, "attempts")).toMatchObject([
      { status: "finished", correct: 2, total: 3 },
    ]);
    expect(selectRows(database, "responses")).toHaveLength(3);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });
});

it.each([
  ["Generate", () => pressButtons("New set", "Generate")],
  ["Delete set", () => pressButtons(SET_ROW_NAME, "Delete set", "Delete")],
  ["Clear all records", () => pressButtons("Settings", /^Clear all/, "Clear")],
  [
    "a setting",
    () =>
      pressButtons("Settings").then(() =>
        pressControl("switch", "Minute numbers"),
      ),
  ],
])(
  "reports a failed write of %s and changes nothing",
  async (_action, runAction) => {
    const { database } = await renderAppWithAnswers([BEFORE_HOUR_PAIR]);
    const expectedTables = dumpTables(database);
    database.failCommits();

    await runAction();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(dumpTables(database)).toEqual(expectedTables);
  },
);

it("stores no part of a set after a real SQLITE_FULL error", async () => {
  const { database } = await renderAppWithSet({ count: 30 });
  // 40 problems nearly fill the table's first page.
  insertSampleSet(database);
  const expectedTables = dumpTables(database);
  limitDatabaseSize(database);

  await pressButtons("New set", "Generate");

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(dumpTables(database)).toEqual(expectedTables);
});
