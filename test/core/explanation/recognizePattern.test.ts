import { parseProblem, parseTime } from "../../../dev/sampleData/sampleRecords";
import { recognizePattern } from "../../../src/core/explanation/recognizePattern";
import { createProblemContent } from "../../../src/core/generation/createProblemContent";
import { listClockTimes } from "../../../src/core/generation/createTimeQueue";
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

/** What each pattern's wording states about the answer. `hourError` is 0–11, clockwise. */
const PATTERN_CLAIMS = {
  beforeHour: ({ hourError, minuteError, problem }) =>
    hourError === 1 && minuteError === 0 && problem.shownMinute > 50,
  hourTooLate: ({ hourError, minuteError }) =>
    hourError === 1 && minuteError === 0,
  hourTooEarly: ({ hourError, minuteError }) =>
    hourError === 11 && minuteError === 0,
  miscount: ({ hourError }) => hourError === 0,
  numeralAsMinutes: ({ answer, problem }) =>
    (answer.minute % 12) * 5 === problem.shownMinute,
  anticlockwise: ({ answer, problem }) =>
    answer.minute + problem.shownMinute === 60,
  elapsedHourTooLate: ({ hourError, minuteError }) =>
    hourError === 1 && minuteError === 0,
  elapsedHourTooEarly: ({ hourError, minuteError, problem }) =>
    hourError === 11 &&
    minuteError === 0 &&
    problem.shownHour === problem.answerHour,
  elapsedMiscount: ({ hourError }) => hourError === 0,
  hourNotCarried: ({ hourError, minuteError }) =>
    hourError >= 9 && minuteError === 0,
  minutesNotReduced: ({ hourError }) => hourError >= 9,
};

it.each([null, 5, 30, 60, 139, 180])(
  "selects only wording that is true of the answer, for elapsedMinutes %s",
  (elapsedMinutes) => {
    const answers = listClockTimes("one");
    const problems = answers
      .filter(({ hour }) => hour >= 11)
      .map((time) => createProblemContent(time, elapsedMinutes));

    function isClaimFalse(problem, answer) {
      const { cause } = gradeAnswer(problem, answer, "one");
      const checkClaim =
        cause && PATTERN_CLAIMS[recognizePattern(problem, answer, cause)];
      const hourError = (answer.hour - problem.answerHour + 12) % 12;
      const minuteError = answer.minute - problem.answerMinute;
      return (
        checkClaim?.({ problem, answer, hourError, minuteError }) === false
      );
    }

    expect(
      problems.filter((problem) =>
        answers.some((answer) => isClaimFalse(problem, answer)),
      ),
    ).toEqual([]);
  },
);
