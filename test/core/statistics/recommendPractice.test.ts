import { recommendPractice } from "../../../src/core/statistics/recommendPractice";

const PRACTICE = {
  causes: [],
  level: { kind: "elapsed", unit: "half" },
  levelScore: { correct: 18, total: 20 },
};

it("targets a cause with three mistakes", () => {
  const causes = [
    "beforeHour",
    null,
    "beforeHour",
    "handsSwapped",
    "beforeHour",
  ];

  expect(recommendPractice({ ...PRACTICE, causes })).toMatchObject({
    type: "target",
    cause: "beforeHour",
    mistakeCount: 3,
  });
});

it.each([
  ["beforeHour", 2],
  ["other", 10],
])("does not target %s with %i mistakes", (cause, mistakeCount) => {
  expect(
    recommendPractice({ ...PRACTICE, causes: Array(mistakeCount).fill(cause) })
      .type,
  ).not.toBe("target");
});

it("advances to the next level at 18 of 20", () => {
  expect(recommendPractice(PRACTICE).level).toEqual({
    kind: "reading",
    unit: "five",
  });
});

it.each([
  [17, 20],
  [19, 19],
])("stays at the level at %i of %i", (correct, total) => {
  expect(
    recommendPractice({ ...PRACTICE, levelScore: { correct, total } }).level,
  ).toEqual(PRACTICE.level);
});

it("stays at the last level after it is mastered", () => {
  const level = { kind: "elapsed", unit: "one" };

  expect(recommendPractice({ ...PRACTICE, level }).level).toEqual(level);
});
