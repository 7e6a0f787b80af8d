import { MINUTES_PER_UNIT } from "../../models/Level";
import type { SetOptions } from "../../models/ProblemSet";
import { MINUTES_PER_HOUR } from "../time/clockArithmetic";

const TARGET_PERCENT = 70;
const MIN_ELAPSED_MINUTES = 5;
const MAX_ELAPSED_MINUTES = 180;
const LONG_DURATION_RATIO = 0.25;

/** The constraints on one problem of a set. */
export interface ProblemSlot {
  /** Ignored in an untargeted set. */
  mustMatchTarget: boolean;
  /** The allowed values of `elapsedMinutes`. */
  durations: (number | null)[];
}

function listDurations(
  { kind, unit }: SetOptions,
  isLong: boolean,
): ProblemSlot["durations"] {
  if (kind === "reading") {
    return [null];
  }
  const step = MINUTES_PER_UNIT[unit];
  const durations = Array.from(
    { length: MAX_ELAPSED_MINUTES / step },
    (_, index) => (index + 1) * step,
  ).filter((duration) => duration >= MIN_ELAPSED_MINUTES);

  // The coarse units have too few durations to be split by length.
  if (unit === "hour" || unit === "half") {
    return durations;
  }
  return durations.filter((duration) =>
    isLong ? duration > MINUTES_PER_HOUR : duration <= MINUTES_PER_HOUR,
  );
}

/**
 * Returns `options.count` unshuffled slots. A long duration always carries, so
 * the long slots are a subset of the slots that must match the target.
 */
export function createProblemSlots(options: SetOptions): ProblemSlot[] {
  const targetCount = Math.ceil((options.count * TARGET_PERCENT) / 100);
  const longCount = Math.round(options.count * LONG_DURATION_RATIO);
  const longDurations = listDurations(options, true);
  const shortDurations = listDurations(options, false);

  return Array.from({ length: options.count }, (_, index) => ({
    mustMatchTarget: index < targetCount,
    durations: index < longCount ? longDurations : shortDurations,
  }));
}
