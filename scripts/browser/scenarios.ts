import type { Page } from "@playwright/test";

import type { Simulation } from "../../dev/previewStorage";
import { createI18n } from "../../src/core/i18n/createI18n";
import type { Language } from "../../src/models/Settings";
import { FIXTURES } from "./fixtures";
import { resetPreview } from "./previewPage";
import {
  changeSimulation,
  pressButton,
  pressFirstRow,
  pressQuestion,
  type ScenarioStep,
  scrollToEnd,
  toggleSwitch,
  waitForButton,
} from "./scenarioSteps";

/** Long enough for the app's animations and list batches to complete. */
const SETTLE_DURATION_MS = 450;

interface Scenario {
  fixture?: keyof typeof FIXTURES;
  simulation?: Partial<Simulation>;
  steps?: ScenarioStep[];
}

const NEW_SET = [pressButton("newSet.title")];
const TARGET_DIALOG = [...NEW_SET, pressButton("newSet.target")];
const PREVIEW = [pressFirstRow];
const SOLVING = [...PREVIEW, pressButton("setPreview.handOver")];
const ANSWER = [...SOLVING, pressButton("stepper.hour.increase")];
const HAND_BACK = [
  ...ANSWER,
  pressButton("solving.done"),
  waitForButton("handBack.showResults"),
];
const NEW_RESULTS = [...HAND_BACK, pressButton("handBack.showResults")];
const RESULTS = [...PREVIEW, pressButton("dates.today")];
const EXPLANATION = [...RESULTS, pressQuestion(1)];
const MISTAKES = [pressButton("mistakes.title")];
const EXPORT = [...PREVIEW, pressButton("export.title")];
const PAPER = [...PREVIEW, pressButton("paper.title")];
const PAPER_DIALOG = [...PAPER, pressQuestion(1)];
const PAPER_BLANK = [...PAPER_DIALOG, pressButton("results.noAnswer.paper")];
const SETTINGS = [pressButton("settings.title")];
const ABOUT = [...SETTINGS, pressButton("about.title")];
const LICENSES = [...ABOUT, pressButton("licenses.title")];

const BANNER = { ads: "shown" } as const;
const STORAGE_FULL = { storage: "full" } as const;

/** Every screen, dialog and state, for screenshots and accessibility tests. */
export const SCENARIOS: Record<string, Scenario> = {
  "home-empty": {},
  "home-one-set": { fixture: "unsolved" },
  "home-history": { fixture: "history" },
  "home-banner": { fixture: "history", simulation: BANNER },
  "home-unsaved": {
    fixture: "oneQuestion",
    simulation: STORAGE_FULL,
    steps: [...NEW_RESULTS, pressButton("results.home")],
  },
  "new-set": { fixture: "history", steps: NEW_SET },
  "new-set-target-dialog": { steps: TARGET_DIALOG },
  "new-set-targeted": {
    fixture: "history",
    steps: [pressButton("recommendation.makeSet")],
  },
  "new-set-write-failed": {
    simulation: STORAGE_FULL,
    steps: [...NEW_SET, pressButton("newSet.generate")],
  },
  preview: { fixture: "unsolved", steps: PREVIEW },
  "preview-one-question": { fixture: "oneQuestion", steps: PREVIEW },
  "preview-30-questions": { fixture: "thirtyElapsed", steps: PREVIEW },
  "preview-banner": { fixture: "mixed", simulation: BANNER, steps: PREVIEW },
  "preview-interrupted": { fixture: "interrupted", steps: PREVIEW },
  "preview-delete-dialog": {
    fixture: "unsolved",
    steps: [...PREVIEW, pressButton("setPreview.delete")],
  },
  "solving-hour": { fixture: "oneQuestion", steps: SOLVING },
  "solving-five": { fixture: "minuteNumbers", steps: ANSWER },
  "solving-elapsed": { fixture: "longPrompt", steps: ANSWER },
  "solving-exit-hint": {
    fixture: "unsolved",
    steps: [...SOLVING, pressButton("solving.holdToLeave")],
  },
  "solving-unsaved": {
    fixture: "longPrompt",
    simulation: STORAGE_FULL,
    steps: [...ANSWER, pressButton("solving.next")],
  },
  "hand-back": { fixture: "oneQuestion", steps: HAND_BACK },
  results: { fixture: "mixed", steps: RESULTS },
  "results-all-right": { fixture: "allRight", steps: RESULTS },
  "results-all-wrong": { fixture: "allWrong", steps: RESULTS },
  "results-abandoned": { fixture: "abandoned", steps: RESULTS },
  "results-unsaved": {
    fixture: "oneQuestion",
    simulation: STORAGE_FULL,
    steps: NEW_RESULTS,
  },
  explanation: { fixture: "mixed", steps: EXPLANATION },
  "explanation-swapped": {
    fixture: "mixed",
    steps: [...RESULTS, pressQuestion(3)],
  },
  "explanation-miscount": { fixture: "miscount", steps: EXPLANATION },
  "explanation-elapsed": { fixture: "allWrong", steps: EXPLANATION },
  "explanation-other": { fixture: "numeralAsMinutes", steps: EXPLANATION },
  mistakes: { fixture: "history", steps: MISTAKES },
  "mistakes-levels": { fixture: "history", steps: [...MISTAKES, scrollToEnd] },
  "mistakes-empty": { steps: MISTAKES },
  "mistakes-all-right": { fixture: "allRight", steps: MISTAKES },
  export: {
    fixture: "minuteNumbers",
    steps: [...EXPORT, waitForButton("export.share")],
  },
  "export-running": {
    fixture: "thirtyElapsed",
    simulation: { export: "slow" },
    steps: EXPORT,
  },
  "export-failed": {
    fixture: "unsolved",
    simulation: { export: "failed" },
    steps: EXPORT,
  },
  paper: { fixture: "unsolved", steps: PAPER_BLANK },
  "paper-answer-dialog": { fixture: "longPrompt", steps: PAPER_DIALOG },
  "paper-discard-dialog": {
    fixture: "oneQuestion",
    steps: [...PAPER_BLANK, pressButton("common.back")],
  },
  settings: { steps: [...SETTINGS, toggleSwitch("reminder.title")] },
  "settings-permission-denied": {
    simulation: { permission: "denied" },
    steps: [...SETTINGS, toggleSwitch("reminder.title")],
  },
  "settings-time-dialog": {
    steps: [...SETTINGS, pressButton("reminder.time")],
  },
  "settings-language-dialog": {
    steps: [...SETTINGS, pressButton("settings.language")],
  },
  "settings-theme-dialog": {
    steps: [...SETTINGS, pressButton("settings.theme")],
  },
  "settings-clear-dialog": {
    steps: [...SETTINGS, pressButton("clearRecords.title")],
  },
  about: { steps: ABOUT },
  privacy: { steps: [...ABOUT, pressButton("privacy.title")] },
  licenses: { steps: LICENSES },
  "license-text": { steps: [...LICENSES, pressFirstRow] },
  "error-database": { simulation: { database: "unreadable" } },
  "error-schema-version": { simulation: { database: "newer" } },
  "error-render": {
    steps: [
      waitForButton("mistakes.title"),
      changeSimulation({ database: "unreadable" }),
      ...MISTAKES,
    ],
  },
};

/** Brings the open preview, whose locale is `language`, into the state `scenario`. */
export async function runScenario(
  page: Page,
  { fixture, simulation, steps = [] }: Scenario,
  language: Language,
): Promise<void> {
  const { t } = createI18n(language);
  await resetPreview(page, fixture && FIXTURES[fixture], simulation);
  for (const runStep of steps) {
    await runStep(page, t);
  }
  // Removes the hover state, which a touch screen does not have.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
