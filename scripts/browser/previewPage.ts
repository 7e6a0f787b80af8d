import type { Locator, Page } from "@playwright/test";
import initSqlJs from "sql.js";

import {
  DATABASE_STORAGE_KEY,
  type Simulation,
  SIMULATION_STORAGE_KEY,
} from "../../dev/previewStorage";
import { adaptSqlJsDatabase } from "../../dev/services/adaptSqlJsDatabase";
import type { SqlDatabase } from "../../src/core/platform/types";
import { initializeDatabase } from "../../src/core/storage/initializeDatabase";

export type DatabaseFixture = (database: SqlDatabase) => void;

export async function createDatabaseFile(
  insertRecords?: DatabaseFixture,
): Promise<Buffer> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database();
  const database = adaptSqlJsDatabase(connection);
  initializeDatabase(database);
  insertRecords?.(database);
  const file = Buffer.from(connection.export());
  connection.close();
  return file;
}

async function setStorageItem(
  page: Page,
  key: string,
  value: string,
): Promise<void> {
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), {
    key,
    value,
  });
}

export async function setSimulation(
  page: Page,
  simulation: Partial<Simulation>,
): Promise<void> {
  await setStorageItem(
    page,
    SIMULATION_STORAGE_KEY,
    JSON.stringify(simulation),
  );
}

async function waitForStartup(page: Page): Promise<void> {
  // A trial click waits until the app accepts touches.
  await page
    .getByRole("main")
    .getByRole("heading")
    .first()
    .click({ trial: true });
}

/** Reloads the open preview with the given records and simulated conditions. */
export async function resetPreview(
  page: Page,
  insertRecords?: DatabaseFixture,
  simulation: Partial<Simulation> = {},
): Promise<void> {
  const file = await createDatabaseFile(insertRecords);
  // The app's first commit must not overwrite the fixture.
  await waitForStartup(page);
  await setStorageItem(page, DATABASE_STORAGE_KEY, file.toString("base64"));
  await setSimulation(page, simulation);
  await page.reload();
  await waitForStartup(page);
}

/** Returns the first visible button whose accessible name starts with `name`. */
export function getButton(page: Page, name: string): Locator {
  return page
    .getByRole("button")
    .and(page.locator(`[aria-label^="${name}"]`))
    .first();
}

export async function pressButtons(
  page: Page,
  ...names: string[]
): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}
