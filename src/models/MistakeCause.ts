export const TARGET_CAUSES = [
  "handsSwapped",
  "hourOffByOne",
  "beforeHour",
  "fivesMiscount",
  "elapsedRollover",
] as const;

/** A cause for which a set can be generated. */
export type TargetCause = (typeof TARGET_CAUSES)[number];

export const MISTAKE_CAUSES = [...TARGET_CAUSES, "other"] as const;
export type MistakeCause = (typeof MISTAKE_CAUSES)[number];

export function isTargetCause(
  cause: MistakeCause | null,
): cause is TargetCause {
  return cause !== null && cause !== "other";
}
