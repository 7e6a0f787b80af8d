import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import {
  ClockFace,
  type ClockFaceOptions,
} from "../../../components/clock/ClockFace";
import type { MistakePattern } from "../../../core/explanation/recognizePattern";
import { describeHands, joinLabelParts } from "../../../core/i18n/textFormats";
import { formatClockTime } from "../../../core/time/formatClockTime";
import { useContentWidth, useSafeHeight } from "../../../hooks/useWindowLayout";
import type { ClockTime } from "../../../models/ClockTime";
import { getCorrectTime, type Problem } from "../../../models/Problem";
import { layoutStyles } from "../../../theme/layoutStyles";
import type { ColorRole } from "../../../theme/palettes";
import { spacing } from "../../../theme/spacing";

const MAX_CLOCK_SIZE = 200;
const MAX_CLOCK_HEIGHT_RATIO = 0.33;

interface ClockComparisonProps {
  problem: Problem;
  answer: ClockTime;
  pattern: MistakePattern;
}

/** The correct and the given time, with each part that differs highlighted. */
export function ClockComparison({
  problem,
  answer,
  pattern,
}: ClockComparisonProps): ReactElement {
  const { t } = useTranslation();
  const cardWidth = (useContentWidth() - spacing.sm) / 2;
  const clockSize = Math.min(
    cardWidth - spacing.lg,
    MAX_CLOCK_HEIGHT_RATIO * useSafeHeight(),
    MAX_CLOCK_SIZE,
  );
  const correctTime = getCorrectTime(problem);
  const correctLabel = t(
    problem.elapsedMinutes === null
      ? "explanation.clockShowed"
      : "explanation.correctAnswer",
  );
  const clockOptions: ClockFaceOptions = {
    highlightHour: answer.hour !== correctTime.hour,
    highlightMinutes: answer.minute !== correctTime.minute,
    showMinuteNumbers:
      pattern === "numeralAsMinutes" || pattern === "anticlockwise",
  };

  function renderClock(
    label: string,
    time: ClockTime,
    color: ColorRole,
  ): ReactElement {
    return (
      <Card
        accessible
        role="img"
        aria-label={joinLabelParts([
          `${label} ${formatClockTime(time)}`,
          describeHands(t, time),
        ])}
        style={layoutStyles.fill}
        contentStyle={styles.content}
      >
        <ClockFace time={time} size={clockSize} {...clockOptions} />
        <AppText color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="headlineMedium" color={color}>
          {formatClockTime(time)}
        </AppText>
      </Card>
    );
  }

  return (
    <View style={styles.row}>
      {renderClock(correctLabel, correctTime, "success")}
      {renderClock(t("explanation.givenAnswer"), answer, "error")}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  content: {
    alignItems: "center",
    padding: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1, marginTop: spacing.xs, textAlign: "center" },
});
