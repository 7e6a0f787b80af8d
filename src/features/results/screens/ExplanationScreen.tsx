import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { MarkupText } from "../../../components/MarkupText";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { ScreenScrollView } from "../../../components/screen/ScreenScrollView";
import { Section } from "../../../components/Section";
import { formatExplanation } from "../../../core/i18n/formatExplanation";
import {
  useRequiredAttempt,
  useRequiredSet,
} from "../../../hooks/useRequiredRecords";
import { findResponse } from "../../../models/Attempt";
import { isTargetCause } from "../../../models/MistakeCause";
import { getShownTime } from "../../../models/Problem";
import { getGivenTime } from "../../../models/Response";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../theme/spacing";
import { ClockComparison } from "../components/ClockComparison";
import { ElapsedTimeline } from "../components/ElapsedTimeline";
import { MascotCard } from "../components/MascotCard";
import { StepList } from "../components/StepList";

export function ExplanationScreen({
  navigation,
  route,
}: ScreenProps<"Explanation">): ReactElement | null {
  const { setId, attemptId, problemId } = route.params;
  const { t } = useTranslation();
  const problemSet = useRequiredSet(setId);
  const attempt = useRequiredAttempt(attemptId);
  const problem = problemSet?.problems.find(({ id }) => id === problemId);
  const response = attempt && findResponse(attempt, problemId);

  if (!problemSet || !problem || !response?.cause) {
    return null;
  }
  const { kind, unit } = problemSet;
  const { cause } = response;
  const answer = getGivenTime(response);
  const { pattern, title, summary, steps, question } = formatExplanation(
    t,
    problem,
    answer,
    cause,
  );

  return (
    <AdultScreen
      title={t("common.questionNumber", { number: problem.index + 1 })}
      actions={[
        {
          label: t(
            isTargetCause(cause)
              ? "explanation.practiseMistake"
              : "explanation.practiseLevel",
          ),
          icon: "target",
          onPress: () =>
            navigation.navigate("NewSet", { kind, unit, targetCause: cause }),
        },
      ]}
    >
      <ScreenScrollView>
        <AppText role="heading" variant="headlineMedium">
          {title}
        </AppText>
        <ClockComparison problem={problem} answer={answer} pattern={pattern} />
        {problem.elapsedMinutes !== null && (
          <ElapsedTimeline
            startTime={getShownTime(problem)}
            elapsedMinutes={problem.elapsedMinutes}
          />
        )}
        <Section title={t("explanation.whatHappened")}>
          <MarkupText
            variant="bodyLarge"
            markup={summary}
            style={styles.summary}
          />
        </Section>
        <MascotCard title={t("explanation.tryAsking")} message={question} />
        <Section title={t("explanation.stepByStep")}>
          <StepList steps={steps} />
        </Section>
      </ScreenScrollView>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
});
