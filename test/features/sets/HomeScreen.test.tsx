import { fireEvent, screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { FlatList } from "react-native";

import {
  insertSampleAttempt,
  insertSampleSet,
  parseTime,
} from "../../../dev/sampleData/sampleRecords";
import {
  NOW,
  renderApp,
  renderAppWithAnswers,
  renderAppWithSet,
} from "../../support/renderApp";
import {
  BEFORE_HOUR_PAIR,
  CORRECT_PAIR,
  insertAnswers,
  repeatPair,
} from "../../support/testDatabase";
import {
  getCheckedRadioNames,
  pressButtons,
  queryHeading,
  SET_ROW_NAME,
} from "../../support/userActions";

describe("set list", () => {
  it("lists sets newest first with type, unit, date and score", async () => {
    await renderApp({
      insertRecords(database) {
        insertAnswers(database, [CORRECT_PAIR, BEFORE_HOUR_PAIR], {
          now: subDays(NOW, 3),
        });
        insertSampleSet(database, {
          kind: "elapsed",
          unit: "half",
          now: subDays(NOW, 1),
        });
      },
    });

    const rows = screen.getAllByRole("button", { name: SET_ROW_NAME });

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Elapsed · Half hour, Yesterday · 10 questions, New",
      "Reading · Five minutes, 6 Jan · 2 questions, 1/2",
    ]);
  });

  it("shows the latest finished score, ignoring a later abandoned attempt", async () => {
    await renderApp({
      insertRecords(database) {
        const { problemSet } = insertAnswers(
          database,
          repeatPair(CORRECT_PAIR, 2),
          { now: subDays(NOW, 1) },
        );
        insertSampleAttempt(
          database,
          problemSet,
          ["1:00", "5:00"].map(parseTime),
        );
        insertSampleAttempt(database, problemSet, [parseTime("5:00")], {
          status: "abandoned",
        });
      },
    });

    expect(screen.getByText("1/2")).toBeVisible();
  });

  it("shows a set's target", async () => {
    await renderAppWithSet({ targetCause: "beforeHour" });

    expect(screen.getByText("Target: Just before the hour")).toBeVisible();
  });

  it("loads 20 more sets when the end of the list is reached", async () => {
    await renderApp({
      insertRecords: (database) =>
        Array.from({ length: 50 }, () =>
          insertSampleSet(database, { count: 1 }),
        ),
    });
    const list = screen.UNSAFE_getByType(FlatList);
    expect(list.props.data).toHaveLength(20);

    fireEvent(list, "endReached");

    expect(list.props.data).toHaveLength(40);
  });
});

describe("Practise next", () => {
  it("is hidden until an attempt is finished", async () => {
    await renderAppWithAnswers(repeatPair(BEFORE_HOUR_PAIR, 3), {
      status: "abandoned",
    });

    expect(queryHeading("Practise next")).toBeNull();
  });

  it("names the window in which the cause was counted", async () => {
    await renderApp({
      insertRecords(database) {
        insertAnswers(database, repeatPair(BEFORE_HOUR_PAIR, 30));
        insertAnswers(database, repeatPair(CORRECT_PAIR, 30));
      },
    });

    expect(screen.getByText("20 times in the last 50 answers")).toBeVisible();
  });

  it("opens New set with the repeated cause as the target", async () => {
    await renderAppWithAnswers(repeatPair(BEFORE_HOUR_PAIR, 3));

    await pressButtons("Make a set");

    expect(screen.getByText("Target: Just before the hour")).toBeVisible();
  });

  it("opens New set at the next level once the last one is mastered", async () => {
    await renderAppWithAnswers(repeatPair(CORRECT_PAIR, 20));

    await pressButtons("Make a set");

    expect(getCheckedRadioNames()).toEqual(["Elapsed time", "Five minutes"]);
  });
});
