import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { snackbarMessageAtom } from "../../../atoms/interfaceAtoms";
import { reminderFailureAtom } from "../../../atoms/reminderAtoms";
import { Notice } from "../../../components/Notice";
import { useServices } from "../../../hooks/useServices";

export function ReminderFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const failure = useAtomValue(reminderFailureAtom);
  const setSnackbarMessage = useSetAtom(snackbarMessageAtom);

  function openSystemSettings(): void {
    reminderScheduler
      .openSystemSettings()
      .catch(() => setSnackbarMessage("reminder.openSettingsFailed"));
  }

  if (!failure) {
    return null;
  }
  return (
    <Notice
      tone="error"
      title={t(`reminder.failures.${failure}`)}
      action={
        failure === "permissionDenied"
          ? { label: t("reminder.openSettings"), onPress: openSystemSettings }
          : undefined
      }
    />
  );
}
