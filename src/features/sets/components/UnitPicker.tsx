import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ClockIcon } from "../../../components/clock/ClockIcon";
import { UNIT_EXAMPLES } from "../../../core/explanation/examples";
import {
  isUnitAllowed,
  type TargetRule,
} from "../../../core/generation/targetRules";
import { formatClockTime } from "../../../core/time/formatClockTime";
import { TIME_UNITS, type TimeUnit } from "../../../models/Level";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";
import { COMPACT_FONT_SCALE_LIMIT } from "../../../theme/typography";

const CARD_PADDING = 9;

interface UnitPickerProps {
  value: TimeUnit;
  /** Disables the units that the target excludes. */
  targetRule: TargetRule | null;
  onValueChange(unit: TimeUnit): void;
}

export function UnitPicker({
  value,
  targetRule,
  onValueChange,
}: UnitPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t("newSet.level")} style={styles.grid}>
      {TIME_UNITS.map((unit) => {
        const isSelected = unit === value;
        const example = t("newSet.unitExample", {
          time: formatClockTime(UNIT_EXAMPLES[unit]),
        });
        return (
          <Card
            key={unit}
            role="radio"
            aria-label={t(`units.${unit}`)}
            aria-checked={isSelected}
            accessibilityHint={example}
            tone={isSelected ? "selected" : "plain"}
            isDisabled={targetRule !== null && !isUnitAllowed(unit, targetRule)}
            onPress={() => onValueChange(unit)}
            style={[styles.card, isSelected && styles.selectedCard]}
            contentStyle={[layoutStyles.row, styles.content]}
          >
            <ClockIcon time={UNIT_EXAMPLES[unit]} />
            <View style={layoutStyles.fill}>
              <AppText
                variant="titleSmall"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {t(`units.${unit}`)}
              </AppText>
              <AppText
                color="onSurfaceVariant"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {example}
              </AppText>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // Border plus padding is constant, so selecting a card does not move its content.
  card: { flexBasis: "40%", flexGrow: 1, minHeight: 74, padding: 1 },
  selectedCard: { borderWidth: 2, padding: 0 },
  content: { gap: spacing.sm, padding: CARD_PADDING, paddingRight: 0 },
});
