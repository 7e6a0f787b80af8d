export const PROBLEM_KINDS = ["reading", "elapsed"] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

/** Ordered from coarsest to finest. */
export const TIME_UNITS = ["hour", "half", "five", "one"] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];

export const MINUTES_PER_UNIT: Record<TimeUnit, number> = {
  hour: 60,
  half: 30,
  five: 5,
  one: 1,
};

export interface Level {
  kind: ProblemKind;
  unit: TimeUnit;
}

export type LevelId = `${ProblemKind}:${TimeUnit}`;

/** Curriculum order: by unit, with reading before elapsed at each unit. */
export const LEVELS: readonly Level[] = TIME_UNITS.flatMap((unit) =>
  PROBLEM_KINDS.map((kind) => ({ kind, unit })),
);

export function getLevelId({ kind, unit }: Level): LevelId {
  return `${kind}:${unit}`;
}

export function parseLevelId(levelId: LevelId): Level {
  const [kind, unit] = levelId.split(":") as [ProblemKind, TimeUnit];
  return { kind, unit };
}

/** Returns null for the last level. */
export function getNextLevel(level: Level): Level | null {
  const index = LEVELS.map(getLevelId).indexOf(getLevelId(level));
  return LEVELS[index + 1] ?? null;
}
