import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { createI18n } from "../../src/core/i18n/createI18n";
import type { Language } from "../../src/models/Settings";
import {
  type DatabaseFixture,
  pressButtons,
  resetPreview,
} from "./previewPage";
import { pressFirstRow } from "./scenarioSteps";

/** Exports the set of `fixture` through the preview and returns the PNG. */
export async function downloadWorksheet(
  page: Page,
  fixture: DatabaseFixture,
  language: Language,
): Promise<Buffer> {
  await resetPreview(page, fixture);
  await pressFirstRow(page);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButtons(page, createI18n(language).t("export.title")),
  ]);
  return readFile(await download.path());
}
