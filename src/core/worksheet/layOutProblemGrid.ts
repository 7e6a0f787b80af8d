import type { ProblemKind } from "../../models/Level";
import { assertProblemCount } from "../../models/ProblemSet";
import { type Box, GRID_BOX, type TextBox } from "./pageGeometry";

const COLUMN_GAP = 2;
const ROW_GAP = 3;
const MIN_ANSWER_HEIGHT = 9.5;
const MAX_ANSWER_HEIGHT = 22;
const MAX_NUMBER_FONT_SIZE = 7;

export interface ProblemCell {
  clock: Box;
  /** Lies in the top-left corner of `clock`, outside the dial's circle. */
  number: TextBox;
  /** Has height 0 for a reading problem. */
  duration: TextBox;
  answer: TextBox;
}

interface Grid {
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  clockSize: number;
  durationHeight: number;
  answerHeight: number;
}

function measureGrid(
  count: number,
  kind: ProblemKind,
  columnCount: number,
): Grid {
  const cellWidth = GRID_BOX.width / columnCount;
  const cellHeight = GRID_BOX.height / Math.ceil(count / columnCount);
  const answerHeight = Math.min(
    Math.max(0.18 * cellHeight, MIN_ANSWER_HEIGHT),
    MAX_ANSWER_HEIGHT,
  );
  const durationHeight = kind === "elapsed" ? answerHeight / 2 : 0;
  const clockSize = Math.min(
    cellWidth - COLUMN_GAP,
    cellHeight - ROW_GAP - durationHeight - answerHeight,
  );
  return {
    columnCount,
    cellWidth,
    cellHeight,
    clockSize,
    durationHeight,
    answerHeight,
  };
}

function layOutCell(grid: Grid, index: number): ProblemCell {
  const { cellWidth, cellHeight, clockSize, durationHeight, answerHeight } =
    grid;
  const columnIndex = index % grid.columnCount;
  const rowIndex = Math.floor(index / grid.columnCount);
  const contentHeight = clockSize + durationHeight + answerHeight;
  const x = GRID_BOX.x + columnIndex * cellWidth + (cellWidth - clockSize) / 2;
  const y =
    GRID_BOX.y + rowIndex * cellHeight + (cellHeight - contentHeight) / 2;

  return {
    clock: { x, y, width: clockSize, height: clockSize },
    number: {
      x,
      y,
      width: 0.16 * clockSize,
      height: 0.125 * clockSize,
      fontSize: Math.min(0.09 * clockSize, MAX_NUMBER_FONT_SIZE),
    },
    duration: {
      x,
      y: y + clockSize,
      width: clockSize,
      height: durationHeight,
      fontSize: 0.66 * durationHeight,
    },
    answer: {
      x,
      y: y + clockSize + durationHeight,
      width: clockSize,
      height: answerHeight,
      fontSize: 0.45 * answerHeight,
    },
  };
}

/** Returns `count` cells in row-major order, in the grid with the largest clocks. */
export function layOutProblemGrid(
  count: number,
  kind: ProblemKind,
): ProblemCell[] {
  assertProblemCount(count);
  const bestGrid = Array.from({ length: count }, (_, index) =>
    measureGrid(count, kind, index + 1),
  ).reduce((best, grid) => (grid.clockSize > best.clockSize ? grid : best));

  return Array.from({ length: count }, (_, index) =>
    layOutCell(bestGrid, index),
  );
}
