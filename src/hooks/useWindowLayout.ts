import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, spacing } from "../theme/spacing";

const NARROW_WIDTH_LIMIT = 360;

/** Returns the width inside the padding of an adult screen's content column. */
export function useContentWidth(): number {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
}

export function useIsLandscape(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height;
}

/** In a narrow window, decorative images give their width to the text. */
export function useIsNarrow(): boolean {
  return useSafeAreaFrame().width < NARROW_WIDTH_LIMIT;
}

/** Returns the window's height inside the safe area. */
export function useSafeHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom;
}
