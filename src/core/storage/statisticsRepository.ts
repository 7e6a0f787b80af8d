import {
  getLevelId,
  type Level,
  type LevelId,
  LEVELS,
  parseLevelId,
} from "../../models/Level";
import type { Response } from "../../models/Response";
import type { Score } from "../../models/Score";
import type { SqlDatabase } from "../platform/types";
import { MASTERY_ANSWER_COUNT } from "../statistics/accuracy";
import { type CauseCounts, rankCauses } from "../statistics/causeRanking";
import {
  type DateRange,
  getRecentDays,
  listRecentWeeks,
} from "../statistics/dateRanges";
import {
  type RecentPractice,
  RECOMMENDATION_ANSWER_COUNT,
} from "../statistics/recommendPractice";
import { selectOneRow } from "./selectOneRow";

const CHART_WEEK_COUNT = 6;

export interface WeekScore extends Score {
  weekStart: Date;
}

export type LevelScore = Level & Score;

interface Statistics {
  overallScore: Score;
  /** Oldest first. A week without a finished attempt has `total` 0. */
  weekScores: WeekScore[];
  /** Ranked; causes that never occurred are omitted. */
  causeCounts: CauseCounts[];
  /** In curriculum order. */
  levelScores: LevelScore[];
}

const SELECT_FINISHED_SCORE = `
  SELECT COALESCE(SUM(correct), 0) AS correct, COALESCE(SUM(total), 0) AS total
  FROM attempts WHERE status = 'finished'`;

function readWeekScore(database: SqlDatabase, week: DateRange): WeekScore {
  const score = selectOneRow<Score>(
    database,
    `${SELECT_FINISHED_SCORE} AND started_at >= ? AND started_at < ?`,
    [week.start.toISOString(), week.end.toISOString()],
  );
  return { ...score, weekStart: week.start };
}

function countCauses(
  database: SqlDatabase,
  recentDays: DateRange,
): CauseCounts[] {
  return database.executeSql<CauseCounts>(
    `SELECT cause, COUNT(*) AS allTimeCount,
       SUM(attempt_started_at >= ? AND attempt_started_at < ?) AS recentCount
     FROM responses WHERE cause IS NOT NULL GROUP BY cause`,
    [recentDays.start.toISOString(), recentDays.end.toISOString()],
  );
}

function readLevelScore(database: SqlDatabase, level: Level): Score {
  // Every attempt has a response, so the last N attempts hold the last N answers.
  return selectOneRow<Score>(
    database,
    `WITH latest_attempts AS (
       SELECT id, finished_at FROM attempts
       WHERE level_id = ?1 AND status = 'finished'
       ORDER BY finished_at DESC, sequence DESC LIMIT ?2
     ), latest_answers AS (
       SELECT is_correct
       FROM latest_attempts JOIN responses ON attempt_id = latest_attempts.id
       ORDER BY finished_at DESC, sequence DESC LIMIT ?2
     )
     SELECT COALESCE(SUM(is_correct), 0) AS correct, COUNT(*) AS total
     FROM latest_answers`,
    [getLevelId(level), MASTERY_ANSWER_COUNT],
  );
}

export function readStatistics(database: SqlDatabase, now: Date): Statistics {
  return {
    overallScore: selectOneRow<Score>(database, SELECT_FINISHED_SCORE),
    weekScores: listRecentWeeks(now, CHART_WEEK_COUNT).map((week) =>
      readWeekScore(database, week),
    ),
    causeCounts: rankCauses(countCauses(database, getRecentDays(now))),
    levelScores: LEVELS.map((level) => ({
      ...level,
      ...readLevelScore(database, level),
    })),
  };
}

/** Returns null until an attempt is finished. */
export function findRecentPractice(
  database: SqlDatabase,
): RecentPractice | null {
  const [latestAttempt] = database.executeSql<{ levelId: LevelId }>(
    `SELECT level_id AS levelId FROM attempts WHERE status = 'finished'
     ORDER BY finished_at DESC, sequence DESC LIMIT 1`,
  );
  if (!latestAttempt) {
    return null;
  }
  const level = parseLevelId(latestAttempt.levelId);
  const responses = database.executeSql<Pick<Response, "cause">>(
    "SELECT cause FROM responses ORDER BY sequence DESC LIMIT ?",
    [RECOMMENDATION_ANSWER_COUNT],
  );
  return {
    causes: responses.map((response) => response.cause),
    level,
    levelScore: readLevelScore(database, level),
  };
}
