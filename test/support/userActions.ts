import { act, fireEvent, screen } from "@testing-library/react-native";

import { parseTime } from "../../dev/sampleData/sampleRecords";
import { advanceTime } from "./systemEvents";

/** The interval between two deliberate taps; longer than a double tap. */
const TAP_INTERVAL_MS = 500;

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TAP_INTERVAL_MS);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl("button", name);
  }
}

/** Delivers both taps before React can render the result of the first. */
export async function doubleTapButton(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(TAP_INTERVAL_MS);
}

export async function holdButton(name, durationMs) {
  const button = getButton(name);
  const event = {
    persist: () => {},
    currentTarget: { measure: () => {} },
    nativeEvent: { pageX: 0, pageY: 0 },
  };
  act(() => {
    button.props.onResponderGrant(event);
  });
  // Small increments let React run effects between the timers.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await advanceTime(100);
  }
  act(() =>
    screen.queryByRole("button", { name })?.props.onResponderRelease(event),
  );
  await advanceTime(TAP_INTERVAL_MS);
}

export function getStepperValue(name) {
  return screen.getByRole("adjustable", { name }).props["aria-valuetext"];
}

function stepToValue(name, buttonName, expectedValue) {
  const stepper = screen.getByRole("adjustable", { name });
  const button = getButton(buttonName);
  for (let pressCount = 0; pressCount <= 60; pressCount++) {
    if (Number(stepper.props["aria-valuetext"]) === expectedValue) {
      return;
    }
    fireEvent.press(button);
  }
  throw new Error(`Stepper "${name}" cannot reach value ${expectedValue}`);
}

export function enterTime(text) {
  const { hour, minute } = parseTime(text);
  stepToValue("Hour", "Increase hour", hour);
  if (screen.queryByRole("adjustable", { name: "Minute" })) {
    stepToValue("Minute", "Increase minute", minute);
  }
}

export const SET_ROW_NAME = /^(Reading|Elapsed) · /;

export async function openSolving() {
  await pressButtons(SET_ROW_NAME, "Hand over");
}

export async function openStoredResults() {
  await pressButtons(SET_ROW_NAME, /^Today/);
}

export async function submitAnswers(...answers) {
  for (const answer of answers) {
    enterTime(answer);
    await pressButtons(/^(Next|Done)$/);
  }
}

export async function showResults() {
  await advanceTime(1000);
  await pressButtons("Show results");
}

/** Navigates from Home through the only set to its results. */
export async function solveSet(...answers) {
  await openSolving();
  await submitAnswers(...answers);
  await showResults();
}

export function getThumbnailTimes() {
  return screen
    .getAllByRole("img", { name: /^Question/ })
    .map((thumbnail) => thumbnail.props["aria-label"].split(", ")[1]);
}

export function getCheckedRadioNames() {
  return screen
    .getAllByRole("radio", { checked: true })
    .map((radio) => radio.props.accessibilityLabel);
}
