import { screen } from "@testing-library/react-native";

import {
  insertSampleAttempt,
  insertSampleSet,
  parseTime,
} from "../../../dev/sampleData/sampleRecords";
import {
  renderApp,
  renderAppWithAnswers,
  renderAppWithSet,
} from "../../support/renderApp";
import { BEFORE_HOUR_PAIR, selectRows } from "../../support/testDatabase";
import {
  doubleTapButton,
  openStoredResults,
  pressButtons,
  SET_ROW_NAME,
} from "../../support/userActions";

it("shows the set's options", async () => {
  await renderAppWithSet({
    count: 4,
    showMinuteNumbers: true,
    targetCause: "handsSwapped",
  });

  await pressButtons(SET_ROW_NAME);

  expect(screen.getByText("4 questions")).toBeVisible();
  expect(screen.getByText("Minute numbers on")).toBeVisible();
  expect(screen.getByText("Target: Hands swapped")).toBeVisible();
});

it("shows the duration below an elapsed problem's thumbnail", async () => {
  await renderAppWithSet({ problems: ["2:40+80"] });

  await pressButtons(SET_ROW_NAME);

  expect(screen.getByText("1 h 20 min later")).toBeVisible();
});

it("opens the results of an earlier attempt", async () => {
  await renderAppWithAnswers([BEFORE_HOUR_PAIR]);

  await openStoredResults();

  expect(screen.getByText("0/1 correct")).toBeVisible();
});

it("lists attempts beyond the first three on request", async () => {
  await renderApp({
    insertRecords(database) {
      const problemSet = insertSampleSet(database, { count: 1 });
      Array.from({ length: 5 }, () =>
        insertSampleAttempt(database, problemSet, [parseTime("1:00")]),
      );
    },
  });

  await pressButtons(SET_ROW_NAME, "Show more");

  expect(screen.getAllByRole("button", { name: /^Today/ })).toHaveLength(5);
});

it("opens one Solving screen for a double tap on Hand over", async () => {
  await renderAppWithSet({});
  await pressButtons(SET_ROW_NAME);

  await doubleTapButton("Hand over");

  expect(
    screen.getAllByText("Question 1 of 10", { includeHiddenElements: true }),
  ).toHaveLength(1);
});

it("keeps the set if the deletion is cancelled", async () => {
  const { database } = await renderAppWithSet({});

  await pressButtons(SET_ROW_NAME, "Delete set", "Cancel");

  expect(selectRows(database, "problem_sets")).toHaveLength(1);
});

it("deletes the set and returns to Home after confirmation", async () => {
  await renderAppWithAnswers([BEFORE_HOUR_PAIR]);

  await pressButtons(SET_ROW_NAME, "Delete set", "Delete");

  expect(screen.getByText("No sets yet — make your first one")).toBeVisible();
});

it("runs one DELETE for a double tap on the confirm button", async () => {
  const { database } = await renderAppWithSet({});
  await pressButtons(SET_ROW_NAME, "Delete set");
  const executeSql = jest.spyOn(database, "executeSql");

  await doubleTapButton("Delete");

  const deletions = executeSql.mock.calls.filter(([statement]) =>
    statement.startsWith("DELETE"),
  );
  expect(deletions).toHaveLength(1);
});
