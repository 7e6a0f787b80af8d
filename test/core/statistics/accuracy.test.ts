import { getAccuracyPercent } from "../../../src/core/statistics/accuracy";

it.each([
  [0, 0, null],
  [0, 3, 0],
  [2, 3, 67],
  [999, 1000, 99],
  [3, 3, 100],
])("converts %i of %i to the percentage %s", (correct, total, expected) => {
  expect(getAccuracyPercent({ correct, total })).toBe(expected);
});
