import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import {
  CLOCK_ICON_SIZE,
  ClockIcon,
} from "../../../components/clock/ClockIcon";
import { ProgressBar } from "../../../components/ProgressBar";
import { CAUSE_EXAMPLES } from "../../../core/explanation/examples";
import {
  formatCauseExample,
  joinLabelParts,
} from "../../../core/i18n/textFormats";
import type { CauseCounts } from "../../../core/statistics/causeRanking";
import { useAnimatedNumber } from "../../../hooks/useAnimatedNumber";
import { isTargetCause, type TargetCause } from "../../../models/MistakeCause";
import { getShownTime } from "../../../models/Problem";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";

interface CauseCardProps {
  counts: CauseCounts;
  /** The `recentCount` that fills the bar. */
  maxRecentCount: number;
  onSelect(cause: TargetCause): void;
}

export function CauseCard({
  counts,
  maxRecentCount,
  onSelect,
}: CauseCardProps): ReactElement {
  const { t } = useTranslation();
  const { cause, recentCount, allTimeCount } = counts;
  const progress = useAnimatedNumber(recentCount / Math.max(maxRecentCount, 1));
  const isTarget = isTargetCause(cause);
  const title = t(`causes.${cause}`);
  const allTimeLabel = t("mistakes.allTimeCount", { total: allTimeCount });
  const example = formatCauseExample(t, cause);

  return (
    <Card
      accessible
      role={isTarget ? "button" : "group"}
      aria-label={joinLabelParts([
        title,
        String(recentCount),
        example,
        allTimeLabel,
      ])}
      accessibilityHint={t("mistakes.recentCount", { total: recentCount })}
      onPress={isTarget ? () => onSelect(cause) : undefined}
      contentStyle={styles.content}
    >
      {isTarget ? (
        <ClockIcon time={getShownTime(CAUSE_EXAMPLES[cause].problem)} />
      ) : (
        <AppIcon
          name="help-circle-outline"
          size={CLOCK_ICON_SIZE}
          color="outline"
        />
      )}
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <AppText variant="titleMedium" style={layoutStyles.fill}>
            {title}
          </AppText>
          <AppText variant="titleLarge">{recentCount}</AppText>
        </View>
        <View style={styles.captionLine}>
          <AppText color="onSurfaceVariant" style={styles.example}>
            {example}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {allTimeLabel}
          </AppText>
        </View>
        <ProgressBar progress={progress} />
      </View>
      <View style={styles.chevron}>
        {isTarget && <AppIcon name="chevron-right" color="onSurfaceVariant" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    flexDirection: "row",
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  titleLine: { alignItems: "baseline", flexDirection: "row", gap: spacing.xs },
  captionLine: {
    alignItems: "baseline",
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginBottom: spacing.sm,
  },
  example: { maxWidth: "100%" },
  chevron: { width: spacing.xl },
});
