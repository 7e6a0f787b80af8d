import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/spacing";
import { TimeStepper, type TimeStepperProps } from "../stepper/TimeStepper";
import { AppDialog } from "./AppDialog";

interface StepperDialogProps extends Omit<TimeStepperProps, "isCompact"> {
  title: string;
  /** Rendered above the stepper, or beside it in landscape. */
  children: ReactNode;
  onConfirm(): void;
  onDismiss(): void;
}

export function StepperDialog({
  title,
  children,
  onConfirm,
  onDismiss,
  ...stepperProps
}: StepperDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <AppDialog
      title={title}
      confirmAction={{ label: t("common.ok"), onPress: onConfirm }}
      onDismiss={onDismiss}
    >
      <View style={styles.columns}>
        {children && <View style={styles.column}>{children}</View>}
        <View style={styles.column}>
          <TimeStepper {...stepperProps} isCompact />
        </View>
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  column: {
    flexBasis: 220,
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: "center",
  },
});
