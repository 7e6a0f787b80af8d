import { screen } from "@testing-library/react-native";

import { renderAppWithSet } from "../../support/renderApp";
import { pressHardwareBack } from "../../support/systemEvents";
import { selectRows } from "../../support/testDatabase";
import {
  doubleTapButton,
  enterTime,
  getButton,
  pressButtons,
  queryHeading,
  SET_ROW_NAME,
} from "../../support/userActions";

const SAVE_BUTTON = "Save and show results";

let database;

beforeEach(async () => {
  ({ database } = await renderAppWithSet({
    problems: ["2:30", "8:00"],
    unit: "half",
  }));
  await pressButtons(SET_ROW_NAME, "Enter paper answers");
});

it("stores one finished attempt with every answer correct by default", async () => {
  await doubleTapButton(SAVE_BUTTON);

  expect(selectRows(database, "attempts")).toMatchObject([
    { source: "paper", status: "finished", correct: 2, total: 2 },
  ]);
});

it("grades an answer that is not a multiple of the unit", async () => {
  await pressButtons(/^Question 1/);
  enterTime("2:31");

  await pressButtons("OK", SAVE_BUTTON);

  expect(
    getButton("Question 1, Answered 2:31, Correct 2:30, Miscount, Wrong"),
  ).toBeVisible();
});

it("excludes a blank from the responses and the score", async () => {
  await pressButtons(/^Question 1/, "Left blank", SAVE_BUTTON);

  expect(selectRows(database, "responses")).toMatchObject([{ given_hour: 8 }]);
  expect(screen.getByText("1/1 correct")).toBeVisible();
});

it("cannot be saved if every question is blank", async () => {
  await pressButtons(/^Question 1/, "Left blank", /^Question 2/, "Left blank");

  expect(getButton(SAVE_BUTTON)).toBeDisabled();
});

it("asks before discarding changes", async () => {
  await pressButtons(/^Question 1/, "Left blank");

  await pressHardwareBack();

  expect(queryHeading("Leave without saving?")).toBeOnTheScreen();
});

it("keeps the changes if discarding is cancelled", async () => {
  await pressButtons(/^Question 1/, "Left blank", "Back", "Cancel");

  expect(getButton("Question 1, Correct 2:30, Left blank")).toBeVisible();
});

it("stores nothing if the changes are discarded", async () => {
  await pressButtons(/^Question 1/, "Left blank", "Back", "Discard");

  expect(getButton("Hand over")).toBeVisible();
  expect(selectRows(database, "attempts")).toEqual([]);
});

it("leaves without confirmation once every change is reverted", async () => {
  await pressButtons(
    /^Question 1/,
    "Left blank",
    /^Question 1/,
    "It was right",
    "Back",
  );

  expect(getButton("Hand over")).toBeVisible();
});
