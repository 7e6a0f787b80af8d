import { expect } from "@playwright/test";
import sharp from "sharp";

import { downloadWorksheet } from "../../scripts/browser/downloadWorksheet";
import { FIXTURES } from "../../scripts/browser/fixtures";
import { test } from "./previewTest";

/** 10 mm at 300 dpi is 118 px; text and rules are antialiased. */
const MIN_MARGIN_PIXELS = 116;

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test("exports 2480 × 3508 px with content that fills the margins", async ({
      page,
    }) => {
      const png = await downloadWorksheet(page, FIXTURES.thirtyElapsed, "en");

      const { info: content } = await sharp(png)
        .flatten({ background: "white" })
        .trim()
        .toBuffer({ resolveWithObject: true });

      expect(await sharp(png).metadata()).toMatchObject({
        format: "png",
        width: 2480,
        height: 3508,
      });
      expect(content.width).toBeLessThanOrEqual(2480 - 2 * MIN_MARGIN_PIXELS);
      expect(content.height).toBeLessThanOrEqual(3508 - 2 * MIN_MARGIN_PIXELS);
      expect(content.height).toBeGreaterThan(3200);
    });
  });
}

test("exports identical pixels in both themes", async ({ page }) => {
  const lightPng = await downloadWorksheet(page, FIXTURES.minuteNumbers, "en");
  await page.emulateMedia({ colorScheme: "dark" });

  const darkPng = await downloadWorksheet(page, FIXTURES.minuteNumbers, "en");

  expect(darkPng.equals(lightPng)).toBe(true);
});
