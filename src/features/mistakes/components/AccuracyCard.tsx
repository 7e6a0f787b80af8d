import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AccuracyRing } from "../../../components/AccuracyRing";
import { Card } from "../../../components/Card";
import { RowText } from "../../../components/rows/RowText";
import type { WeekScore } from "../../../core/storage/statisticsRepository";
import type { Score } from "../../../models/Score";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";
import { WeeklyAccuracyChart } from "./WeeklyAccuracyChart";

interface AccuracyCardProps {
  overallScore: Score;
  weekScores: WeekScore[];
}

export function AccuracyCard({
  overallScore,
  weekScores,
}: AccuracyCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card contentStyle={styles.content}>
      <View accessible style={layoutStyles.row}>
        <AccuracyRing score={overallScore} />
        <RowText
          title={t("mistakes.accuracy")}
          description={t("mistakes.accuracyDetail", {
            correct: overallScore.correct,
            count: overallScore.total,
          })}
        />
      </View>
      <Divider bold />
      <WeeklyAccuracyChart weekScores={weekScores} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
