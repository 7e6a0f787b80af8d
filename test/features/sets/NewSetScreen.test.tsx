import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { selectRows } from "../../support/testDatabase";
import {
  doubleTapButton,
  getCheckedRadioNames,
  getStepperValue,
  holdButton,
  pressButtons,
  pressControl,
  queryHeading,
} from "../../support/userActions";

let database;

beforeEach(async () => {
  ({ database } = await renderApp());
  await pressButtons("New set");
});

async function selectTarget(name) {
  await pressButtons(/^Target a mistake/);
  await pressControl("radio", name);
}

function getRadioNames(state) {
  return screen
    .getAllByRole("radio", state)
    .map((radio) => radio.props.accessibilityLabel);
}

it("lists types and units in curriculum order", () => {
  expect(getRadioNames({})).toEqual([
    "Reading",
    "Elapsed time",
    "Hour",
    "Half hour",
    "Five minutes",
    "Minute",
  ]);
});

it("defaults to 10 questions", () => {
  expect(getStepperValue("Questions")).toBe("10");
});

it.each([
  ["More questions", "30"],
  ["Fewer questions", "1"],
])("stops a hold on %s at %s", async (buttonName, expectedCount) => {
  await holdButton(buttonName, 5000);

  expect(getStepperValue("Questions")).toBe(expectedCount);
});

it("stores the selected options", async () => {
  await pressControl("radio", "Elapsed time");
  await pressControl("radio", "Minute");
  await pressControl("switch", "Minute numbers");
  await pressButtons("Fewer questions", "Generate");

  expect(selectRows(database, "problem_sets")).toMatchObject([
    {
      kind: "elapsed",
      unit: "one",
      count: 9,
      show_minute_numbers: 1,
      target_cause: null,
    },
  ]);
});

it("opens on the last level used", async () => {
  await pressControl("radio", "Elapsed time");
  await pressControl("radio", "Half hour");

  await pressButtons("Generate", "Back", "New set");

  expect(getCheckedRadioNames()).toEqual(["Elapsed time", "Half hour"]);
});

it("returns from the generated set to Home", async () => {
  await pressButtons("Generate", "Back");

  expect(queryHeading("Recent sets")).toBeVisible();
});

it("creates one set for a double tap on Generate", async () => {
  await doubleTapButton("Generate");

  expect(selectRows(database, "problem_sets")).toHaveLength(1);
});

it("selects the type and unit that a target requires", async () => {
  await selectTarget(/^Elapsed rollover/);

  expect(getCheckedRadioNames()).toEqual(["Elapsed time", "Half hour"]);
});

it("disables the choices that a target excludes and states the reason", async () => {
  await selectTarget(/^Just before the hour/);

  expect(getRadioNames({ disabled: true })).toEqual([
    "Elapsed time",
    "Hour",
    "Half hour",
  ]);
  expect(
    screen.getByText(/need reading to five minutes or finer/),
  ).toBeVisible();
});

it("restores the earlier choices when the target is removed", async () => {
  await selectTarget(/^Miscount/);

  await selectTarget(/^None/);

  expect(getCheckedRadioNames()).toEqual(["Reading", "Hour"]);
});
