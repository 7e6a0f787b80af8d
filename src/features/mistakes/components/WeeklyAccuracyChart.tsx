import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "../../../components/AppText";
import { formatAxisDay, formatDay } from "../../../core/i18n/dateFormats";
import { formatAccuracy, joinLabelParts } from "../../../core/i18n/textFormats";
import type { WeekScore } from "../../../core/storage/statisticsRepository";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

/** 0% keeps a visible bar, which distinguishes it from a week without practice. */
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 64;

interface WeeklyAccuracyChartProps {
  weekScores: WeekScore[];
}

function describeWeek(t: TFunction, week: WeekScore): string {
  return t("mistakes.chartWeek", {
    date: formatDay(t, week.weekStart),
    value: week.total === 0 ? t("mistakes.noPractice") : formatAccuracy(week),
  });
}

export function WeeklyAccuracyChart({
  weekScores,
}: WeeklyAccuracyChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = joinLabelParts([
    t("mistakes.chart"),
    ...weekScores.map((week) => describeWeek(t, week)),
  ]);
  const currentWeek = weekScores.at(-1);

  return (
    <View accessible role="img" aria-label={label}>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {t("mistakes.chart")}
      </AppText>
      <View style={styles.columns}>
        {weekScores.map((week) => (
          <View key={week.weekStart.getTime()} style={styles.column}>
            <AppText
              variant="labelSmall"
              color="onSurfaceVariant"
              allowFontScaling={false}
            >
              {formatAccuracy(week)}
            </AppText>
            {week.total > 0 && (
              <Svg
                width="100%"
                height={Math.max(
                  (MAX_BAR_HEIGHT * week.correct) / week.total,
                  MIN_BAR_HEIGHT,
                )}
              >
                <Rect
                  x="14%"
                  width="72%"
                  height="100%"
                  rx={8}
                  fill={
                    week === currentWeek
                      ? colors.primary
                      : colors.primaryContainer
                  }
                />
              </Svg>
            )}
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              allowFontScaling={false}
            >
              {formatAxisDay(t, week.weekStart)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    alignItems: "flex-end",
    flexDirection: "row",
    marginHorizontal: -spacing.sm,
    marginTop: spacing.sm,
  },
  column: { alignItems: "center", flex: 1, gap: spacing.xs },
});
