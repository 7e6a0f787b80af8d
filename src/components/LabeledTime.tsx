import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatClockTime } from "../core/time/formatClockTime";
import type { ClockTime } from "../models/ClockTime";
import { spacing } from "../theme/spacing";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

const GRADE_ICONS = {
  right: { name: "check-circle", color: "success" },
  wrong: { name: "close-circle", color: "error" },
} as const;

interface LabeledTimeProps {
  label: string;
  time: ClockTime;
  grade?: keyof typeof GRADE_ICONS;
}

export function LabeledTime({
  label,
  time,
  grade,
}: LabeledTimeProps): ReactElement {
  const icon = grade && GRADE_ICONS[grade];

  return (
    <View style={icon && styles.gradedColumn}>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="titleLarge" color={icon?.color}>
          {formatClockTime(time)}
        </AppText>
        {icon && <AppIcon {...icon} size={17} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits "12:55" and the icon, so the next column aligns across rows.
  gradedColumn: { minWidth: 84 },
  value: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
});
