import { getCorrectTime, type ProblemContent } from "../../models/Problem";
import { formatClockTime } from "../time/formatClockTime";
import { ANSWER_KEY_BOX, type TextBox } from "./pageGeometry";

const MAX_CELL_WIDTH = 19;
const MAX_FONT_SIZE = 3.2;

/** The width of "12:55" in Nunito ExtraBold (2.66 em) plus padding. */
const CELL_WIDTH_IN_EM = 2.97;

export interface AnswerKeyCell extends TextBox {
  questionNumber: number;
  answer: string;
}

/** Returns one cell per problem, in a single centred row. */
export function layOutAnswerKey(
  problems: readonly ProblemContent[],
): AnswerKeyCell[] {
  const width = Math.min(
    ANSWER_KEY_BOX.width / problems.length,
    MAX_CELL_WIDTH,
  );
  const rowX =
    ANSWER_KEY_BOX.x + (ANSWER_KEY_BOX.width - width * problems.length) / 2;

  return problems.map((problem, index) => ({
    ...ANSWER_KEY_BOX,
    x: rowX + index * width,
    width,
    fontSize: Math.min(width / CELL_WIDTH_IN_EM, MAX_FONT_SIZE),
    questionNumber: index + 1,
    answer: formatClockTime(getCorrectTime(problem)),
  }));
}
