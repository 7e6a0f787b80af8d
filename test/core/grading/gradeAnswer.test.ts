import fc from "fast-check";

import { parseProblem, parseTime } from "../../../dev/sampleData/sampleRecords";
import { CAUSE_EXAMPLES } from "../../../src/core/explanation/examples";
import { gradeAnswer } from "../../../src/core/grading/gradeAnswer";
import { getCorrectTime } from "../../../src/models/Problem";
import {
  problemArbitrary,
  wrongAnswerArbitrary,
} from "../../support/arbitraries";

it.each([
  ["4:15", "3:20", "five", "handsSwapped"],
  ["12:30", "6:00", "half", "handsSwapped"],
  ["3:00", "12:15", "five", "other"],
  ["2:55", "3:55", "five", "beforeHour"],
  ["12:51", "1:51", "one", "beforeHour"],
  ["3:50", "4:50", "five", "hourOffByOne"],
  ["1:55", "12:55", "five", "hourOffByOne"],
  ["7:23", "7:24", "one", "fivesMiscount"],
  ["7:20", "7:15", "five", "fivesMiscount"],
  ["7:23", "7:25", "one", "other"],
  ["7:00", "7:55", "five", "other"],
  ["2:40+30", "2:10", "five", "elapsedRollover"],
  ["12:30+30", "12:00", "half", "elapsedRollover"],
  ["2:10+30", "1:40", "five", "hourOffByOne"],
  ["2:40+30", "4:10", "five", "hourOffByOne"],
  ["2:40+30", "2:55", "five", "elapsedRollover"],
  ["2:40+30", "2:59", "one", "elapsedRollover"],
  ["2:40+90", "2:55", "five", "elapsedRollover"],
  ["2:40+90", "3:55", "five", "elapsedRollover"],
  ["2:40+30", "2:55", "one", "other"],
  ["2:10+20", "2:55", "five", "other"],
])(
  "grades %s answered as %s at unit %s as %s",
  (problem, answer, unit, cause) => {
    expect(gradeAnswer(parseProblem(problem), parseTime(answer), unit)).toEqual(
      { isCorrect: false, cause },
    );
  },
);

it.each(Object.entries(CAUSE_EXAMPLES))(
  "grades the displayed example of %s as that cause",
  (cause, { problem, answer }) => {
    expect(gradeAnswer(problem, answer, "one").cause).toBe(cause);
  },
);

it("accepts the correct answer to any problem", () => {
  fc.assert(
    fc.property(problemArbitrary, (problem) => {
      expect(gradeAnswer(problem, getCorrectTime(problem), "one")).toEqual({
        isCorrect: true,
        cause: null,
      });
    }),
    { seed: 1 },
  );
});

it("assigns a cause to any wrong answer", () => {
  fc.assert(
    fc.property(wrongAnswerArbitrary, ({ problem, answer }) => {
      expect(gradeAnswer(problem, answer, "one")).toEqual({
        isCorrect: false,
        cause: expect.any(String),
      });
    }),
    { seed: 1 },
  );
});

it("never assigns elapsedRollover to a problem without a carry", () => {
  fc.assert(
    fc.property(wrongAnswerArbitrary, ({ problem, answer }) => {
      fc.pre(problem.shownMinute + (problem.elapsedMinutes ?? 0) < 60);
      expect(gradeAnswer(problem, answer, "one").cause).not.toBe(
        "elapsedRollover",
      );
    }),
    { numRuns: 1000, seed: 1 },
  );
});
