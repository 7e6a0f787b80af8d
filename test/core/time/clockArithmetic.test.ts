import { parseTime } from "../../../dev/sampleData/sampleRecords";
import { addMinutes } from "../../../src/core/time/clockArithmetic";

it.each([
  ["2:40", 30, "3:10"],
  ["11:45", 45, "12:30"],
  ["11:30", 30, "12:00"],
  ["12:30", 30, "1:00"],
  ["10:59", 180, "1:59"],
  ["1:10", -20, "12:50"],
])(
  "adds to %s an offset of %i minutes, giving %s",
  (time, offsetMinutes, expected) => {
    expect(addMinutes(parseTime(time), offsetMinutes)).toEqual(
      parseTime(expected),
    );
  },
);
