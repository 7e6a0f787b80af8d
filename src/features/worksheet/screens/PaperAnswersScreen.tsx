import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { saveAttemptAtom } from "../../../atoms/storageAtoms";
import { AnswerCard } from "../../../components/AnswerCard";
import { ConfirmDialog } from "../../../components/dialogs/ConfirmDialog";
import { Notice } from "../../../components/Notice";
import { AdultScreen } from "../../../components/screen/AdultScreen";
import { createPaperAttempt } from "../../../core/grading/attemptTransitions";
import { createRecordContext } from "../../../core/platform/createRecordContext";
import { useBackGuard } from "../../../hooks/useBackGuard";
import { useExclusiveAction } from "../../../hooks/useExclusiveAction";
import { useRequiredSet } from "../../../hooks/useRequiredRecords";
import type { Problem } from "../../../models/Problem";
import type { SetWithProblems } from "../../../models/ProblemSet";
import type { ScreenProps } from "../../../navigation/types";
import { layoutStyles } from "../../../theme/layoutStyles";
import { PaperAnswerDialog } from "../components/PaperAnswerDialog";
import { usePaperAnswers } from "../hooks/usePaperAnswers";

export function PaperAnswersScreen({
  navigation,
  route,
}: ScreenProps<"PaperAnswers">): ReactElement | null {
  const { setId } = route.params;
  const { t } = useTranslation();
  const problemSet = useRequiredSet(setId);
  const saveAttempt = useSetAtom(saveAttemptAtom);
  const { getAnswer, setAnswer, hasChanges } = usePaperAnswers();
  const [selectedProblem, setSelectedProblem] = useState<Problem | null>(null);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  useBackGuard(hasChanges, () => setIsDiscardDialogOpen(true));

  const saveAnswers = useExclusiveAction((answeredSet: SetWithProblems) => {
    const answers = answeredSet.problems.map(getAnswer);
    const attempt = createPaperAttempt(
      answeredSet,
      answers,
      createRecordContext(),
    );
    saveAttempt(attempt);
    navigation.replace("Results", { setId, attemptId: attempt.id });
  });

  if (!problemSet) {
    return null;
  }
  const isAllBlank = problemSet.problems.every(
    (problem) => getAnswer(problem) === null,
  );

  return (
    <AdultScreen
      title={t("paper.title")}
      actions={[
        {
          label: t("paper.save"),
          isDisabled: isAllBlank,
          onPress: () => saveAnswers(problemSet),
        },
      ]}
    >
      <FlatList
        data={problemSet.problems}
        contentContainerStyle={layoutStyles.scrollContent}
        ListHeaderComponent={
          <Notice
            tone="highlight"
            title={t(isAllBlank ? "paper.allBlank" : "paper.instructions")}
          />
        }
        renderItem={({ item: problem }) => (
          <AnswerCard
            problem={problem}
            answer={getAnswer(problem)}
            source="paper"
            onPress={() => setSelectedProblem(problem)}
          />
        )}
      />
      {selectedProblem && (
        <PaperAnswerDialog
          problem={selectedProblem}
          answer={getAnswer(selectedProblem)}
          onSubmit={(answer) => setAnswer(selectedProblem, answer)}
          onDismiss={() => setSelectedProblem(null)}
        />
      )}
      {isDiscardDialogOpen && (
        <ConfirmDialog
          title={t("paper.discardTitle")}
          message={t("paper.discardBody")}
          confirmLabel={t("paper.discardConfirm")}
          onConfirm={() => navigation.popTo("SetPreview", { setId })}
          onDismiss={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </AdultScreen>
  );
}
