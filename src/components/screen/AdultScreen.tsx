import { useIsFocused, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { useServices } from "../../hooks/useServices";
import { layoutStyles } from "../../theme/layoutStyles";
import { DoubleTapGuard } from "../DoubleTapGuard";
import { ScreenBackground } from "./ScreenBackground";
import { type FooterActions, ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { SnackbarHost } from "./SnackbarHost";

interface AdultScreenProps extends ScreenHeaderProps {
  /** Pinned at the bottom. The first is the screen's filled button. */
  actions?: FooterActions;
  children: ReactNode;
}

/** Header, content, pinned actions and the banner slot, from top to bottom. */
export function AdultScreen({
  actions,
  children,
  ...headerProps
}: AdultScreenProps): ReactElement {
  const { adSlots } = useServices();
  const route = useRoute();
  // Screens stay mounted below Solving, and must not request a banner there.
  const isFocused = useIsFocused();

  return (
    <ScreenBackground>
      <ScreenHeader {...headerProps} />
      <View style={layoutStyles.fill}>
        {children}
        {isFocused && <SnackbarHost />}
      </View>
      {actions && (
        <DoubleTapGuard isCovered={!isFocused}>
          <Divider bold />
          <ScreenFooter actions={actions} />
        </DoubleTapGuard>
      )}
      {isFocused && adSlots.showBanner(route.name)}
    </ScreenBackground>
  );
}
