import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { abandonInterruptedAttemptAtom } from "../../../atoms/recordAtoms";
import { AnswerCard } from "../../../components/AnswerCard";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { planFollowUp } from "../../../core/statistics/planFollowUp";
import { useExclusiveAction } from "../../../hooks/useExclusiveAction";
import {
  useRequiredAttempt,
  useRequiredSet,
} from "../../../hooks/useRequiredRecords";
import { findResponse } from "../../../models/Attempt";
import { getGivenTime } from "../../../models/Response";
import type { ScreenProps } from "../../../navigation/types";
import { layoutStyles } from "../../../theme/layoutStyles";
import { ResultsSummary } from "../components/ResultsSummary";

const FOLLOW_UP_ICONS = {
  practiseMistakes: "target",
  nextLevel: "stairs-up",
  sameLevel: "plus",
} as const;

export function ResultsScreen({
  navigation,
  route,
}: ScreenProps<"Results">): ReactElement | null {
  const { setId, attemptId } = route.params;
  const { t } = useTranslation();
  const problemSet = useRequiredSet(setId);
  const attempt = useRequiredAttempt(attemptId);
  const abandonInterruptedAttempt = useSetAtom(abandonInterruptedAttemptAtom);

  const retrySet = useExclusiveAction(() => {
    abandonInterruptedAttempt(setId);
    navigation.replace("Solving", { setId });
  });
  const openHome = useExclusiveAction(() => navigation.popToTop());

  function openExplanation(problemId: string): void {
    navigation.navigate("Explanation", { setId, attemptId, problemId });
  }

  if (!problemSet || !attempt) {
    return null;
  }
  const followUp = planFollowUp(problemSet, attempt);

  return (
    <AdultScreen
      title={t("results.title")}
      actions={[
        {
          label: t(`results.${followUp.type}`),
          icon: FOLLOW_UP_ICONS[followUp.type],
          onPress: () => navigation.navigate("NewSet", followUp.options),
        },
        { label: t("results.retry"), onPress: retrySet },
        { label: t("results.home"), onPress: openHome },
      ]}
    >
      <FlatList
        tabIndex={0}
        data={problemSet.problems}
        contentContainerStyle={layoutStyles.scrollContent}
        ListHeaderComponent={
          <ResultsSummary problemSet={problemSet} attempt={attempt} />
        }
        renderItem={({ item: problem }) => {
          const response = findResponse(attempt, problem.id);
          return (
            <AnswerCard
              problem={problem}
              answer={response && getGivenTime(response)}
              cause={response?.cause}
              source={attempt.source}
              onPress={
                response?.cause ? () => openExplanation(problem.id) : undefined
              }
            />
          );
        }}
      />
    </AdultScreen>
  );
}
