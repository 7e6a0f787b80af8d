import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ClockFace } from "../../../../components/clock/ClockFace";
import { formatElapsedCaption } from "../../../../core/i18n/textFormats";
import type { ProblemCell } from "../../../../core/worksheet/layOutProblemGrid";
import { getShownTime, type Problem } from "../../../../models/Problem";
import { printPalette } from "../../../../theme/palettes";
import { BlankLine, PageBox, PageText } from "./pagePrimitives";

const MAX_BLANK_WIDTH = 30;

interface PageProblemProps {
  problem: Problem;
  cell: ProblemCell;
  showMinuteNumbers: boolean;
}

export function PageProblem({
  problem,
  cell,
  showMinuteNumbers,
}: PageProblemProps): ReactElement {
  const { t } = useTranslation();
  const caption = formatElapsedCaption(t, problem);
  const blankWidth = Math.min(0.34 * cell.answer.width, MAX_BLANK_WIDTH);

  return (
    <>
      <PageBox box={cell.clock}>
        <ClockFace
          time={getShownTime(problem)}
          size="100%"
          palette={printPalette}
          showMinuteNumbers={showMinuteNumbers}
        />
      </PageBox>
      <PageBox box={cell.number}>
        <PageText
          fontSize={cell.number.fontSize}
        >{`${problem.index + 1}.`}</PageText>
      </PageBox>
      {caption !== null && (
        <PageBox box={cell.duration} style={styles.bottomCentered}>
          <PageText fontSize={cell.duration.fontSize}>{caption}</PageText>
        </PageBox>
      )}
      <PageBox box={cell.answer} style={styles.bottomCentered}>
        <BlankLine width={blankWidth} />
        <PageText fontSize={cell.answer.fontSize}>:</PageText>
        <BlankLine width={blankWidth} />
      </PageBox>
    </>
  );
}

const styles = StyleSheet.create({
  bottomCentered: {
    alignItems: "flex-end",
    flexDirection: "row",
    justifyContent: "center",
  },
});
