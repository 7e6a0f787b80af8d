import { mersenne } from "pure-rand/generator/mersenne";

import type { ClockTime } from "../../models/ClockTime";
import { getShownTime, type ProblemContent } from "../../models/Problem";
import { assertProblemCount, type SetOptions } from "../../models/ProblemSet";
import { isSameTime } from "../time/clockArithmetic";
import { createProblemContent } from "./createProblemContent";
import { createProblemSlots, type ProblemSlot } from "./createProblemSlots";
import { createTimeQueue } from "./createTimeQueue";
import { shuffleItems } from "./shuffleItems";
import { findTargetRule, type TargetRule } from "./targetRules";

/** Lists the problems at `time` that may fill `slot` after `earlierProblems`. */
function listCandidates(
  time: ClockTime,
  slot: ProblemSlot,
  rule: TargetRule | null,
  earlierProblems: ProblemContent[],
): ProblemContent[] {
  const previousProblem = earlierProblems.at(-1);
  if (previousProblem && isSameTime(getShownTime(previousProblem), time)) {
    return [];
  }
  const usedDurations = earlierProblems
    .filter((problem) => isSameTime(getShownTime(problem), time))
    .map((problem) => problem.elapsedMinutes);

  return slot.durations
    .filter(
      (duration) => duration === null || !usedDurations.includes(duration),
    )
    .map((duration) => createProblemContent(time, duration))
    .filter(
      (problem) =>
        !rule || rule.matchesProblem(problem) === slot.mustMatchTarget,
    );
}

/**
 * Generates a set's problems; equal arguments give equal results.
 *
 * @param options The result of `resolveSetOptions`.
 * @throws RangeError if `options.count` is not an integer from 1 to 30.
 */
export function generateProblems(
  options: SetOptions,
  seed: number,
): ProblemContent[] {
  assertProblemCount(options.count);
  const random = mersenne(seed);
  const rule = findTargetRule(options.targetCause);
  const timeQueue = createTimeQueue(options, random);
  const problems: ProblemContent[] = [];

  function dequeueProblem(slot: ProblemSlot): ProblemContent {
    for (const [index, time] of timeQueue.entries()) {
      const candidates = listCandidates(time, slot, rule, problems);
      const [problem] = shuffleItems(candidates, random);
      if (problem) {
        timeQueue.splice(index, 1);
        return problem;
      }
    }
    throw new RangeError(
      `options must come from resolveSetOptions, received ${JSON.stringify(options)}`,
    );
  }

  for (const slot of shuffleItems(createProblemSlots(options), random)) {
    problems.push(dequeueProblem(slot));
  }
  return problems;
}
