import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  enableReminderAtom,
  reminderFailureAtom,
} from "../../../atoms/reminderAtoms";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { useExclusiveAction } from "../../../hooks/useExclusiveAction";
import { useSettings } from "../../../hooks/useSettings";

export function ReminderSwitchRow(): ReactElement {
  const { t } = useTranslation();
  const [{ reminderOn }, updateSettings] = useSettings();
  const failure = useAtomValue(reminderFailureAtom);
  const enableReminder = useExclusiveAction(useSetAtom(enableReminderAtom));

  return (
    <SwitchRow
      icon="bell-outline"
      title={t("reminder.title")}
      description={t("reminder.hint")}
      // After a failure, `reminderOn` stays true if storage is full as well.
      value={reminderOn && failure === null}
      onValueChange={(isOn) =>
        isOn ? enableReminder() : updateSettings({ reminderOn: false })
      }
    />
  );
}
