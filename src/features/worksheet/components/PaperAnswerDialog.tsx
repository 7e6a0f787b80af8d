import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { StepperDialog } from "../../../components/dialogs/StepperDialog";
import { PAPER_ENTRY_UNIT } from "../../../core/grading/attemptTransitions";
import { wrapHour, wrapMinute } from "../../../core/time/clockArithmetic";
import { formatClockTime } from "../../../core/time/formatClockTime";
import type { ClockTime } from "../../../models/ClockTime";
import { getCorrectTime, type Problem } from "../../../models/Problem";
import { layoutStyles } from "../../../theme/layoutStyles";

interface PaperAnswerDialogProps {
  problem: Problem;
  /** Null is a blank. */
  answer: ClockTime | null;
  onSubmit(answer: ClockTime | null): void;
  onDismiss(): void;
}

export function PaperAnswerDialog({
  problem,
  answer,
  onSubmit,
  onDismiss,
}: PaperAnswerDialogProps): ReactElement {
  const { t } = useTranslation();
  const correctTime = getCorrectTime(problem);
  const [{ hour, minute }, setDraft] = useState(answer ?? correctTime);

  function submitPreset(presetAnswer: ClockTime | null): void {
    onDismiss();
    onSubmit(presetAnswer);
  }

  return (
    <StepperDialog
      title={t("common.questionNumber", { number: problem.index + 1 })}
      hour={hour}
      minute={minute}
      unit={PAPER_ENTRY_UNIT}
      onStepHour={(delta) => setDraft({ hour: wrapHour(hour + delta), minute })}
      onStepMinute={(delta) =>
        setDraft({ hour, minute: wrapMinute(minute + delta) })
      }
      onConfirm={() => onSubmit({ hour, minute })}
      onDismiss={onDismiss}
    >
      <AppText color="onSurfaceVariant">
        {t("paper.dialogPrompt", { time: formatClockTime(correctTime) })}
        {problem.elapsedMinutes !== null && ` ${t("paper.unreducedHint")}`}
      </AppText>
      <View style={layoutStyles.wrappingRow}>
        <ActionButton
          label={t("results.noAnswer.paper")}
          onPress={() => submitPreset(null)}
          style={styles.preset}
        />
        <ActionButton
          label={t("paper.markRight")}
          onPress={() => submitPreset(correctTime)}
          style={styles.preset}
        />
      </View>
    </StepperDialog>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1 },
});
