import { screen } from "@testing-library/react-native";

import { renderAppWithAnswers } from "../../support/renderApp";
import { BEFORE_HOUR_PAIR, OTHER_PAIR } from "../../support/testDatabase";
import {
  getButton,
  openStoredResults,
  pressButtons,
  queryHeading,
} from "../../support/userActions";

async function renderExplanation(pair) {
  await renderAppWithAnswers([pair]);
  await openStoredResults();
  await pressButtons(/^Question 1/);
}

it("shows the correct and the given time as two clocks", async () => {
  await renderExplanation(BEFORE_HOUR_PAIR);

  expect(
    screen.getByRole("img", { name: /^The clock showed 2:55/ }),
  ).toBeVisible();
  expect(
    screen.getByRole("img", { name: /^The answer given 3:55/ }),
  ).toBeVisible();
});

it("suggests a question with the problem's own numbers", async () => {
  await renderExplanation(BEFORE_HOUR_PAIR);

  expect(
    screen.getByText(/Has the short hand reached the 3 yet\?/),
  ).toBeVisible();
});

it("shows a timeline for an elapsed problem", async () => {
  await renderExplanation(["2:40+30", "2:10"]);

  expect(
    screen.getByRole("img", { name: "2:40, +20 min, 3:00, +10 min, 3:10" }),
  ).toBeVisible();
});

it("names a pattern whose stored cause is other", async () => {
  await renderExplanation(["4:10", "4:50"]);

  expect(queryHeading("Counted backwards")).toBeVisible();
});

it("opens New set with the cause as the target", async () => {
  await renderExplanation(BEFORE_HOUR_PAIR);

  await pressButtons("Practise this mistake");

  expect(getButton("Target a mistake, Just before the hour")).toBeVisible();
});

it("opens New set without a target for the cause other", async () => {
  await renderExplanation(OTHER_PAIR);

  await pressButtons("Practise this level");

  expect(getButton("Target a mistake, None")).toBeVisible();
});
