import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { layoutStyles } from "../../theme/layoutStyles";

interface ScreenScrollViewProps {
  children: ReactNode;
}

export function ScreenScrollView({
  children,
}: ScreenScrollViewProps): ReactElement {
  return (
    // tabIndex lets a hardware keyboard scroll content that has no control.
    <ScrollView tabIndex={0} contentContainerStyle={layoutStyles.scrollContent}>
      {children}
    </ScrollView>
  );
}
