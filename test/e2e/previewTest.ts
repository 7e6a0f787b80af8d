import { expect, test as baseTest } from "@playwright/test";

/** react-native-web prints this once for any native-driver animation, Paper's included. */
const RENDERER_WARNING = "Animated: `useNativeDriver` is not supported";

/** Opens the preview, and fails a test that prints an error or a warning. */
export const test = baseTest.extend({
  expectsConsoleErrors: [false, { option: true }],

  async page({ page, expectsConsoleErrors }, runTest) {
    const messages = [];
    page.on("pageerror", (error) => messages.push(error.message));
    page.on("console", (message) => {
      const isRendererWarning = message.text().startsWith(RENDERER_WARNING);
      if (["error", "warning"].includes(message.type()) && !isRendererWarning) {
        messages.push(message.text());
      }
    });
    await page.goto("/");

    await runTest(page);

    if (!expectsConsoleErrors) {
      expect(messages).toEqual([]);
    }
  },
});
