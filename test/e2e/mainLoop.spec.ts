import { expect } from "@playwright/test";

import { FIXTURES } from "../../scripts/browser/fixtures";
import {
  getButton,
  pressButtons,
  resetPreview,
} from "../../scripts/browser/previewPage";
import { test } from "./previewTest";

async function enterHour(page, offset) {
  const label = await page
    .getByRole("img", { name: /^Clock/ })
    .getAttribute("aria-label");
  const hour = Number(/short hand on (\d+)/.exec(label)[1]);
  await pressButtons(page, ...Array(hour + offset).fill("Increase hour"));
}

test("makes a set, solves it, explains the mistake and keeps the score across a reload", async ({
  page,
}) => {
  await pressButtons(
    page,
    "New set",
    ...Array(8).fill("Fewer questions"),
    "Generate",
    "Hand over",
  );

  await enterHour(page, 0);
  await pressButtons(page, "Next");
  await enterHour(page, 1);
  await pressButtons(page, "Done", "Show results");
  await expect(page.getByText("Hour misread")).toBeVisible();

  await pressButtons(page, "Question 2");
  await expect(page.getByText("the hour is one too late")).toBeVisible();

  await page.reload();
  await expect(
    getButton(page, "Reading · Hour, Today · 2 questions, 1/2"),
  ).toBeVisible();
});

test("leaves Solving only after a hold on the corner button", async ({
  page,
}) => {
  await resetPreview(page, FIXTURES.unsolved);
  await pressButtons(page, "Reading", "Hand over", "Hold to leave");
  await expect(page.getByText("Hold to leave")).toBeVisible();

  await getButton(page, "Hold to leave").click({ delay: 2500 });

  await expect(getButton(page, "Hand over")).toBeVisible();
});

test("loads the sample history from the desktop panel", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.getByRole("button", { name: "Load six weeks of history" }).click();

  await expect(page.getByText("Practise next")).toBeVisible();
});
