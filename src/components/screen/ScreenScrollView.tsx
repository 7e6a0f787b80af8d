import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView } from "react-native";

import { layoutStyles } from "../../theme/layoutStyles";

interface ScreenScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScreenScrollView({
  ref,
  children,
}: ScreenScrollViewProps): ReactElement {
  return (
    // tabIndex lets a hardware keyboard scroll content that has no control.
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={layoutStyles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}
