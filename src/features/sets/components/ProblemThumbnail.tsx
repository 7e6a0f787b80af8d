import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ClockFace } from "../../../components/clock/ClockFace";
import { QuestionNumber } from "../../../components/QuestionNumber";
import {
  formatElapsedCaption,
  joinLabelParts,
} from "../../../core/i18n/textFormats";
import { formatClockTime } from "../../../core/time/formatClockTime";
import { getShownTime, type Problem } from "../../../models/Problem";
import { radius, spacing } from "../../../theme/spacing";
import { COMPACT_FONT_SCALE_LIMIT } from "../../../theme/typography";

interface ProblemThumbnailProps {
  problem: Problem;
  width: number;
  showMinuteNumbers: boolean;
}

export function ProblemThumbnail({
  problem,
  width,
  showMinuteNumbers,
}: ProblemThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const time = getShownTime(problem);
  const caption = formatElapsedCaption(t, problem);
  const label = joinLabelParts([
    t("common.questionNumber", { number: problem.index + 1 }),
    formatClockTime(time),
    caption,
  ]);

  return (
    <Card
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, { width }]}
      contentStyle={styles.content}
    >
      <QuestionNumber problem={problem} />
      <ClockFace
        time={time}
        size={width - spacing.lg}
        showMinuteNumbers={showMinuteNumbers}
      />
      {caption !== null && (
        <AppText
          variant="labelSmall"
          color="minute"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.tile },
  content: {
    alignItems: "center",
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    paddingTop: 20,
  },
  caption: { marginTop: spacing.xs, textAlign: "center" },
});
