/**
 * `fontFamily` is the PostScript name. Nunito has no Hangul glyphs, so
 * `fontWeight` selects the weight of the system fallback font.
 */
export const fontFaces = {
  regular: { fontFamily: "Nunito-SemiBold", fontWeight: "500" },
  bold: { fontFamily: "Nunito-ExtraBold", fontWeight: "800" },
} as const;

export type FontFaceName = keyof typeof fontFaces;

type TypeStyle = (typeof fontFaces)[FontFaceName] & {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
};

/** Limit on the system font scale for text in a container that cannot grow. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

function createTypeStyle(
  faceName: FontFaceName,
  fontSize: number,
  lineHeight: number,
): TypeStyle {
  return { ...fontFaces[faceName], fontSize, lineHeight, letterSpacing: 0 };
}

export const typeScale = {
  default: { ...fontFaces.regular, letterSpacing: 0 },
  displayLarge: createTypeStyle("bold", 56, 66),
  displayMedium: createTypeStyle("bold", 44, 54),
  displaySmall: createTypeStyle("bold", 36, 46),
  headlineLarge: createTypeStyle("bold", 30, 38),
  headlineMedium: createTypeStyle("bold", 26, 34),
  headlineSmall: createTypeStyle("bold", 23, 30),
  titleLarge: createTypeStyle("bold", 20, 26),
  titleMedium: createTypeStyle("bold", 17, 23),
  titleSmall: createTypeStyle("bold", 15, 21),
  labelLarge: createTypeStyle("bold", 15, 21),
  labelMedium: createTypeStyle("bold", 13, 18),
  labelSmall: createTypeStyle("bold", 12, 16),
  bodyLarge: createTypeStyle("regular", 17, 25),
  bodyMedium: createTypeStyle("regular", 14, 20),
  bodySmall: createTypeStyle("regular", 12, 16),
};

export type TextVariant = keyof typeof typeScale;

/** Text that is already large follows the system font scale less far. */
export function getFontScaleLimit(variant: TextVariant): number | undefined {
  if (variant === "default") {
    // Inherited from the enclosing text.
    return undefined;
  }
  if (variant.startsWith("display") || variant.startsWith("headline")) {
    return COMPACT_FONT_SCALE_LIMIT;
  }
  return variant.startsWith("title") ? 1.7 : 2;
}
