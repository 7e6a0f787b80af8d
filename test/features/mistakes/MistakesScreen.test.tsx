import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import { NOW, renderApp, renderAppWithAnswers } from "../../support/renderApp";
import {
  BEFORE_HOUR_PAIR,
  CORRECT_PAIR,
  HANDS_SWAPPED_PAIR,
  insertAnswers,
  OTHER_PAIR,
  repeatPair,
} from "../../support/testDatabase";
import {
  getButton,
  getCheckedRadioNames,
  pressButtons,
} from "../../support/userActions";

it("shows accuracy with the empty state if every answer is correct", async () => {
  await renderAppWithAnswers([CORRECT_PAIR, CORRECT_PAIR]);

  await pressButtons("Mistakes");

  expect(screen.getByText("2 of 2 answers correct")).toBeVisible();
  expect(screen.getByText("No mistakes recorded yet.")).toBeVisible();
});

it("shows causes but no accuracy for an abandoned attempt", async () => {
  await renderAppWithAnswers([BEFORE_HOUR_PAIR], { status: "abandoned" });

  await pressButtons("Mistakes");

  expect(screen.getByText("Just before the hour")).toBeVisible();
  expect(screen.queryByText("Overall accuracy")).toBeNull();
});

it("sorts causes by their count in the last 30 days", async () => {
  await renderApp({
    insertRecords(database) {
      insertAnswers(database, repeatPair(HANDS_SWAPPED_PAIR, 5), {
        now: subDays(NOW, 40),
      });
      insertAnswers(database, [
        HANDS_SWAPPED_PAIR,
        ...repeatPair(BEFORE_HOUR_PAIR, 2),
      ]);
    },
  });

  await pressButtons("Mistakes");

  const rows = screen.getAllByRole("button", { name: /all time$/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "Just before the hour, 2, 2:55 read as 3:55, 2 all time",
    "Hands swapped, 1, 4:15 read as 3:20, 6 all time",
  ]);
});

it("lists the cause other without an action", async () => {
  await renderAppWithAnswers([OTHER_PAIR]);

  await pressButtons("Mistakes");

  expect(screen.getByText("Other")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Other/ })).toBeNull();
});

it("distinguishes a week without practice from 0% in the chart's text alternative", async () => {
  await renderAppWithAnswers([OTHER_PAIR]);

  await pressButtons("Mistakes");

  expect(screen.getByRole("img")).toHaveAccessibleName(
    /Week of 28 Dec: no practice, Week of 4 Jan: 0%$/,
  );
});

it("marks a level as mastered at 18 of 20", async () => {
  await renderAppWithAnswers([
    ...repeatPair(CORRECT_PAIR, 18),
    ...repeatPair(OTHER_PAIR, 2),
  ]);

  await pressButtons("Mistakes");

  expect(
    getButton("Reading · Five minutes, Mastered · 18 of 20, 90%"),
  ).toBeVisible();
});

it("opens New set at the tapped level", async () => {
  await renderAppWithAnswers([CORRECT_PAIR]);

  await pressButtons("Mistakes", "Elapsed · Half hour, Not started");

  expect(getCheckedRadioNames()).toEqual(["Elapsed time", "Half hour"]);
});
