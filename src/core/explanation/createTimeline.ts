import type { ClockTime } from "../../models/ClockTime";
import {
  addMinutes,
  MINUTES_PER_HOUR,
  splitDuration,
  wrapMinute,
} from "../time/clockArithmetic";

interface TimelineSegment {
  durationMinutes: number;
  endTime: ClockTime;
}

/**
 * Splits `elapsedMinutes` into at most three segments: up to the next full
 * hour, whole hours, and the remainder.
 */
export function createTimeline(
  startTime: ClockTime,
  elapsedMinutes: number,
): TimelineSegment[] {
  const leadingMinutes = Math.min(
    wrapMinute(-startTime.minute),
    elapsedMinutes,
  );
  const { hours, minutes } = splitDuration(elapsedMinutes - leadingMinutes);
  const segments: TimelineSegment[] = [];
  let endTime = startTime;

  for (const durationMinutes of [
    leadingMinutes,
    hours * MINUTES_PER_HOUR,
    minutes,
  ]) {
    if (durationMinutes > 0) {
      endTime = addMinutes(endTime, durationMinutes);
      segments.push({ durationMinutes, endTime });
    }
  }
  return segments;
}
