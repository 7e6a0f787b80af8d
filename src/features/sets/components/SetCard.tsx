import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { ClockIcon } from "../../../components/clock/ClockIcon";
import { RowText } from "../../../components/rows/RowText";
import { formatRelativeDay } from "../../../core/i18n/dateFormats";
import {
  formatLevel,
  formatTarget,
  joinLabelParts,
} from "../../../core/i18n/textFormats";
import type { SetSummary } from "../../../models/SetSummary";
import { layoutStyles } from "../../../theme/layoutStyles";
import { createSetBadge } from "./statusBadges";

interface SetCardProps {
  summary: SetSummary;
  hasPendingAttempt: boolean;
  onPress(): void;
}

export function SetCard({
  summary,
  hasPendingAttempt,
  onPress,
}: SetCardProps): ReactElement {
  const { t } = useTranslation();
  const title = formatLevel(t, summary);
  const date = formatRelativeDay(t, new Date(summary.createdAt), new Date());
  const description = `${date} · ${t("common.questionCount", { count: summary.count })}`;
  const target = summary.targetCause && formatTarget(t, summary.targetCause);
  const { spokenLabel, ...badge } = createSetBadge(
    t,
    summary,
    hasPendingAttempt,
  );

  return (
    <Card
      aria-label={joinLabelParts([
        title,
        description,
        target,
        spokenLabel ?? badge.label,
      ])}
      onPress={onPress}
      contentStyle={layoutStyles.row}
    >
      <ClockIcon time={summary.firstTime} />
      <RowText title={title} description={description}>
        {target !== null && (
          <AppText variant="labelMedium" color="secondary">
            {target}
          </AppText>
        )}
      </RowText>
      <Badge {...badge} />
    </Card>
  );
}
