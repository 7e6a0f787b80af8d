import fc from "fast-check";

import { parseProblem, parseTime } from "../../../dev/sampleData/sampleRecords";
import { gradeAnswer } from "../../../src/core/grading/gradeAnswer";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { formatExplanation } from "../../../src/core/i18n/formatExplanation";
import { stripTags } from "../../../src/core/i18n/textMarkup";
import { wrongAnswerArbitrary } from "../../support/arbitraries";

const TRANSLATORS = { en: createI18n("en").t, ko: createI18n("ko").t };

function explainAnswer(problem, answer, language = "en") {
  const { cause } = gradeAnswer(problem, answer, "one");
  const { title, summary, steps, question } = formatExplanation(
    TRANSLATORS[language],
    problem,
    answer,
    cause,
  );
  return stripTags([title, summary, ...steps, question].join(" "));
}

it.each([
  [
    "12:55",
    "1:55",
    "so close to the 1 that it was read as 1. It only gets there when the long hand reaches 12, so the hour is still 12.",
  ],
  ["11:55", "12:55", "so close to the 12 that it was read as 12."],
  [
    "12:00",
    "1:00",
    "The short hand points straight at the 12, so the hour is 12.",
  ],
  ["3:00", "4:00", "one too late. The short hand has not reached the 4 yet"],
  [
    "12:30",
    "1:30",
    "The short hand is between the 12 and the 1, so the hour is 12.",
  ],
  [
    "1:30",
    "12:30",
    "one too early. The short hand has already reached the 1, so the hour is no longer 12.",
  ],
  ["12:30", "6:00", "The hour, 6, was read from the long hand"],
  ["3:00", "3:01", "counted as 1 minute instead of 0 minutes."],
  [
    "3:00",
    "3:12",
    "points at the 12, and that number was given as the minutes. For the long hand it stands for 0 minutes.",
  ],
  [
    "3:01",
    "3:02",
    "The long hand is 1 small mark past the 12, so the minutes are 0 + 1 = 1.",
  ],
  [
    "7:23",
    "7:24",
    "The long hand is 3 small marks past the 4, so the minutes are 20 + 3 = 23.",
  ],
  [
    "4:10",
    "4:50",
    "gives 50 minutes. Counting the way the hands move gives 10 minutes.",
  ],
  [
    "3:30",
    "9:05",
    "The long hand is on the 6. Counting by fives gives 30 minutes. Together that is 3:30.",
  ],
  [
    "12:30+30",
    "12:00",
    "gets round to the 12 once, so the hour goes from 12 to 1.",
  ],
  [
    "10:40+145",
    "12:05",
    "gets round to the 12 a total of 3 times, so the hour goes from 10 to 1.",
  ],
  ["2:00+55", "3:55", "After 55 minutes the short hand has not reached the 3."],
  ["2:00+55", "3:55", "does not get round to the 12, so the hour stays 2."],
  [
    "1:10+20",
    "12:30",
    "the hour went back to 12. The short hand had already reached the 1 at the start.",
  ],
  ["2:40+139", "2:59", "the hour did not go far enough."],
  ["2:40+90", "3:59", "The count stopped at 3:59"],
  ["2:40+80", "1:20", "1:20 is 1 hour 20 minutes before 2:40."],
  [
    "3:45+30",
    "3:20",
    "3:20 is how 4:15 reads when the short hand and the long hand are mixed up.",
  ],
])("explains %s answered as %s with %j", (problem, answer, expected) => {
  expect(explainAnswer(parseProblem(problem), parseTime(answer))).toContain(
    expected,
  );
});

it("writes Korean times with 시 and 분, omitting 0분", () => {
  const text = explainAnswer(parseProblem("2:40+20"), parseTime("2:00"), "ko");

  expect(text).toMatch(/처음 시각은 2시 40분입니다.*끝나는 시각은 3시입니다/);
});

it.each(["en", "ko"])(
  "resolves every key and placeholder in %s",
  (language) => {
    fc.assert(
      fc.property(wrongAnswerArbitrary, ({ problem, answer }) => {
        expect(explainAnswer(problem, answer, language)).not.toMatch(
          /[{}]|[a-z]\.[a-z]|NaN|undefined/,
        );
      }),
      { numRuns: 500, seed: 1 },
    );
  },
);
