import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";
import { COMPACT_FONT_SCALE_LIMIT } from "../theme/typography";
import { AppText } from "./AppText";

const TONE_COLORS = {
  neutral: {
    background: "secondaryContainer",
    foreground: "onSecondaryContainer",
  },
  highlight: {
    background: "tertiaryContainer",
    foreground: "onTertiaryContainer",
  },
  success: { background: "successContainer", foreground: "success" },
  error: { background: "errorContainer", foreground: "error" },
} as const;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
}

export function Badge({ label, tone = "neutral" }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText
        variant="labelMedium"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.badge,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
