import type { TFunction } from "i18next";

import type { AttemptListEntry } from "../../../atoms/attemptQueries";
import type { BadgeProps } from "../../../components/Badge";
import {
  MASTERY_ANSWER_COUNT,
  MASTERY_CORRECT_COUNT,
} from "../../../core/statistics/accuracy";
import type { Score } from "../../../models/Score";
import type { SetSummary } from "../../../models/SetSummary";

const HIGH_SCORE_RATIO = MASTERY_CORRECT_COUNT / MASTERY_ANSWER_COUNT;

function createScoreBadge({ correct, total }: Score): BadgeProps {
  return {
    label: `${correct}/${total}`,
    tone: correct / total >= HIGH_SCORE_RATIO ? "success" : "neutral",
  };
}

export function createSetBadge(
  t: TFunction,
  summary: SetSummary,
  hasPendingAttempt: boolean,
): BadgeProps {
  if (hasPendingAttempt) {
    return { label: t("storage.unsaved"), tone: "error" };
  }
  if (summary.latestScore) {
    return createScoreBadge(summary.latestScore);
  }
  if (summary.isInProgress) {
    return { label: t("attemptStatus.inProgress") };
  }
  if (summary.hasAttempts) {
    return { label: t("attemptStatus.abandoned") };
  }
  return { label: t("home.new"), tone: "highlight" };
}

export function createAttemptBadge(
  t: TFunction,
  attempt: AttemptListEntry,
): BadgeProps {
  if (attempt.isPending) {
    return { label: t("storage.unsaved"), tone: "error" };
  }
  return attempt.status === "finished"
    ? createScoreBadge(attempt)
    : { label: t(`attemptStatus.${attempt.status}`) };
}
