import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Problem } from "../models/Problem";
import { AppText } from "./AppText";

interface QuestionNumberProps {
  problem: Problem;
}

/** Positioned in the top-left corner of the parent, outside a clock's circle. */
export function QuestionNumber({ problem }: QuestionNumberProps): ReactElement {
  return (
    <AppText
      variant="labelMedium"
      color="onSurfaceVariant"
      allowFontScaling={false}
      style={styles.number}
    >
      {problem.index + 1}
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: { left: 10, position: "absolute", top: 6 },
});
