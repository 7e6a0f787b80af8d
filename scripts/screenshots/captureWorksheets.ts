import { mkdir, writeFile } from "node:fs/promises";

import type { Browser } from "@playwright/test";

import { PROBLEM_KINDS } from "../../src/models/Level";
import type { Language } from "../../src/models/Settings";
import { downloadWorksheet } from "../browser/downloadWorksheet";
import { createSetFixture } from "../browser/fixtures";

const OUTPUT_DIRECTORY = "build/screenshots/worksheets";

const SET_OPTIONS = [1, 7, 10, 20, 30].flatMap((count) =>
  PROBLEM_KINDS.flatMap((kind) =>
    [false, true].map((showMinuteNumbers) => ({
      count,
      kind,
      showMinuteNumbers,
    })),
  ),
);

/** Writes the exported PNG of each combination of options. */
export async function captureWorksheets(
  browser: Browser,
  baseURL: string,
  language: Language,
  pathPattern: RegExp,
): Promise<void> {
  const page = await browser.newPage({
    deviceScaleFactor: 3,
    locale: language,
  });
  await page.goto(baseURL);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const options of SET_OPTIONS) {
    const dialName = options.showMinuteNumbers ? "numbered" : "plain";
    const path = `${OUTPUT_DIRECTORY}/${language}-${options.kind}-${options.count}-${dialName}.png`;
    if (pathPattern.test(path)) {
      await writeFile(
        path,
        await downloadWorksheet(
          page,
          createSetFixture({ ...options, unit: "one" }),
          language,
        ),
      );
      console.log(path);
    }
  }
  await page.close();
}
