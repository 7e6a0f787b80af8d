import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  formatRelativeDay,
  formatTimeOfDay,
} from "../../../src/core/i18n/dateFormats";

it.each([
  ["en", "2027-01-09T00:00", "Today"],
  ["en", "2027-01-08T23:59", "Yesterday"],
  ["en", "2027-01-06T12:00", "6 Jan"],
  ["en", "2026-12-30T12:00", "30 Dec 2026"],
  ["ko", "2027-01-06T12:00", "1월 6일"],
  ["ko", "2026-12-30T12:00", "2026년 12월 30일"],
])("formats in %s the day of %s as %s", (language, date, expected) => {
  expect(
    formatRelativeDay(
      createI18n(language).t,
      new Date(date),
      new Date("2027-01-09T00:30"),
    ),
  ).toBe(expected);
});

it.each([
  ["en", 0, false, "12:05 AM"],
  ["en", 12, false, "12:05 PM"],
  ["ko", 17, false, "오후 5:05"],
  ["ko", 17, true, "17:05"],
])(
  "formats in %s hour %i with uses24HourClock %s as %s",
  (language, hours, uses24HourClock, expected) => {
    expect(
      formatTimeOfDay(
        createI18n(language).t,
        { hours, minutes: 5 },
        uses24HourClock,
      ),
    ).toBe(expected);
  },
);
