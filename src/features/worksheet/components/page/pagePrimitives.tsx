import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "../../../../components/AppText";
import type { Box } from "../../../../core/worksheet/pageGeometry";
import { type ColorRole, printPalette } from "../../../../theme/palettes";
import { type FontFaceName, fontFaces } from "../../../../theme/typography";

// The components in this file take their lengths in millimetres.

/** dp per millimetre. */
export const PageScaleContext = createContext(1);

export const RULE_THICKNESS = 0.25;

interface PageBoxProps {
  box: Box;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PageBox({ box, style, children }: PageBoxProps): ReactElement {
  const scale = useContext(PageScaleContext);
  const frame = {
    height: box.height * scale,
    left: box.x * scale,
    top: box.y * scale,
    width: box.width * scale,
  };

  return <View style={[styles.box, frame, style]}>{children}</View>;
}

interface PageTextProps {
  fontSize: number;
  face?: FontFaceName;
  color?: ColorRole;
  children: string | number;
}

export function PageText({
  fontSize,
  face = "bold",
  color = "onSurface",
  children,
}: PageTextProps): ReactElement {
  const size = fontSize * useContext(PageScaleContext);

  return (
    <AppText
      allowFontScaling={false}
      style={[
        fontFaces[face],
        { color: printPalette[color], fontSize: size, lineHeight: 1.37 * size },
      ]}
    >
      {children}
    </AppText>
  );
}

interface BlankLineProps {
  width: number;
}

/** A rule to write on, raised to the baseline of bottom-aligned text. */
export function BlankLine({ width }: BlankLineProps): ReactElement {
  const scale = useContext(PageScaleContext);

  return (
    <View
      style={{
        backgroundColor: printPalette.onSurface,
        height: RULE_THICKNESS * scale,
        margin: scale,
        width: width * scale,
      }}
    />
  );
}

const styles = StyleSheet.create({
  box: { position: "absolute" },
});
