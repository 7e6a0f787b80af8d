import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MINUTES_PER_NUMERAL } from "../../core/time/clockArithmetic";
import { layoutStyles } from "../../theme/layoutStyles";
import { spacing, touchTarget } from "../../theme/spacing";
import { AppText } from "../AppText";
import { AdjustableValue } from "./AdjustableValue";
import { StepButton } from "./StepButton";

interface StepperColumnProps {
  field: "hour" | "minute";
  /** Null shows a question mark. */
  digits: string | null;
  /** Null makes the value constant and removes the buttons. */
  step: number | null;
  isCompact: boolean;
  onStep(delta: number): void;
}

export function StepperColumn({
  field,
  digits,
  step,
  isCompact,
  onStep,
}: StepperColumnProps): ReactElement {
  const { t } = useTranslation();
  const valueText = digits ?? t("stepper.unset");
  const hasFiveMinuteButtons = field === "minute" && step === 1;
  const valueContent = (
    <>
      <AppText
        variant={isCompact ? "displaySmall" : "displayLarge"}
        color={field}
        allowFontScaling={false}
        style={styles.digits}
      >
        {digits ?? "?"}
      </AppText>
      <AppText
        variant={isCompact ? "labelSmall" : "labelLarge"}
        color={field}
        allowFontScaling={false}
      >
        {t(`stepper.${field}.caption`)}
      </AppText>
    </>
  );

  function renderButtons(delta: number): ReactElement {
    const direction = delta > 0 ? "increase" : "decrease";
    const commonProps = {
      tone: field,
      valueText,
      onStep,
      style: layoutStyles.fill,
    };
    const height = isCompact ? touchTarget.child : touchTarget.childLarge;
    return (
      <View style={[styles.buttons, { height }]}>
        <StepButton
          {...commonProps}
          label={t(`stepper.${field}.${direction}`)}
          delta={delta}
        />
        {hasFiveMinuteButtons && (
          <StepButton
            {...commonProps}
            label={t(`stepper.fiveMinutes.${direction}`)}
            delta={delta * MINUTES_PER_NUMERAL}
            showDelta
          />
        )}
      </View>
    );
  }

  if (step === null) {
    return (
      <View accessible style={[layoutStyles.fill, styles.value]}>
        {valueContent}
      </View>
    );
  }
  return (
    <View style={hasFiveMinuteButtons ? styles.wideColumn : layoutStyles.fill}>
      {renderButtons(step)}
      <AdjustableValue
        label={t(`stepper.${field}.name`)}
        valueText={valueText}
        step={step}
        onStep={onStep}
        style={styles.value}
      >
        {valueContent}
      </AdjustableValue>
      {renderButtons(-step)}
    </View>
  );
}

const styles = StyleSheet.create({
  wideColumn: { flex: 1.6 },
  buttons: { flexDirection: "row", gap: spacing.sm },
  value: { alignItems: "center", paddingBottom: spacing.xs },
  digits: { fontVariant: ["tabular-nums"], marginBottom: -spacing.sm },
});
