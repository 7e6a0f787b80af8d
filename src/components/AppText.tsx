import { Children, type ReactElement } from "react";
import { Platform, Text, type TextProps } from "react-native";

import { joinHangulWords } from "../core/i18n/textMarkup";
import type { ColorRole } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import {
  getFontScaleLimit,
  type TextVariant,
  typeScale,
} from "../theme/typography";

export interface AppTextProps extends TextProps {
  /** "default" inherits the size of the enclosing text. */
  variant?: TextVariant;
  color?: ColorRole;
}

/** Themed text that breaks Korean lines between words only. */
export function AppText({
  variant = "bodyMedium",
  color = "onSurface",
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  // Android has no equivalent of lineBreakStrategyIOS.
  const content =
    Platform.OS === "android"
      ? Children.map(children, (child) =>
          typeof child === "string" ? joinHangulWords(child) : child,
        )
      : children;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getFontScaleLimit(variant)}
      style={[typeScale[variant], { color: colors[color] }, style]}
      {...textProps}
    >
      {content}
    </Text>
  );
}
