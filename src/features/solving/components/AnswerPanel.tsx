import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionButton } from "../../../components/ActionButton";
import { TimeStepper } from "../../../components/stepper/TimeStepper";
import {
  HOURS_PER_DIAL,
  wrapHour,
  wrapMinute,
} from "../../../core/time/clockArithmetic";
import type { ClockTime } from "../../../models/ClockTime";
import type { TimeUnit } from "../../../models/Level";
import { spacing } from "../../../theme/spacing";

interface AnswerPanelProps {
  unit: TimeUnit;
  isLastQuestion: boolean;
  isCompact: boolean;
  onSubmit(answer: ClockTime): void;
}

function stepHour(hour: number | null, delta: number): number {
  if (hour === null) {
    return delta > 0 ? 1 : HOURS_PER_DIAL;
  }
  return wrapHour(hour + delta);
}

/** Owns the draft answer, so that a stepper press re-renders no clock. */
export function AnswerPanel({
  unit,
  isLastQuestion,
  isCompact,
  onSubmit,
}: AnswerPanelProps): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState<number | null>(null);
  const [minute, setMinute] = useState(0);
  const gap = isCompact ? spacing.sm : spacing.xl;

  function submitDraft(): void {
    if (hour !== null) {
      onSubmit({ hour, minute });
      setHour(null);
      setMinute(0);
    }
  }

  return (
    <View style={{ gap }}>
      <TimeStepper
        hour={hour}
        minute={minute}
        unit={unit}
        isCompact={isCompact}
        onStepHour={(delta) => setHour((current) => stepHour(current, delta))}
        onStepMinute={(delta) =>
          setMinute((current) => wrapMinute(current + delta))
        }
      />
      <ActionButton
        mode="filled"
        size={isCompact ? "medium" : "large"}
        label={t(isLastQuestion ? "solving.done" : "solving.next")}
        trailingIcon={isLastQuestion ? "check" : "arrow-right"}
        isDisabled={hour === null}
        onPress={submitDraft}
      />
    </View>
  );
}
