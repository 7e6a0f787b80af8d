import { parseArgs } from "node:util";

import { type Browser, chromium } from "@playwright/test";

import { type Language, LANGUAGES } from "../../src/models/Settings";
import { CHROMIUM_LAUNCH_OPTIONS } from "../browser/chromium";
import { emulateFontScale } from "../browser/emulateFontScale";
import { runScenario, SCENARIOS } from "../browser/scenarios";
import { serveProductionBuild } from "../browser/serveProductionBuild";
import { captureWorksheets } from "./captureWorksheets";
import { listTextFaults } from "./listTextFaults";

const OUTPUT_DIRECTORY = "build/screenshots";
const COLOR_SCHEMES = ["light", "dark"] as const;

const DEVICES = [
  { name: "small", width: 320, height: 568, fontScale: 1 },
  { name: "phone", width: 390, height: 844, fontScale: 1 },
  { name: "landscape", width: 844, height: 390, fontScale: 1 },
  { name: "tablet", width: 820, height: 1180, fontScale: 1 },
  { name: "largefont", width: 320, height: 568, fontScale: 2 },
];

interface Variant {
  device: (typeof DEVICES)[number];
  colorScheme: (typeof COLOR_SCHEMES)[number];
  language: Language;
}

async function captureVariant(
  browser: Browser,
  baseURL: string,
  { device, colorScheme, language }: Variant,
  pathPattern: RegExp,
): Promise<void> {
  const page = await browser.newPage({
    colorScheme,
    deviceScaleFactor: 2,
    locale: language,
    viewport: { width: device.width, height: device.height },
  });
  await page.goto(baseURL);

  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    const path = `${OUTPUT_DIRECTORY}/${device.name}-${colorScheme}-${language}/${name}.png`;
    if (pathPattern.test(path)) {
      await runScenario(page, scenario, language);
      await emulateFontScale(page, device.fontScale);
      await page.screenshot({ path });
      console.log(path);
      for (const fault of await listTextFaults(page)) {
        console.error(`${path}: ${fault}`);
        process.exitCode = 1;
      }
    }
  }
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { filter: { type: "string", default: "" } },
  });
  const pathPattern = new RegExp(values.filter);
  const { baseURL, closeServer } = await serveProductionBuild("dev");
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);

  for (const device of DEVICES) {
    const variants = COLOR_SCHEMES.flatMap((colorScheme) =>
      LANGUAGES.map((language) => ({ device, colorScheme, language })),
    );
    await Promise.all(
      variants.map((variant) =>
        captureVariant(browser, baseURL, variant, pathPattern),
      ),
    );
  }
  await Promise.all(
    LANGUAGES.map((language) =>
      captureWorksheets(browser, baseURL, language, pathPattern),
    ),
  );
  await browser.close();
  await closeServer();
}

captureScreenshots();
