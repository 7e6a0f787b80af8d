import { parseProblem, parseTime } from "../../../dev/sampleData/sampleRecords";
import { recognizePattern } from "../../../src/core/explanation/recognizePattern";
import { gradeAnswer } from "../../../src/core/grading/gradeAnswer";

it.each([
  ["3:10", "3:02", "numeralAsMinutes"],
  ["3:00", "3:12", "numeralAsMinutes"],
  ["3:00", "12:15", "handsSwapped"],
  ["2:50", "10:15", "handsSwapped"],
  ["11:45", "9:00", "handsSwapped"],
  ["7:23", "5:37", "handsSwapped"],
  ["4:10", "4:50", "anticlockwise"],
  ["3:17", "3:15", "unrecognized"],
  ["3:00", "12:20", "unrecognized"],
  ["2:10+25", "2:10", "startTimeRepeated"],
  ["1:10+25", "12:45", "durationSubtracted"],
  ["2:10+25", "9:00", "elapsedUnrecognized"],
])(
  "recognizes %s answered as %s, whose cause is other, as %s",
  (problemText, answerText, expected) => {
    const problem = parseProblem(problemText);
    const answer = parseTime(answerText);
    const { cause } = gradeAnswer(problem, answer, "one");

    expect([cause, recognizePattern(problem, answer, cause)]).toEqual([
      "other",
      expected,
    ]);
  },
);
