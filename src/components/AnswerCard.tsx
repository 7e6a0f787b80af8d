import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  describeHands,
  formatElapsedCaption,
  joinLabelParts,
} from "../core/i18n/textFormats";
import { isSameTime } from "../core/time/clockArithmetic";
import { formatClockTime } from "../core/time/formatClockTime";
import type { Attempt } from "../models/Attempt";
import type { ClockTime } from "../models/ClockTime";
import type { MistakeCause } from "../models/MistakeCause";
import { getCorrectTime, getShownTime, type Problem } from "../models/Problem";
import { spacing } from "../theme/spacing";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Badge } from "./Badge";
import { Card } from "./Card";
import { ClockFace } from "./clock/ClockFace";
import { LabeledTime } from "./LabeledTime";
import { QuestionNumber } from "./QuestionNumber";

const CLOCK_SIZE = 84;

interface AnswerCardProps {
  problem: Problem;
  /** Null if the problem was not answered. */
  answer: ClockTime | null;
  cause?: MistakeCause | null;
  source: Attempt["source"];
  onPress?(): void;
}

/** A problem's clock beside the given and the correct answer. */
export function AnswerCard({
  problem,
  answer,
  cause,
  source,
  onPress,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const correctTime = getCorrectTime(problem);
  const caption = formatElapsedCaption(t, problem);
  const grade = answer && isSameTime(answer, correctTime) ? "right" : "wrong";
  const noAnswerLabel = t(`results.noAnswer.${source}`);
  const label = joinLabelParts([
    t("common.questionNumber", { number: problem.index + 1 }),
    caption,
    answer && `${t("results.answered")} ${formatClockTime(answer)}`,
    `${t("results.correct")} ${formatClockTime(correctTime)}`,
    cause && t(`causes.${cause}`),
    answer ? t(`results.${grade}`) : noAnswerLabel,
  ]);

  return (
    <Card
      accessible
      role={onPress ? "button" : "group"}
      aria-label={label}
      accessibilityHint={describeHands(t, getShownTime(problem))}
      onPress={onPress}
      contentStyle={styles.content}
    >
      <QuestionNumber problem={problem} />
      <ClockFace time={getShownTime(problem)} size={CLOCK_SIZE} />
      <View style={styles.details}>
        {caption !== null && (
          <AppText variant="labelMedium" color="minute">
            {caption}
          </AppText>
        )}
        <View style={styles.times}>
          {answer && (
            <LabeledTime
              label={t("results.answered")}
              time={answer}
              grade={grade}
            />
          )}
          <LabeledTime label={t("results.correct")} time={correctTime} />
        </View>
        {cause && <Badge tone="error" label={t(`causes.${cause}`)} />}
        {!answer && <Badge label={noAnswerLabel} />}
      </View>
      {onPress && <AppIcon name="chevron-right" color="onSurfaceVariant" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    flexDirection: "row",
    padding: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.xs,
  },
  details: {
    alignItems: "flex-start",
    flex: 1,
    gap: spacing.xs,
    marginLeft: 10,
  },
  times: {
    alignSelf: "stretch",
    columnGap: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
  },
});
