import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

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
import { useIsNarrow } from "../../../hooks/useWindowLayout";
import type { SetSummary } from "../../../models/SetSummary";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";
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
  const isNarrow = useIsNarrow();
  const title = formatLevel(t, summary);
  const date = formatRelativeDay(t, new Date(summary.createdAt), new Date());
  const description = `${date} · ${t("common.questionCount", { count: summary.count })}`;
  const target = summary.targetCause && formatTarget(t, summary.targetCause);
  const badge = createSetBadge(t, summary, hasPendingAttempt);

  return (
    <Card
      aria-label={joinLabelParts([title, description, target, badge.label])}
      onPress={onPress}
      contentStyle={[layoutStyles.row, styles.content]}
    >
      {!isNarrow && <ClockIcon time={summary.firstTime} />}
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

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.md },
});
