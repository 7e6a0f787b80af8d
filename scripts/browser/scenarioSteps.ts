import type { Page } from "@playwright/test";
import type { ParseKeys, TFunction } from "i18next";

import type { Simulation } from "../../dev/previewStorage";
import { getButton, pressButtons, setSimulation } from "./previewPage";

/** One user action. `t` translates into the language of `page`. */
export type ScenarioStep = (page: Page, t: TFunction) => Promise<void>;

export function pressButton(labelKey: ParseKeys): ScenarioStep {
  return (page, t) => pressButtons(page, t(labelKey));
}

export function pressQuestion(number: number): ScenarioStep {
  return (page, t) =>
    pressButtons(page, t("common.questionNumber", { number }));
}

export function toggleSwitch(labelKey: ParseKeys): ScenarioStep {
  return (page, t) => page.getByRole("switch", { name: t(labelKey) }).click();
}

export function waitForButton(labelKey: ParseKeys): ScenarioStep {
  return (page, t) => getButton(page, t(labelKey)).click({ trial: true });
}

export function changeSimulation(
  simulation: Partial<Simulation>,
): ScenarioStep {
  return (page) => setSimulation(page, simulation);
}

/** Rows of sets and of licences are the only buttons with " · " in their name. */
export async function pressFirstRow(page: Page): Promise<void> {
  await page.getByRole("button", { name: " · " }).first().click();
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.getByRole("button").last().scrollIntoViewIfNeeded();
}
