import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatTwoDigits } from "../../core/time/formatClockTime";
import { MINUTES_PER_UNIT, type TimeUnit } from "../../models/Level";
import { spacing } from "../../theme/spacing";
import { AppText } from "../AppText";
import { StepperColumn } from "./StepperColumn";

export interface TimeStepperProps {
  /** Null while unset. */
  hour: number | null;
  minute: number;
  unit: TimeUnit;
  isCompact: boolean;
  onStepHour(delta: number): void;
  onStepMinute(delta: number): void;
}

export function TimeStepper({
  hour,
  minute,
  unit,
  isCompact,
  onStepHour,
  onStepMinute,
}: TimeStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <StepperColumn
        field="hour"
        digits={hour === null ? null : String(hour)}
        step={1}
        isCompact={isCompact}
        onStep={onStepHour}
      />
      <AppText
        aria-hidden
        variant={isCompact ? "displaySmall" : "displayMedium"}
        allowFontScaling={false}
        style={styles.colon}
      >
        :
      </AppText>
      <StepperColumn
        field="minute"
        digits={formatTwoDigits(minute)}
        step={unit === "hour" ? null : MINUTES_PER_UNIT[unit]}
        isCompact={isCompact}
        onStep={onStepMinute}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: "center",
    alignSelf: "center",
    flexDirection: "row",
    gap: spacing.sm,
    maxWidth: 324,
    width: "100%",
  },
  // Aligns the colon with the digits, which have a caption below them.
  colon: { marginBottom: 20 },
});
