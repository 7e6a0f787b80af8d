import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ClockFace } from "../../../components/clock/ClockFace";
import { FadeIn } from "../../../components/FadeIn";
import { MarkupText } from "../../../components/MarkupText";
import {
  describeHands,
  formatDuration,
  joinLabelParts,
} from "../../../core/i18n/textFormats";
import { stripTags } from "../../../core/i18n/textMarkup";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useIsNarrow } from "../../../hooks/useWindowLayout";
import { getShownTime, type Problem } from "../../../models/Problem";
import type { ProblemSet } from "../../../models/ProblemSet";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";

interface QuestionPanelProps {
  problem: Problem;
  problemSet: ProblemSet;
  isCompact: boolean;
}

/** The prompt, and the clock in all of the remaining space. */
export function QuestionPanel({
  problem,
  problemSet,
  isCompact,
}: QuestionPanelProps): ReactElement {
  const { t } = useTranslation();
  const compactVariant = useIsNarrow() ? "titleMedium" : "titleLarge";
  const time = getShownTime(problem);
  const clockLabel = describeHands(t, time);
  const progress = t("solving.progress", {
    number: problem.index + 1,
    total: problemSet.count,
  });
  const prompt =
    problem.elapsedMinutes === null
      ? t("solving.readingPrompt")
      : t("solving.elapsedPrompt", {
          duration: formatDuration(t, problem.elapsedMinutes, "long"),
        });
  useAnnouncement(joinLabelParts([progress, clockLabel, stripTags(prompt)]));

  return (
    <FadeIn style={layoutStyles.fill}>
      <MarkupText
        role="heading"
        markup={prompt}
        variant={isCompact ? compactVariant : "headlineMedium"}
        // Any further line would take its height from the clock.
        allowFontScaling={false}
        style={[
          layoutStyles.centeredText,
          isCompact ? styles.compactPrompt : styles.prompt,
        ]}
      />
      <View
        accessible
        role="img"
        aria-label={clockLabel}
        style={layoutStyles.fill}
      >
        <ClockFace
          time={time}
          size="100%"
          showMinuteNumbers={problemSet.showMinuteNumbers}
        />
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: spacing.md },
  compactPrompt: { marginBottom: 2 },
});
