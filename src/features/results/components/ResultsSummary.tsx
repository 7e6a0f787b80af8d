import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AccuracyRing } from "../../../components/AccuracyRing";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { UnsavedNotice } from "../../../components/UnsavedNotice";
import { formatLevel } from "../../../core/i18n/textFormats";
import type { Attempt } from "../../../models/Attempt";
import type { ProblemSet } from "../../../models/ProblemSet";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";
import { MascotCard } from "./MascotCard";

interface ResultsSummaryProps {
  problemSet: ProblemSet;
  attempt: Attempt;
}

export function ResultsSummary({
  problemSet,
  attempt,
}: ResultsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { correct, total } = attempt;

  return (
    <View style={layoutStyles.stack}>
      <View style={[layoutStyles.row, styles.score]}>
        <AccuracyRing score={attempt} />
        <View style={layoutStyles.fill}>
          <AppText variant="headlineLarge">
            {t("results.score", { correct, total })}
          </AppText>
          <AppText color="onSurfaceVariant">
            {formatLevel(t, problemSet)}
          </AppText>
        </View>
      </View>
      <UnsavedNotice />
      {attempt.status === "abandoned" && (
        <Notice
          tone="highlight"
          title={t("results.unfinished", {
            answeredCount: total,
            total: problemSet.count,
          })}
          message={t("results.unfinishedHint")}
        />
      )}
      {correct === problemSet.count && (
        <MascotCard expression="happy" title={t("results.perfect")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  score: { gap: spacing.lg, marginBottom: spacing.sm },
});
