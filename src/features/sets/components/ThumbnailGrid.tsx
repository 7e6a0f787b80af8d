import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { useContentWidth } from "../../../hooks/useWindowLayout";
import type { SetWithProblems } from "../../../models/ProblemSet";
import { layoutStyles } from "../../../theme/layoutStyles";
import { spacing } from "../../../theme/spacing";
import { ProblemThumbnail } from "./ProblemThumbnail";

/** Fills a phone's viewport; the other rows render in a later batch. */
const INITIAL_ROW_COUNT = 5;
const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_WIDTH = 120;

interface ThumbnailGridProps {
  problemSet: SetWithProblems;
  header: ReactElement;
  footer: ReactElement;
}

export function ThumbnailGrid({
  problemSet,
  header,
  footer,
}: ThumbnailGridProps): ReactElement {
  const contentWidth = useContentWidth();
  const columnCount = Math.max(
    Math.floor(contentWidth / PREFERRED_COLUMN_WIDTH),
    MIN_COLUMN_COUNT,
  );
  const thumbnailWidth =
    (contentWidth - (columnCount - 1) * spacing.sm) / columnCount;

  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      data={problemSet.problems}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      columnWrapperStyle={styles.row}
      contentContainerStyle={layoutStyles.scrollContent}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={layoutStyles.stack}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <ProblemThumbnail
          problem={item}
          width={thumbnailWidth}
          showMinuteNumbers={problemSet.showMinuteNumbers}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
