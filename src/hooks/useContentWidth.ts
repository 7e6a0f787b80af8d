import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, spacing } from "../theme/spacing";

/** Returns the width inside the padding of an adult screen's content column. */
export function useContentWidth(): number {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
}
