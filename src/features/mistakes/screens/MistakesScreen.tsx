import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import { Section } from "../../../components/Section";
import { UnsavedNotice } from "../../../components/UnsavedNotice";
import { readStatistics } from "../../../core/storage/statisticsRepository";
import { useStorage } from "../../../hooks/useStorage";
import type { ScreenProps } from "../../../navigation/types";
import { AccuracyCard } from "../components/AccuracyCard";
import { CauseCard } from "../components/CauseCard";
import { LevelProgressList } from "../components/LevelProgressList";

export function MistakesScreen({
  navigation,
}: ScreenProps<"Mistakes">): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const { overallScore, weekScores, causeCounts, levelScores } = useMemo(
    () => readStatistics(storage.database, new Date()),
    [storage],
  );
  const hasFinishedAttempt = overallScore.total > 0;
  const [topCause] = causeCounts;

  return (
    <AdultScreen title={t("mistakes.title")}>
      <ScreenScrollView>
        <UnsavedNotice />
        {hasFinishedAttempt && (
          <AccuracyCard overallScore={overallScore} weekScores={weekScores} />
        )}
        {topCause ? (
          <Section title={t("mistakes.causesHeading")}>
            {causeCounts.map((counts) => (
              <CauseCard
                key={counts.cause}
                counts={counts}
                maxRecentCount={topCause.recentCount}
                onSelect={(targetCause) =>
                  navigation.navigate("NewSet", { targetCause })
                }
              />
            ))}
          </Section>
        ) : (
          <EmptyState
            title={t("mistakes.emptyTitle")}
            message={t("mistakes.emptyBody")}
          />
        )}
        {hasFinishedAttempt && (
          <LevelProgressList
            levelScores={levelScores}
            onSelect={(level) => navigation.navigate("NewSet", level)}
          />
        )}
      </ScreenScrollView>
    </AdultScreen>
  );
}
