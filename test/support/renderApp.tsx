import { render, screen } from "@testing-library/react-native";

import { insertSampleSet } from "../../dev/sampleData/sampleRecords";
import { App } from "../../src/app/App";
import { createFakeServices } from "../fakes/createFakeServices";
import {
  advanceTime,
  captureSystemListeners,
  resizeWindow,
} from "./systemEvents";
import { insertAnswers, openTestDatabase } from "./testDatabase";

export const NOW = new Date("2027-01-09T10:00:00");

/** Waits for a new root view, such as the failure screen, to accept touches. */
export async function waitForRootLayout() {
  await advanceTime(0);
  resizeWindow(390, 844);
  await advanceTime(500);
}

/** Renders the whole app with real navigation, translations and SQLite. */
export async function renderApp({
  database,
  insertRecords,
  ...serviceOptions
} = {}) {
  database ??= await openTestDatabase();
  jest.useFakeTimers({ now: NOW });
  insertRecords?.(database);
  captureSystemListeners();

  const services = createFakeServices(database, serviceOptions);
  render(<App services={services} />);
  await waitForRootLayout();
  return { database, ...services };
}

export function renderAppWithSet(setOptions, appOptions?) {
  return renderApp({
    ...appOptions,
    insertRecords: (database) => insertSampleSet(database, setOptions),
  });
}

export function renderAppWithAnswers(pairs, attemptOptions?) {
  return renderApp({
    insertRecords: (database) => insertAnswers(database, pairs, attemptOptions),
  });
}

/** Discards everything in memory, as when the system terminates the process. */
export function restartApp(database) {
  screen.unmount();
  return renderApp({ database });
}
