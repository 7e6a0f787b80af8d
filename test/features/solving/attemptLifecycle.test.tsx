import { fireEvent, screen } from "@testing-library/react-native";

import { renderAppWithSet, restartApp } from "../../support/renderApp";
import { advanceTime, pressHardwareBack } from "../../support/systemEvents";
import { selectRows } from "../../support/testDatabase";
import {
  doubleTapButton,
  enterTime,
  getButton,
  holdButton,
  openSolving,
  pressButtons,
  SET_ROW_NAME,
  showResults,
  submitAnswers,
} from "../../support/userActions";

let database;

beforeEach(async () => {
  ({ database } = await renderAppWithSet({ problems: ["1:00", "2:00"] }));
  await openSolving();
});

function getTopScreenProps() {
  return screen.UNSAFE_getAllByType("RNSScreen").at(-1).props;
}

const FULL_SCREEN_PROPS = {
  gestureEnabled: false,
  homeIndicatorHidden: true,
  navigationBarHidden: true,
  statusBarHidden: true,
};

describe("leaving Solving", () => {
  it("hides the system bars and disables the swipe gesture", () => {
    expect(getTopScreenProps()).toMatchObject(FULL_SCREEN_PROPS);
  });

  it("ignores the Android back button", async () => {
    await pressHardwareBack();

    expect(screen.getByText("Question 1 of 2")).toBeVisible();
  });

  it("shows a hint and stays after a hold of less than 1.5 s", async () => {
    await holdButton("Hold to leave", 1400);

    expect(screen.getByText("Hold to leave")).toBeVisible();
  });

  it("stores no attempt before the first answer", async () => {
    await holdButton("Hold to leave", 1500);

    expect(getButton("Hand over")).toBeVisible();
    expect(selectRows(database, "attempts")).toEqual([]);
  });

  it("stores a partial attempt as abandoned", async () => {
    await submitAnswers("1:00");

    await holdButton("Hold to leave", 1500);

    expect(selectRows(database, "attempts")).toMatchObject([
      { status: "abandoned", total: 1 },
    ]);
  });

  it("leaves through the accessibility action", async () => {
    fireEvent(getButton("Hold to leave"), "accessibilityAction", {
      nativeEvent: { actionName: "longpress" },
    });
    await advanceTime(0);

    expect(getButton("Hand over")).toBeVisible();
  });
});

describe("interrupted attempt", () => {
  beforeEach(async () => {
    await submitAnswers("1:00");
    await restartApp(database);
    await pressButtons(SET_ROW_NAME);
  });

  it("continues at the next unanswered question", async () => {
    await pressButtons("Continue");
    await submitAnswers("2:00");

    expect(selectRows(database, "attempts")).toMatchObject([
      { status: "finished", correct: 2, total: 2 },
    ]);
  });

  it("is abandoned by starting again", async () => {
    await pressButtons("Start again");

    expect(screen.getByText("Question 1 of 2")).toBeVisible();
    expect(selectRows(database, "attempts")).toMatchObject([
      { status: "abandoned" },
    ]);
  });
});

describe("Hand back", () => {
  it("finishes one attempt for a double tap on Done", async () => {
    await submitAnswers("1:00");
    enterTime("2:00");

    await doubleTapButton("Done");

    expect(selectRows(database, "attempts")).toMatchObject([
      { status: "finished", total: 2 },
    ]);
  });

  it("hides the system bars and disables the swipe gesture", async () => {
    await submitAnswers("1:00", "2:00");

    expect(getTopScreenProps()).toMatchObject(FULL_SCREEN_PROPS);
  });

  it("ignores a tap on Show results 500 ms after Done", async () => {
    await submitAnswers("1:00", "2:00");

    await pressButtons("Show results");

    expect(
      screen.getByText("Give the phone back to the grown-up"),
    ).toBeVisible();
  });

  it("ignores the Android back button", async () => {
    await submitAnswers("1:00", "2:00");

    await pressHardwareBack();

    expect(
      screen.getByText("Give the phone back to the grown-up"),
    ).toBeVisible();
  });

  it("is skipped when navigating back from Results", async () => {
    await submitAnswers("1:00", "2:00");
    await showResults();

    await pressHardwareBack();

    expect(getButton("Hand over")).toBeVisible();
  });
});
