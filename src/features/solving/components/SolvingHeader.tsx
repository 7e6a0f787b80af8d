import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { useAnimatedNumber } from "../../../hooks/useAnimatedNumber";
import { layoutStyles } from "../../../theme/layoutStyles";
import { radius, touchTarget } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { COMPACT_FONT_SCALE_LIMIT } from "../../../theme/typography";
import { useHoldGesture } from "../hooks/useHoldGesture";

const BAR_HEIGHT = 10;

interface SolvingHeaderProps {
  questionNumber: number;
  questionCount: number;
  hasWriteFailed: boolean;
  onExit(): void;
}

/** During a hold the bar shows the hold's progress, since a finger covers the button. */
export function SolvingHeader({
  questionNumber,
  questionCount,
  hasWriteFailed,
  onExit,
}: SolvingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const questionProgress = useAnimatedNumber(questionNumber / questionCount);
  const { pressableProps, holdProgress, isHintVisible } =
    useHoldGesture(onExit);

  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <AppText
          variant="titleMedium"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {isHintVisible
            ? t("solving.holdToLeave")
            : t("solving.progress", {
                number: questionNumber,
                total: questionCount,
              })}
        </AppText>
        {isHintVisible ? (
          <ProgressBar
            key="hold"
            progress={holdProgress}
            color="tertiary"
            height={BAR_HEIGHT}
          />
        ) : (
          <ProgressBar
            key="questions"
            progress={questionProgress}
            height={BAR_HEIGHT}
          />
        )}
        {hasWriteFailed && (
          <AppText
            role="alert"
            variant="labelSmall"
            color="error"
            allowFontScaling={false}
          >
            {t("storage.writeFailed")}
          </AppText>
        )}
      </View>
      <Pressable
        {...pressableProps}
        role="button"
        aria-label={t("solving.holdToLeave")}
        accessibilityActions={[
          { name: "longpress", label: t("solving.leave") },
        ]}
        onAccessibilityAction={() => onExit()}
        style={({ pressed }) => [
          styles.exitButton,
          { borderColor: colors.outlineVariant },
          pressed && { backgroundColor: colors.tertiaryContainer },
        ]}
      >
        <AppIcon name="lock-outline" size={20} color="onSurfaceVariant" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 2 },
  exitButton: {
    alignItems: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    height: touchTarget.adult,
    justifyContent: "center",
    width: touchTarget.adult,
  },
});
