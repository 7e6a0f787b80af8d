import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { deviceLocaleAtom } from "../../../atoms/settingsAtoms";
import { StepperDialog } from "../../../components/dialogs/StepperDialog";
import { ListRow } from "../../../components/rows/ListRow";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { formatTimeOfDay } from "../../../core/i18n/dateFormats";
import { wrapHour, wrapMinute } from "../../../core/time/clockArithmetic";
import {
  addHoursOfDay,
  DAY_PERIODS,
  getDayPeriod,
  parseTimeOfDay,
  serializeTimeOfDay,
  setDayPeriod,
  type TimeOfDay,
} from "../../../core/time/timeOfDay";

interface ReminderTimeRowProps {
  /** "HH:mm". */
  value: string;
  onValueChange(timeHHmm: string): void;
}

export function ReminderTimeRow({
  value,
  onValueChange,
}: ReminderTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { uses24HourClock } = useAtomValue(deviceLocaleAtom);
  // Null while the dialog is closed.
  const [draft, setDraft] = useState<TimeOfDay | null>(null);
  const time = parseTimeOfDay(value);

  return (
    <>
      <ListRow
        icon="clock-outline"
        title={t("reminder.time")}
        description={formatTimeOfDay(t, time, uses24HourClock)}
        onPress={() => setDraft(time)}
      />
      {draft && (
        <StepperDialog
          title={t("reminder.time")}
          hour={uses24HourClock ? draft.hours : wrapHour(draft.hours)}
          minute={draft.minutes}
          unit="one"
          onStepHour={(delta) => setDraft(addHoursOfDay(draft, delta))}
          onStepMinute={(delta) =>
            setDraft({ ...draft, minutes: wrapMinute(draft.minutes + delta) })
          }
          onConfirm={() => onValueChange(serializeTimeOfDay(draft))}
          onDismiss={() => setDraft(null)}
        >
          {!uses24HourClock && (
            <SegmentedControl
              label={t("reminder.period")}
              segments={DAY_PERIODS.map((period) => ({
                value: period,
                label: t(`dates.${period}`),
              }))}
              value={getDayPeriod(draft)}
              onValueChange={(period) => setDraft(setDayPeriod(draft, period))}
            />
          )}
        </StepperDialog>
      )}
    </>
  );
}
