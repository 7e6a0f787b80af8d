import { screen } from "@testing-library/react-native";

import { deleteAllSets } from "../../../src/core/storage/setRepository";
import {
  renderAppWithAnswers,
  renderAppWithSet,
} from "../../support/renderApp";
import { returnToForeground } from "../../support/systemEvents";
import {
  BEFORE_HOUR_PAIR,
  CORRECT_PAIR,
  HANDS_SWAPPED_PAIR,
  OTHER_PAIR,
  repeatPair,
  selectRows,
} from "../../support/testDatabase";
import {
  getButton,
  getCheckedRadioNames,
  openStoredResults,
  pressButtons,
  solveSet,
  submitAnswers,
} from "../../support/userActions";

async function renderResults(pairs, options?) {
  const app = await renderAppWithAnswers(pairs, options);
  await openStoredResults();
  return app;
}

it("shows the score and its percentage", async () => {
  await renderResults([CORRECT_PAIR, CORRECT_PAIR, OTHER_PAIR]);

  expect(screen.getByText("2/3 correct")).toBeVisible();
  expect(screen.getByText("67%")).toBeVisible();
});

it("marks the unanswered questions of an abandoned attempt", async () => {
  await renderResults([CORRECT_PAIR], { status: "abandoned" });

  expect(
    screen.getByLabelText("Question 2, Correct 9:45, Not answered"),
  ).toBeVisible();
});

it("targets the most frequent cause except other", async () => {
  await renderResults([
    ...repeatPair(OTHER_PAIR, 3),
    HANDS_SWAPPED_PAIR,
    ...repeatPair(BEFORE_HOUR_PAIR, 2),
  ]);

  await pressButtons("Practise these mistakes");

  expect(getButton("Target a mistake, Just before the hour")).toBeVisible();
});

it("offers the same level without a target if every cause is other", async () => {
  await renderResults([OTHER_PAIR], { unit: "half" });

  await pressButtons("Practise these mistakes");

  expect(getCheckedRadioNames()).toEqual(["Reading", "Half hour"]);
  expect(getButton("Target a mistake, None")).toBeVisible();
});

it("offers the next level if there is no mistake", async () => {
  await renderResults([["1:00+30", "1:30"]], { unit: "half" });

  await pressButtons("Try the next level");

  expect(getCheckedRadioNames()).toEqual(["Reading", "Five minutes"]);
});

it("offers another set if there is no mistake at the last level", async () => {
  await renderResults([["1:00+7", "1:07"]], { unit: "one" });

  await pressButtons("Make another set");

  expect(getCheckedRadioNames()).toEqual(["Elapsed time", "Minute"]);
});

it("stores a retry as a second attempt", async () => {
  const { database } = await renderResults([OTHER_PAIR]);

  await pressButtons("Retry same set");
  await submitAnswers("1:00");

  expect(selectRows(database, "attempts")).toMatchObject([
    { correct: 0 },
    { correct: 1 },
  ]);
});

it("shows the new score on Home", async () => {
  await renderAppWithSet({ problems: ["1:00", "2:00"] });
  await solveSet("1:00", "6:00");

  await pressButtons("Home");

  expect(screen.getByText("1/2")).toBeVisible();
});

it("returns to Home if the set no longer exists", async () => {
  const { database } = await renderResults([OTHER_PAIR]);

  deleteAllSets(database);
  await returnToForeground();

  expect(screen.getByText("No sets yet — make your first one")).toBeVisible();
});
