import fc from "fast-check";

import { createProblemContent } from "../../src/core/generation/createProblemContent";

const hourArbitrary = fc.integer({ min: 1, max: 12 });
const minuteArbitrary = fc.integer({ min: 0, max: 59 });

export const problemArbitrary = fc
  .tuple(
    fc.record({ hour: hourArbitrary, minute: minuteArbitrary }),
    fc.option(fc.integer({ min: 5, max: 180 }), { freq: 2 }),
  )
  .map(([time, elapsedMinutes]) => createProblemContent(time, elapsedMinutes));

/** Biased toward answers with one correct part, which most causes require. */
export const wrongAnswerArbitrary = problemArbitrary.chain((problem) =>
  fc
    .record({
      hour: fc.oneof(hourArbitrary, fc.constant(problem.answerHour)),
      minute: fc.oneof(minuteArbitrary, fc.constant(problem.answerMinute)),
    })
    .filter(
      ({ hour, minute }) =>
        hour !== problem.answerHour || minute !== problem.answerMinute,
    )
    .map((answer) => ({ problem, answer })),
);
