/** A time on a 12-hour dial: `hour` is 1–12 and `minute` is 0–59. */
export interface ClockTime {
  hour: number;
  minute: number;
}
