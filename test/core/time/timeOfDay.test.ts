import {
  getNextOccurrence,
  parseTimeOfDay,
} from "../../../src/core/time/timeOfDay";

it.each([
  ["later today", "2027-01-09T16:59", "2027-01-09T17:00"],
  ["now", "2027-01-09T17:00", "2027-01-10T17:00"],
  ["earlier today", "2027-01-09T18:00", "2027-01-10T17:00"],
  [
    "past on the day before a daylight saving change",
    "2027-03-13T18:00",
    "2027-03-14T17:00",
  ],
])(
  "finds the next occurrence of a time that is %s",
  (_description, after, expected) => {
    expect(getNextOccurrence("17:00", new Date(after))).toEqual(
      new Date(expected),
    );
  },
);

it.each(["24:00", "7:00", "12:60", ""])("rejects the time %j", (timeHHmm) => {
  expect(() => parseTimeOfDay(timeHHmm)).toThrow(
    `timeHHmm must be "HH:mm", received "${timeHHmm}"`,
  );
});
