import { parseTime } from "../../../dev/sampleData/sampleRecords";
import { createTimeline } from "../../../src/core/explanation/createTimeline";
import { formatClockTime } from "../../../src/core/time/formatClockTime";

it.each([
  ["2:10", 25, ["+25 2:35"]],
  ["2:40", 30, ["+20 3:00", "+10 3:10"]],
  ["12:30", 30, ["+30 1:00"]],
  ["3:00", 80, ["+60 4:00", "+20 4:20"]],
  ["10:40", 145, ["+20 11:00", "+120 1:00", "+5 1:05"]],
])("splits %s + %i minutes into %j", (startTime, elapsedMinutes, expected) => {
  const segments = createTimeline(parseTime(startTime), elapsedMinutes);

  expect(
    segments.map(
      ({ durationMinutes, endTime }) =>
        `+${durationMinutes} ${formatClockTime(endTime)}`,
    ),
  ).toEqual(expected);
});
