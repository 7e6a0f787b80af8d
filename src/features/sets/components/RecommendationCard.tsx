import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ClockFace } from "../../../components/clock/ClockFace";
import {
  CAUSE_EXAMPLES,
  UNIT_EXAMPLES,
} from "../../../core/explanation/examples";
import { formatLevel } from "../../../core/i18n/textFormats";
import type { Recommendation } from "../../../core/statistics/recommendPractice";
import { useContentWidth } from "../../../hooks/useWindowLayout";
import { getShownTime } from "../../../models/Problem";
import type { SetOptions } from "../../../models/ProblemSet";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";

const MAX_CLOCK_SIZE = 124;
const CLOCK_WIDTH_RATIO = 0.29;

interface RecommendationCardProps {
  recommendation: Recommendation;
  onAccept(options: Partial<SetOptions>): void;
}

function formatReason(t: TFunction, recommendation: Recommendation): string {
  switch (recommendation.type) {
    case "target": {
      const { mistakeCount, answerCount } = recommendation;
      return t("recommendation.target", { mistakeCount, answerCount });
    }
    case "sameLevel":
      return t("recommendation.sameLevel", { ...recommendation.levelScore });
    case "nextLevel":
      return t("recommendation.nextLevel", {
        level: formatLevel(t, recommendation.masteredLevel),
      });
  }
}

export function RecommendationCard({
  recommendation,
  onAccept,
}: RecommendationCardProps): ReactElement {
  const { t } = useTranslation();
  const contentWidth = useContentWidth();
  const { level } = recommendation;
  const targetCause =
    recommendation.type === "target" ? recommendation.cause : null;
  const exampleTime = targetCause
    ? getShownTime(CAUSE_EXAMPLES[targetCause].problem)
    : UNIT_EXAMPLES[level.unit];

  return (
    <Card tone="highlight" contentStyle={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" color="onTertiaryContainer">
          {t("recommendation.title")}
        </AppText>
        <AppText variant="titleLarge" color="onTertiaryContainer">
          {targetCause ? t(`causes.${targetCause}`) : formatLevel(t, level)}
        </AppText>
        <AppText color="onTertiaryContainer">
          {formatReason(t, recommendation)}
        </AppText>
        <ActionButton
          mode="filled"
          label={t("recommendation.makeSet")}
          onPress={() => onAccept({ ...level, targetCause })}
          style={styles.button}
        />
      </View>
      <ClockFace
        time={exampleTime}
        size={Math.min(CLOCK_WIDTH_RATIO * contentWidth, MAX_CLOCK_SIZE)}
        highlightHour={
          targetCause === "beforeHour" || targetCause === "hourOffByOne"
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginTop: spacing.md, minWidth: 120 },
});
