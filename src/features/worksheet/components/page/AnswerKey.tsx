import { type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { layOutAnswerKey } from "../../../../core/worksheet/layOutAnswerKey";
import { FOLD_LINE_BOX } from "../../../../core/worksheet/pageGeometry";
import type { Problem } from "../../../../models/Problem";
import { layoutStyles } from "../../../../theme/layoutStyles";
import { printPalette } from "../../../../theme/palettes";
import {
  PageBox,
  PageScaleContext,
  PageText,
  RULE_THICKNESS,
} from "./pagePrimitives";

const FOLD_LABEL_FONT_SIZE = 2.6;
const SEPARATOR_THICKNESS = 0.17;

interface AnswerKeyProps {
  problems: Problem[];
}

/** The dashed fold line and, below it, every answer in one row. */
export function AnswerKey({ problems }: AnswerKeyProps): ReactElement {
  const { t } = useTranslation();
  const scale = useContext(PageScaleContext);
  // An SVG line, because iOS cannot dash a single side of a border.
  const dashedLine = (
    <View style={layoutStyles.fill}>
      <Svg width="100%" height={scale}>
        <Line
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={printPalette.onSurface}
          strokeDasharray={[1.5 * scale, scale]}
          strokeWidth={RULE_THICKNESS * scale}
        />
      </Svg>
    </View>
  );

  return (
    <>
      <PageBox
        box={FOLD_LINE_BOX}
        style={[layoutStyles.row, { gap: 2 * scale }]}
      >
        {dashedLine}
        <PageText fontSize={FOLD_LABEL_FONT_SIZE} face="regular">
          {t("worksheet.fold")}
        </PageText>
        {dashedLine}
      </PageBox>
      {layOutAnswerKey(problems).map((cell, index) => (
        <PageBox
          key={cell.questionNumber}
          box={cell}
          style={[
            styles.cell,
            index > 0 && { borderLeftWidth: SEPARATOR_THICKNESS * scale },
          ]}
        >
          <PageText
            fontSize={cell.fontSize}
            face="regular"
            color="onSurfaceVariant"
          >
            {cell.questionNumber}
          </PageText>
          <PageText fontSize={cell.fontSize}>{cell.answer}</PageText>
        </PageBox>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: "center",
    borderColor: printPalette.outlineVariant,
    justifyContent: "center",
  },
});
