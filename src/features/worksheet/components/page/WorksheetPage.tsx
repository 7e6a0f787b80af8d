import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { layOutProblemGrid } from "../../../../core/worksheet/layOutProblemGrid";
import { PAGE_SIZE } from "../../../../core/worksheet/pageGeometry";
import type { SetWithProblems } from "../../../../models/ProblemSet";
import { printPalette } from "../../../../theme/palettes";
import { AnswerKey } from "./AnswerKey";
import { PageHeader } from "./PageHeader";
import { PageScaleContext } from "./pagePrimitives";
import { PageProblem } from "./PageProblem";

export interface WorksheetContent {
  problemSet: SetWithProblems;
  includeAnswerKey: boolean;
}

interface WorksheetPageProps extends WorksheetContent {
  /** In dp. */
  width: number;
}

function WorksheetPageView({
  problemSet,
  includeAnswerKey,
  width,
}: WorksheetPageProps): ReactElement {
  const scale = width / PAGE_SIZE.width;
  const cells = layOutProblemGrid(problemSet.count, problemSet.kind);

  return (
    <PageScaleContext value={scale}>
      <View
        style={{
          backgroundColor: printPalette.surface,
          height: PAGE_SIZE.height * scale,
          width,
        }}
      >
        <PageHeader problemSet={problemSet} />
        {problemSet.problems.map((problem) => {
          const cell = cells[problem.index];
          return (
            cell && (
              <PageProblem
                key={problem.id}
                problem={problem}
                cell={cell}
                showMinuteNumbers={problemSet.showMinuteNumbers}
              />
            )
          );
        })}
        {includeAnswerKey && <AnswerKey problems={problemSet.problems} />}
      </View>
    </PageScaleContext>
  );
}

/**
 * An A4 page that is independent of the theme, font scale and pixel ratio.
 * Memoised, because an export changes its screen's state several times.
 */
export const WorksheetPage = memo(WorksheetPageView);
