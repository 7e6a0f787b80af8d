import type { Page } from "@playwright/test";
import type { TextProps } from "react-native";

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps;
}

/**
 * Scales the rendered text as a phone's font size setting does. The browser
 * renderer ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they are
 * read from the React fiber of each text element.
 */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.locator("#phone [dir=auto]").evaluateAll((elements, scale) => {
    for (const element of elements) {
      const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber$"),
      )?.[1];
      const textProps = fiber?.return?.memoizedProps;
      const limit =
        textProps?.allowFontScaling === false
          ? 1
          : (textProps?.maxFontSizeMultiplier ?? scale);
      const factor = Math.min(scale, limit);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
}
