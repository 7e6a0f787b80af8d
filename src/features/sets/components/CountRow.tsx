import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { RowText } from "../../../components/rows/RowText";
import { AdjustableValue } from "../../../components/stepper/AdjustableValue";
import { StepButton } from "../../../components/stepper/StepButton";
import {
  MAX_PROBLEM_COUNT,
  MIN_PROBLEM_COUNT,
} from "../../../models/ProblemSet";
import { layoutStyles } from "../../../theme/layoutStyles";
import { radius, spacing, touchTarget } from "../../../theme/spacing";

interface CountRowProps {
  value: number;
  onValueChange(count: number): void;
}

export function CountRow({
  value,
  onValueChange,
}: CountRowProps): ReactElement {
  const { t } = useTranslation();

  function stepCount(delta: number): void {
    onValueChange(
      Math.min(Math.max(value + delta, MIN_PROBLEM_COUNT), MAX_PROBLEM_COUNT),
    );
  }

  const stepperProps = { valueText: String(value), onStep: stepCount };
  const buttonProps = {
    ...stepperProps,
    tone: "neutral",
    style: styles.button,
  } as const;

  return (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      <RowText title={t("newSet.questions")} />
      <View style={styles.stepper}>
        <StepButton
          {...buttonProps}
          label={t("newSet.decreaseCount")}
          delta={-1}
          isDisabled={value === MIN_PROBLEM_COUNT}
        />
        <AdjustableValue
          {...stepperProps}
          label={t("newSet.questions")}
          step={1}
          style={styles.value}
        >
          <AppText variant="headlineSmall">{value}</AppText>
        </AdjustableValue>
        <StepButton
          {...buttonProps}
          label={t("newSet.increaseCount")}
          delta={1}
          isDisabled={value === MAX_PROBLEM_COUNT}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  stepper: { alignItems: "center", flexDirection: "row" },
  button: {
    borderRadius: radius.pill,
    height: touchTarget.adult,
    width: touchTarget.adult,
  },
  value: { alignItems: "center", minWidth: 56, paddingHorizontal: spacing.xs },
});
