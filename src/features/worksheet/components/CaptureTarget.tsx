import { type ReactElement, useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { PAGE_PIXEL_SIZE } from "../../../core/worksheet/pageGeometry";
import { printPalette } from "../../../theme/palettes";
import { type WorksheetContent, WorksheetPage } from "./page/WorksheetPage";

interface CaptureTargetProps {
  content: WorksheetContent;
  onReady(view: View): void;
}

/**
 * The page at one physical pixel per output pixel, so that the capture needs no
 * scaling. Render it behind opaque content: a transform or zero opacity would
 * affect the captured image.
 */
export function CaptureTarget({
  content,
  onReady,
}: CaptureTargetProps): ReactElement {
  const viewRef = useRef<View>(null);
  const width = PAGE_PIXEL_SIZE.width / PixelRatio.get();
  const height = PAGE_PIXEL_SIZE.height / PixelRatio.get();

  function handleLayout(): void {
    if (viewRef.current) {
      onReady(viewRef.current);
    }
  }

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      onLayout={handleLayout}
      style={[styles.target, { height, width }]}
    >
      <WorksheetPage {...content} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    backgroundColor: printPalette.surface,
    left: 0,
    position: "absolute",
    top: 0,
  },
});
