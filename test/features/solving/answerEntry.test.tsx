import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import Svg from "react-native-svg";

import { renderAppWithSet } from "../../support/renderApp";
import { advanceTime, resizeWindow } from "../../support/systemEvents";
import { selectRows } from "../../support/testDatabase";
import {
  doubleTapButton,
  enterTime,
  getButton,
  getStepperValue,
  holdButton,
  openSolving,
  pressButtons,
  queryHeading,
  submitAnswers,
} from "../../support/userActions";

async function startSolving(setOptions?) {
  const app = await renderAppWithSet({
    problems: ["4:50", "7:00", "9:15"],
    ...setOptions,
  });
  await openSolving();
  return app;
}

function getDraft() {
  return `${getStepperValue("Hour")}:${getStepperValue("Minute")}`;
}

describe("stepper", () => {
  it("disables Next while the hour is unset", async () => {
    await startSolving();

    expect(getDraft()).toBe("not set:00");
    expect(getButton("Next")).toBeDisabled();
  });

  it.each([
    ["Increase hour", "1:00"],
    ["Decrease hour", "12:00"],
  ])("sets an unset hour with %s to %s", async (buttonName, expected) => {
    await startSolving();

    await pressButtons(buttonName);

    expect(getDraft()).toBe(expected);
  });

  it.each([
    ["five", "12:00", "Increase hour", "1:00"],
    ["five", "3:55", "Increase minute", "3:00"],
    ["five", "3:00", "Decrease minute", "3:55"],
    ["half", "3:00", "Increase minute", "3:30"],
    ["one", "3:00", "Decrease minute", "3:59"],
    ["one", "3:02", "Add 5 minutes", "3:07"],
    ["one", "3:02", "Take away 5 minutes", "3:57"],
  ])(
    "at unit %s changes %s with %s to %s",
    async (unit, initial, buttonName, expected) => {
      await startSolving({ unit });
      enterTime(initial);

      await pressButtons(buttonName);

      expect(getDraft()).toBe(expected);
    },
  );

  it("has no minute buttons at the hour unit", async () => {
    await startSolving({ unit: "hour" });

    expect(screen.getByText("00")).toBeVisible();
    expect(screen.queryByRole("button", { name: /minute/ })).toBeNull();
  });

  it("repeats while a button is held and stops on release", async () => {
    await startSolving();

    await holdButton("Increase minute", 1000);
    await advanceTime(2000);

    expect(getStepperValue("Minute")).toBe("20");
  });

  it("keeps the draft through a rotation", async () => {
    await startSolving();
    enterTime("4:10");

    resizeWindow(844, 390);

    expect(getDraft()).toBe("4:10");
  });

  it("re-renders no clock for a press", async () => {
    await startSolving();
    const initialProps = screen
      .UNSAFE_getAllByType(Svg)
      .map((svg) => svg.props);

    await pressButtons("Increase hour", "Increase minute");

    const rerenderedSvgs = screen
      .UNSAFE_getAllByType(Svg)
      .filter((svg) => !initialProps.includes(svg.props));
    expect(rerenderedSvgs).toHaveLength(0);
  });
});

describe("Next", () => {
  it("stores the answer immediately", async () => {
    const { database } = await startSolving();

    await submitAnswers("5:50");

    expect(selectRows(database, "responses")).toMatchObject([
      { given_hour: 5, given_minute: 50, cause: "hourOffByOne" },
    ]);
  });

  it("resets the draft", async () => {
    await startSolving();

    await submitAnswers("5:50");

    expect(getDraft()).toBe("not set:00");
  });

  it("answers one question for a double tap", async () => {
    const { database } = await startSolving();
    enterTime("4:50");

    await doubleTapButton("Next");

    expect(screen.getByText("Question 2 of 3")).toBeVisible();
    expect(selectRows(database, "responses")).toHaveLength(1);
  });
});

it.each([
  ["2:40+25", "What time will it be 25 minutes later?"],
  ["2:40+60", "What time will it be 1 hour later?"],
  ["2:40+80", "What time will it be 1 hour 20 minutes later?"],
])("words the prompt of %s as %s", async (problem, expected) => {
  await startSolving({ problems: [problem] });

  expect(queryHeading(expected)).toBeOnTheScreen();
});

describe("screen reader", () => {
  it("describes the hands, not the time", async () => {
    await startSolving();

    expect(screen.getByRole("img")).toHaveAccessibleName(
      "Clock: short hand between 4 and 5, long hand on 10",
    );
  });

  it("adjusts a value with the increment action", async () => {
    await startSolving();

    fireEvent(
      screen.getByRole("adjustable", { name: "Minute" }),
      "accessibilityAction",
      { nativeEvent: { actionName: "increment" } },
    );

    expect(getStepperValue("Minute")).toBe("05");
  });

  it("announces the value after a button press", async () => {
    await startSolving();

    await pressButtons("Decrease hour");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "12",
    );
  });

  it("announces the new question", async () => {
    await startSolving();

    await submitAnswers("4:50");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Question 2 of 3, Clock: short hand on 7, long hand on 12, What time is it?",
    );
  });
});
