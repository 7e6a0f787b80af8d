import type { Page } from "@playwright/test";
import type { TextProps } from "react-native";

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: TextProps | null;
}

/**
 * Scales the rendered text as a phone's font size setting does. The browser
 * renderer ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they are
 * read from the React components that rendered each text element.
 */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.locator("#phone [dir=auto]").evaluateAll((elements, scale) => {
    for (const element of elements) {
      const hostFiber: Fiber | undefined = Object.entries(element).find(
        ([key]) => key.startsWith("__reactFiber$"),
      )?.[1];
      let textProps: TextProps = {};
      for (
        let fiber = hostFiber?.return;
        fiber && typeof fiber.type !== "string";
        fiber = fiber.return
      ) {
        textProps = { ...fiber.memoizedProps, ...textProps };
      }

      const { allowFontScaling = true, maxFontSizeMultiplier } = textProps;
      const factor = allowFontScaling
        ? Math.min(scale, maxFontSizeMultiplier ?? scale)
        : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
}
