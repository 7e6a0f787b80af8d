import type { ClockTime } from "../../models/ClockTime";

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function formatClockTime({ hour, minute }: ClockTime): string {
  return `${hour}:${formatTwoDigits(minute)}`;
}
