import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layoutStyles } from "../../theme/layoutStyles";
import { useAppTheme } from "../../theme/themes";

interface ScreenBackgroundProps {
  children: ReactNode;
}

/** Fills the window, opaque, and keeps `children` inside the safe area. */
export function ScreenBackground({
  children,
}: ScreenBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        layoutStyles.fill,
        {
          backgroundColor: colors.background,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      {children}
    </View>
  );
}
