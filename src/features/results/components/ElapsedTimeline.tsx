import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { createTimeline } from "../../../core/explanation/createTimeline";
import { formatDuration, joinLabelParts } from "../../../core/i18n/textFormats";
import { MINUTES_PER_HOUR } from "../../../core/time/clockArithmetic";
import { formatClockTime } from "../../../core/time/formatClockTime";
import type { ClockTime } from "../../../models/ClockTime";
import { radius, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { COMPACT_FONT_SCALE_LIMIT } from "../../../theme/typography";

const MARKER_SIZE = 12;
const TIME_LABEL_WIDTH = 64;

interface ElapsedTimelineProps {
  startTime: ClockTime;
  elapsedMinutes: number;
}

export function ElapsedTimeline({
  startTime,
  elapsedMinutes,
}: ElapsedTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const startLabel = formatClockTime(startTime);
  const segments = createTimeline(startTime, elapsedMinutes).map(
    ({ durationMinutes, endTime }) =>
      ({
        durationLabel: `+${formatDuration(t, durationMinutes, "short")}`,
        endLabel: formatClockTime(endTime),
        color: durationMinutes >= MINUTES_PER_HOUR ? "hour" : "minute",
      }) as const,
  );
  const label = joinLabelParts([
    startLabel,
    ...segments.flatMap(({ durationLabel, endLabel }) => [
      durationLabel,
      endLabel,
    ]),
  ]);
  const marker = (
    <View style={[styles.marker, { backgroundColor: colors.onSurface }]} />
  );

  return (
    <Card
      accessible
      role="img"
      aria-label={label}
      contentStyle={styles.content}
    >
      <View style={styles.axis}>
        {marker}
        {segments.map(({ durationLabel, endLabel, color }) => (
          <Fragment key={endLabel}>
            <View style={[styles.segment, { borderColor: colors[color] }]}>
              <AppText
                variant="labelLarge"
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.duration}
              >
                {durationLabel}
              </AppText>
            </View>
            {marker}
          </Fragment>
        ))}
      </View>
      <View style={styles.times}>
        {[startLabel, ...segments.map(({ endLabel }) => endLabel)].map(
          (timeLabel) => (
            <AppText
              key={timeLabel}
              variant="titleMedium"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.time}
            >
              {timeLabel}
            </AppText>
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xs,
    padding: spacing.xs,
    paddingVertical: spacing.md,
  },
  axis: {
    alignItems: "flex-end",
    flexDirection: "row",
    paddingHorizontal: (TIME_LABEL_WIDTH - MARKER_SIZE) / 2,
  },
  marker: {
    borderRadius: radius.pill,
    height: MARKER_SIZE,
    width: MARKER_SIZE,
  },
  segment: {
    borderBottomWidth: MARKER_SIZE / 3,
    flex: 1,
    marginBottom: MARKER_SIZE / 3,
  },
  duration: { marginBottom: 2, textAlign: "center" },
  times: { flexDirection: "row", justifyContent: "space-between" },
  time: { textAlign: "center", width: TIME_LABEL_WIDTH },
});
