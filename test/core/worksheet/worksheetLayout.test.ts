import fc from "fast-check";

import { layOutAnswerKey } from "../../../src/core/worksheet/layOutAnswerKey";
import { layOutProblemGrid } from "../../../src/core/worksheet/layOutProblemGrid";
import {
  FOLD_LINE_BOX,
  HEADER_BOX,
} from "../../../src/core/worksheet/pageGeometry";
import { problemArbitrary } from "../../support/arbitraries";

const TOLERANCE = 1e-6;
const MILLIMETRES_PER_POINT = 25.4 / 72;

/** Calls `assertLayout` with a layout of arbitrary problems for every count and kind. */
function checkLayouts(assertLayout) {
  for (const kind of ["reading", "elapsed"]) {
    for (let count = 1; count <= 30; count++) {
      const problems = fc.sample(problemArbitrary, {
        numRuns: count,
        seed: count,
      });
      const cells = layOutProblemGrid(count, kind);
      const keyCells = layOutAnswerKey(problems);
      const boxes = [
        HEADER_BOX,
        FOLD_LINE_BOX,
        ...keyCells,
        ...cells.flatMap(({ clock, duration, answer }) => [
          clock,
          duration,
          answer,
        ]),
      ];
      assertLayout({ problems, cells, keyCells, boxes });
    }
  }
}

function hasOverlap(left, right) {
  const width =
    Math.min(left.x + left.width, right.x + right.width) -
    Math.max(left.x, right.x);
  const height =
    Math.min(left.y + left.height, right.y + right.height) -
    Math.max(left.y, right.y);
  return width > TOLERANCE && height > TOLERANCE;
}

it("keeps every box inside the 10 mm margins", () => {
  checkLayouts(({ boxes }) => {
    const margins = boxes.flatMap(({ x, y, width, height }) => [
      x,
      y,
      210 - x - width,
      297 - y - height,
    ]);
    expect(Math.min(...margins)).toBeGreaterThan(10 - TOLERANCE);
  });
});

it("has no overlapping boxes", () => {
  checkLayouts(({ boxes }) => {
    expect(
      boxes.filter((box) =>
        boxes.some((other) => other !== box && hasOverlap(box, other)),
      ),
    ).toEqual([]);
  });
});

it("keeps each question number outside its clock's circle", () => {
  checkLayouts(({ cells }) => {
    for (const { clock, number } of cells) {
      const radius = clock.width / 2;
      const distance = Math.hypot(
        clock.x + radius - number.x - number.width,
        clock.y + radius - number.y - number.height,
      );
      expect(distance).toBeGreaterThan(radius);
    }
  });
});

it("has one clock of at least 28 mm per problem", () => {
  checkLayouts(({ problems, cells }) => {
    expect(cells.filter(({ clock }) => clock.width >= 28)).toHaveLength(
      problems.length,
    );
  });
});

it.each([
  [1, 1],
  [2, 1],
  [6, 2],
  [12, 3],
  [30, 6],
])(
  "arranges %i reading problems in %i columns",
  (count, expectedColumnCount) => {
    const columnOffsets = layOutProblemGrid(count, "reading").map(
      ({ clock }) => clock.x,
    );

    expect(new Set(columnOffsets).size).toBe(expectedColumnCount);
  },
);

it("lists each problem's answer under its number in the key", () => {
  checkLayouts(({ problems, keyCells }) => {
    expect(keyCells).toMatchObject(
      problems.map(({ answerHour, answerMinute }, index) => ({
        questionNumber: index + 1,
        answer: `${answerHour}:${String(answerMinute).padStart(2, "0")}`,
      })),
    );
  });
});

it("sets the key on one line directly below the fold line", () => {
  checkLayouts(({ keyCells }) => {
    expect(new Set(keyCells.map(({ y }) => y))).toEqual(
      new Set([FOLD_LINE_BOX.y + FOLD_LINE_BOX.height]),
    );
  });
});

it("sets the key in at least 6 pt", () => {
  checkLayouts(({ keyCells }) => {
    expect(keyCells[0].fontSize).toBeGreaterThanOrEqual(
      6 * MILLIMETRES_PER_POINT,
    );
  });
});
