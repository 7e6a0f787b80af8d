import { expect } from "@playwright/test";

import { emulateFontScale } from "../../scripts/browser/emulateFontScale";
import { createSetFixture, FIXTURES } from "../../scripts/browser/fixtures";
import {
  getButton,
  pressButtons,
  resetPreview,
} from "../../scripts/browser/previewPage";
import { test } from "./previewTest";

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: "reduce" },
});

const LONGEST_PROBLEMS = {
  hour: "1:00+120",
  half: "1:30+150",
  five: "1:05+175",
  one: "1:01+178",
};

for (const [unit, problem] of Object.entries(LONGEST_PROBLEMS)) {
  test(`fits Solving at unit ${unit} and 200% font size, with a 200 dp clock`, async ({
    page,
  }) => {
    await resetPreview(page, createSetFixture({ problems: [problem], unit }));
    await pressButtons(page, "Elapsed", "Hand over", "Increase hour");
    await emulateFontScale(page, 2);

    const face = await page
      .getByRole("img", { name: /^Clock/ })
      .locator("circle")
      .boundingBox();

    expect(face.width).toBeGreaterThanOrEqual(200);
    await expect(getButton(page, "Done")).toBeInViewport({ ratio: 1 });
  });
}

test("keeps the child's buttons at least 56 dp large", async ({ page }) => {
  await resetPreview(page, FIXTURES.longPrompt);
  await pressButtons(page, "Elapsed", "Hand over");

  for (const name of [
    "Increase hour",
    "Decrease minute",
    "Add 5 minutes",
    "Next",
  ]) {
    const { width, height } = await getButton(page, name).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(56);
  }
});

test("keeps the pinned buttons above the banner", async ({ page }) => {
  await resetPreview(page, FIXTURES.unsolved, { ads: "shown" });
  await pressButtons(page, "Reading");

  const button = await getButton(page, "Enter paper answers").boundingBox();
  const banner = await page.getByText("Sample banner ad").boundingBox();

  expect(button.y + button.height).toBeLessThanOrEqual(banner.y);
});
