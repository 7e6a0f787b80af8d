import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { formatAccuracy } from "../core/i18n/textFormats";
import type { Score } from "../models/Score";
import { useAppTheme } from "../theme/themes";
import { AppText } from "./AppText";

const SIZE = 92;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

interface AccuracyRingProps {
  score: Score;
}

export function AccuracyRing({ score }: AccuracyRingProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.container}>
      <Svg
        aria-hidden
        width={SIZE}
        height={SIZE}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...RING_PROPS} stroke={colors.outlineVariant} />
        {score.correct > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.success}
            strokeDasharray={[
              (CIRCUMFERENCE * score.correct) / score.total,
              CIRCUMFERENCE,
            ]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="titleLarge" allowFontScaling={false}>
        {formatAccuracy(score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    height: SIZE,
    justifyContent: "center",
    width: SIZE,
  },
});
