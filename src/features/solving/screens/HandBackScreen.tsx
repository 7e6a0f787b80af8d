import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { MascotAvatar } from "../../../components/MascotAvatar";
import { ScreenBackground } from "../../../components/screen/ScreenBackground";
import { ScreenFooter } from "../../../components/screen/ScreenFooter";
import { useAnimatedNumber } from "../../../hooks/useAnimatedNumber";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useBackGuard } from "../../../hooks/useBackGuard";
import { useExclusiveAction } from "../../../hooks/useExclusiveAction";
import { useIsLandscape, useSafeHeight } from "../../../hooks/useWindowLayout";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../theme/spacing";
import { fontFaces } from "../../../theme/typography";

/** "Show results" replaces "Done", and a child's double tap is slow. */
const BUTTON_ENABLE_DELAY_MS = 1000;
const JUMP_DURATION_MS = 900;
const JUMP_KEYFRAMES = {
  inputRange: [0, 0.35, 0.65, 0.85, 1],
  outputRange: [0, -28, 0, -12, 0],
};

export function HandBackScreen({
  navigation,
  route,
}: ScreenProps<"HandBack">): ReactElement {
  const { t } = useTranslation();
  const height = useSafeHeight();
  const isLandscape = useIsLandscape();
  const [isButtonEnabled, setIsButtonEnabled] = useState(false);
  const translateY = useAnimatedNumber(1, {
    initialValue: 0,
    durationMs: JUMP_DURATION_MS,
  }).interpolate(JUMP_KEYFRAMES);
  const showResults = useExclusiveAction(() =>
    navigation.replace("Results", route.params),
  );
  useBackGuard(true);
  useAnnouncement(`${t("handBack.title")} ${t("handBack.body")}`);

  useEffect(() => {
    const timerId = setTimeout(
      () => setIsButtonEnabled(true),
      BUTTON_ENABLE_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, []);

  return (
    <ScreenBackground>
      <View style={styles.message}>
        <Animated.View style={{ transform: [{ translateY }] }}>
          <MascotAvatar size={0.3 * height} expression="happy" />
        </Animated.View>
        <AppText role="heading" variant="displaySmall" style={styles.title}>
          {t("handBack.title")}
        </AppText>
        <AppText
          variant="headlineSmall"
          style={[styles.body, !isLandscape && styles.portraitBody]}
        >
          {t("handBack.body")}
        </AppText>
      </View>
      <ScreenFooter
        actions={[
          {
            mode: "tonal",
            label: t("handBack.showResults"),
            isDisabled: !isButtonEnabled,
            onPress: showResults,
          },
        ]}
      />
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: "center",
    flex: 1,
    gap: spacing.sm,
    justifyContent: "center",
    padding: spacing.lg,
  },
  title: { marginTop: spacing.lg, textAlign: "center" },
  body: { ...fontFaces.regular, textAlign: "center" },
  portraitBody: { maxWidth: 230 },
});
