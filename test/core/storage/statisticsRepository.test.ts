import { subDays } from "date-fns/subDays";

import { readStatistics } from "../../../src/core/storage/statisticsRepository";
import {
  BEFORE_HOUR_PAIR,
  CORRECT_PAIR,
  HANDS_SWAPPED_PAIR,
  insertAnswers,
  openTestDatabase,
  OTHER_PAIR,
  repeatPair,
} from "../../support/testDatabase";

const now = new Date("2027-01-09T10:00");

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

it("runs in a time zone with daylight saving time", () => {
  expect(new Date("2027-03-15T00:00") - new Date("2027-03-14T00:00")).toBe(
    23 * 3_600_000,
  );
});

it.each([
  ["2027-01-09T10:00", "2026-12-11T00:00:00.000", 1],
  ["2027-01-09T10:00", "2026-12-10T23:59:59.999", 0],
  ["2027-01-09T10:00", "2027-01-09T23:59:59.999", 1],
  ["2027-01-09T10:00", "2027-01-10T00:00:00.000", 0],
  // Daylight saving time starts on 14 March and ends on 7 November.
  ["2027-03-20T00:30", "2027-02-19T00:00:00.000", 1],
  ["2027-03-20T00:30", "2027-02-18T23:59:59.999", 0],
  ["2027-11-10T23:30", "2027-10-12T00:00:00.000", 1],
  ["2027-11-10T23:30", "2027-10-11T23:59:59.999", 0],
])(
  "at %s gives an attempt started at %s a recent count of %i",
  (currentTime, startedAt, recentCount) => {
    insertAnswers(database, [BEFORE_HOUR_PAIR], { now: new Date(startedAt) });

    const { causeCounts } = readStatistics(database, new Date(currentTime));

    expect(causeCounts).toEqual([
      { cause: "beforeHour", recentCount, allTimeCount: 1 },
    ]);
  },
);

it.each(["abandoned", "inProgress"])(
  "counts causes but no accuracy for status %s",
  (status) => {
    insertAnswers(database, [CORRECT_PAIR, BEFORE_HOUR_PAIR], { status, now });

    const { causeCounts, overallScore, weekScores, levelScores } =
      readStatistics(database, now);

    expect(causeCounts).toMatchObject([
      { cause: "beforeHour", recentCount: 1 },
    ]);
    expect(
      [overallScore, ...weekScores, ...levelScores].filter(
        ({ total }) => total > 0,
      ),
    ).toEqual([]);
  },
);

it("breaks a tie in the recent count by all-time count, then by declaration order", () => {
  insertAnswers(database, [OTHER_PAIR], { now: subDays(now, 90) });
  insertAnswers(database, [BEFORE_HOUR_PAIR, OTHER_PAIR, HANDS_SWAPPED_PAIR], {
    now,
  });

  const { causeCounts } = readStatistics(database, now);

  expect(causeCounts.map(({ cause }) => cause)).toEqual([
    "other",
    "handsSwapped",
    "beforeHour",
  ]);
});

it("starts a week at local midnight on Monday", () => {
  insertAnswers(database, [OTHER_PAIR], { now: new Date("2027-01-03T23:59") });
  insertAnswers(database, [CORRECT_PAIR], {
    now: new Date("2027-01-04T00:00"),
  });

  expect(readStatistics(database, now).weekScores.slice(-2)).toMatchObject([
    { correct: 0, total: 1 },
    { correct: 1, total: 1 },
  ]);
});

it("scores a level over its own last 20 answers", () => {
  insertAnswers(
    database,
    [...repeatPair(OTHER_PAIR, 7), ...repeatPair(CORRECT_PAIR, 3)],
    { now: subDays(now, 1) },
  );
  insertAnswers(database, repeatPair(CORRECT_PAIR, 15), { now });
  insertAnswers(database, repeatPair(OTHER_PAIR, 10), { unit: "half", now });

  expect(readStatistics(database, now).levelScores).toContainEqual({
    kind: "reading",
    unit: "five",
    correct: 18,
    total: 20,
  });
});
