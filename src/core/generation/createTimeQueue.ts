import type { RandomGenerator } from "pure-rand/types/RandomGenerator";

import type { ClockTime } from "../../models/ClockTime";
import { MINUTES_PER_UNIT, type TimeUnit } from "../../models/Level";
import type { SetOptions } from "../../models/ProblemSet";
import {
  addMinutes,
  HOURS_PER_DIAL,
  MINUTES_PER_HOUR,
} from "../time/clockArithmetic";
import { shuffleItems } from "./shuffleItems";

export function listClockTimes(unit: TimeUnit): ClockTime[] {
  const step = MINUTES_PER_UNIT[unit];
  return Array.from(
    { length: (HOURS_PER_DIAL * MINUTES_PER_HOUR) / step },
    (_, index) => addMinutes({ hour: 1, minute: 0 }, index * step),
  );
}

function moveFullHoursToEnd(times: ClockTime[]): ClockTime[] {
  return [
    ...times.filter((time) => time.minute !== 0),
    ...times.filter((time) => time.minute === 0),
  ];
}

/**
 * Returns consecutive permutations of every time at `options.unit`. A consumer
 * that takes the first eligible entry repeats a time only after it has used
 * every other eligible time.
 */
export function createTimeQueue(
  options: SetOptions,
  random: RandomGenerator,
): ClockTime[] {
  const times = listClockTimes(options.unit);
  // Every slot accepts at least one time per hour from each permutation.
  const permutationCount = Math.ceil(options.count / HOURS_PER_DIAL);
  const permutations = Array.from({ length: permutationCount }, () =>
    shuffleItems(times, random),
  );

  // At the half-hour unit only a full hour can start a problem without a
  // carry, so problems with a carry must take full hours last.
  return options.targetCause === "elapsedRollover"
    ? permutations.flatMap(moveFullHoursToEnd)
    : permutations.flat();
}
