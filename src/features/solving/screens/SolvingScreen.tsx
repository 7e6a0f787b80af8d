import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { findInterruptedAttempt } from "../../../atoms/attemptQueries";
import { saveAttemptAtom } from "../../../atoms/storageAtoms";
import { DoubleTapGuard } from "../../../components/DoubleTapGuard";
import { ScreenBackground } from "../../../components/screen/ScreenBackground";
import {
  abandonAttempt,
  answerNextProblem,
  getNextProblem,
  startAttempt,
} from "../../../core/grading/attemptTransitions";
import { createRecordContext } from "../../../core/platform/createRecordContext";
import { useBackGuard } from "../../../hooks/useBackGuard";
import { useExclusiveAction } from "../../../hooks/useExclusiveAction";
import { useRequiredSet } from "../../../hooks/useRequiredRecords";
import { useStorage } from "../../../hooks/useStorage";
import { useIsLandscape, useSafeHeight } from "../../../hooks/useWindowLayout";
import type { ClockTime } from "../../../models/ClockTime";
import type { SetWithProblems } from "../../../models/ProblemSet";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../theme/spacing";
import { AnswerPanel } from "../components/AnswerPanel";
import { QuestionPanel } from "../components/QuestionPanel";
import { SolvingHeader } from "../components/SolvingHeader";

/** Below this safe height, the controls shrink to leave room for the clock. */
const COMPACT_HEIGHT = 730;

export function SolvingScreen({
  navigation,
  route,
}: ScreenProps<"Solving">): ReactElement | null {
  const { setId } = route.params;
  const isCompact = useSafeHeight() < COMPACT_HEIGHT;
  const isLandscape = useIsLandscape();
  const storage = useStorage();
  const problemSet = useRequiredSet(setId);
  const saveAttempt = useSetAtom(saveAttemptAtom);
  // A new attempt is first stored together with its first answer.
  const [attempt, setAttempt] = useState(
    () =>
      findInterruptedAttempt(storage, setId) ??
      startAttempt(setId, createRecordContext()),
  );
  useBackGuard(true);

  const submitAnswer = useExclusiveAction(
    (answeredSet: SetWithProblems, answer: ClockTime) => {
      const nextAttempt = answerNextProblem(
        attempt,
        answeredSet,
        answer,
        createRecordContext(),
      );
      saveAttempt(nextAttempt);
      if (nextAttempt.status === "finished") {
        navigation.replace("HandBack", { setId, attemptId: attempt.id });
      } else {
        setAttempt(nextAttempt);
      }
    },
  );

  const exitSolving = useExclusiveAction(() => {
    if (attempt.total > 0) {
      saveAttempt(abandonAttempt(attempt));
    }
    navigation.popTo("SetPreview", { setId });
  });

  if (!problemSet) {
    return null;
  }
  const problem = getNextProblem(attempt, problemSet);
  const gap = isCompact ? spacing.sm : spacing.lg;

  return (
    <ScreenBackground>
      <DoubleTapGuard style={[styles.screen, { paddingVertical: gap }]}>
        <SolvingHeader
          questionNumber={problem.index + 1}
          questionCount={problemSet.count}
          hasWriteFailed={storage.pendingAttempts.some(
            ({ id }) => id === attempt.id,
          )}
          onExit={exitSolving}
        />
        <View
          style={[
            styles.panels,
            { rowGap: gap },
            isLandscape && styles.landscapePanels,
          ]}
        >
          <QuestionPanel
            key={problem.id}
            problem={problem}
            problemSet={problemSet}
            isCompact={isCompact}
          />
          <View style={[styles.answer, isLandscape && styles.landscapeAnswer]}>
            <AnswerPanel
              unit={problemSet.unit}
              isLastQuestion={problem.index === problemSet.count - 1}
              isCompact={isCompact}
              onSubmit={(answer) => submitAnswer(problemSet, answer)}
            />
          </View>
        </View>
      </DoubleTapGuard>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.lg },
  panels: { columnGap: spacing.lg, flex: 1 },
  landscapePanels: { flexDirection: "row" },
  answer: { alignSelf: "center", maxWidth: 420, width: "100%" },
  landscapeAnswer: { width: "46%" },
});
