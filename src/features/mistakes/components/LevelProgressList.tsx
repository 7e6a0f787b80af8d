import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../../components/AppIcon";
import { ListRow } from "../../../components/rows/ListRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { Section } from "../../../components/Section";
import { formatAccuracy, formatLevel } from "../../../core/i18n/textFormats";
import {
  isMastered,
  MASTERY_ANSWER_COUNT,
  MASTERY_CORRECT_COUNT,
} from "../../../core/statistics/accuracy";
import type { LevelScore } from "../../../core/storage/statisticsRepository";
import { getLevelId, type Level } from "../../../models/Level";
import type { Score } from "../../../models/Score";
import type { ColorRole } from "../../../theme/palettes";

type LevelStatus = "notStarted" | "started" | "mastered";

const STATUS_ICONS: Record<
  LevelStatus,
  { icon: IconName; iconColor: ColorRole }
> = {
  notStarted: { icon: "circle-outline", iconColor: "outline" },
  started: { icon: "circle-slice-4", iconColor: "primary" },
  mastered: { icon: "check-circle", iconColor: "success" },
};

interface LevelProgressListProps {
  levelScores: LevelScore[];
  onSelect(level: Level): void;
}

function getLevelStatus(score: Score): LevelStatus {
  if (score.total === 0) {
    return "notStarted";
  }
  return isMastered(score) ? "mastered" : "started";
}

export function LevelProgressList({
  levelScores,
  onSelect,
}: LevelProgressListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section
      title={t("mistakes.levelsHeading", {
        correct: MASTERY_CORRECT_COUNT,
        total: MASTERY_ANSWER_COUNT,
      })}
    >
      <RowGroup>
        {levelScores.map(({ kind, unit, ...score }) => {
          const level = { kind, unit };
          const status = getLevelStatus(score);
          return (
            <ListRow
              key={getLevelId(level)}
              {...STATUS_ICONS[status]}
              title={formatLevel(t, level)}
              description={t(`mistakes.levelStatus.${status}`, score)}
              badge={
                status === "notStarted"
                  ? undefined
                  : {
                      label: formatAccuracy(score),
                      tone: status === "mastered" ? "success" : "neutral",
                    }
              }
              onPress={() => onSelect(level)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
