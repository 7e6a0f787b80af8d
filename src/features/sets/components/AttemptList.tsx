import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { AttemptListEntry } from "../../../atoms/attemptQueries";
import { deviceLocaleAtom } from "../../../atoms/settingsAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { ListRow } from "../../../components/rows/ListRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { Section } from "../../../components/Section";
import {
  formatRelativeDay,
  formatTimeOfDay,
} from "../../../core/i18n/dateFormats";
import { getTimeOfDay } from "../../../core/time/timeOfDay";
import { createAttemptBadge } from "./statusBadges";

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

interface AttemptListProps {
  attempts: AttemptListEntry[];
  onSelect(attemptId: string): void;
}

export function AttemptList({
  attempts,
  onSelect,
}: AttemptListProps): ReactElement {
  const { t } = useTranslation();
  const { uses24HourClock } = useAtomValue(deviceLocaleAtom);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function renderAttempt(attempt: AttemptListEntry): ReactElement {
    const startedAt = new Date(attempt.startedAt);
    const day = formatRelativeDay(t, startedAt, new Date());
    const time = formatTimeOfDay(t, getTimeOfDay(startedAt), uses24HourClock);
    const description = `${time} · ${t(`setPreview.sources.${attempt.source}`)}`;
    return (
      <ListRow
        key={attempt.id}
        title={day}
        description={description}
        badge={createAttemptBadge(t, attempt)}
        onPress={() => onSelect(attempt.id)}
      />
    );
  }

  return (
    <Section title={t("setPreview.attempts")}>
      <RowGroup>
        {attempts.slice(0, rowCount).map(renderAttempt)}
        {attempts.length > rowCount && (
          <ActionButton
            mode="text"
            label={t("setPreview.showMore")}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
