import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FAB } from "react-native-paper";

import { layoutStyles } from "../../../theme/layoutStyles";
import { radius, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { COMPACT_FONT_SCALE_LIMIT, typeScale } from "../../../theme/typography";

/** The bottom padding with which a list's last row clears the button. */
export const FAB_CLEARANCE = 88;

const FAB_THEME = { fonts: { labelLarge: typeScale.titleMedium } };

interface NewSetFabProps {
  onPress(): void;
}

export function NewSetFab({ onPress }: NewSetFabProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={[layoutStyles.centeredColumn, styles.container]}>
      <FAB
        icon="plus"
        label={t("newSet.title")}
        labelMaxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        color={colors.onPrimary}
        theme={FAB_THEME}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "flex-end",
    bottom: 0,
    padding: spacing.lg,
    pointerEvents: "box-none",
    position: "absolute",
  },
  button: { borderRadius: radius.card },
});
