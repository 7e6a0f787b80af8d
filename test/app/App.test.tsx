import { fireEvent, screen } from "@testing-library/react-native";

import { insertSampleSet } from "../../dev/sampleData/sampleRecords";
import { renderApp, waitForRootLayout } from "../support/renderApp";
import { advanceTime } from "../support/systemEvents";
import { openEmptyDatabase, openTestDatabase } from "../support/testDatabase";
import {
  getButton,
  pressButtons,
  queryHeading,
  SET_ROW_NAME,
} from "../support/userActions";

describe("startup", () => {
  it("opens the records on a retry after the database failed to open", async () => {
    const database = await openTestDatabase();
    insertSampleSet(database);
    const openDatabase = jest
      .fn()
      .mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"))
      .mockResolvedValue(database);
    await renderApp({ openDatabase });

    await pressButtons("Try again");
    await waitForRootLayout();

    expect(getButton(SET_ROW_NAME)).toBeVisible();
  });

  it("reports a corrupt database file and attempts no write", async () => {
    const database = await openEmptyDatabase(Buffer.alloc(4096, "corrupt"));
    const executeSql = jest.spyOn(database, "executeSql");

    await renderApp({ database });

    expect(queryHeading("Could not open your records")).toBeVisible();
    expect(executeSql.mock.calls).toEqual([["PRAGMA user_version"]]);
  });

  it("reports a newer schema version and leaves the file unchanged", async () => {
    const database = await openTestDatabase();
    database.executeSql("PRAGMA user_version = 99");
    const file = Buffer.from(database.connection.export());

    await renderApp({ database });

    expect(queryHeading("Tocki needs an update")).toBeVisible();
    expect(file.equals(database.connection.export())).toBe(true);
  });
});

it("shows a failure screen for a render error and recovers on a retry", async () => {
  const { database } = await renderApp();
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => {});
  database.failStatements(() => true);

  await pressButtons("Mistakes");
  await waitForRootLayout();
  expect(queryHeading("Something went wrong")).toBeVisible();

  database.stopFailing();
  await pressButtons("Try again");
  await waitForRootLayout();
  expect(queryHeading("Tocki")).toBeVisible();
});

describe("second tap of a double tap", () => {
  async function tapInSuccession(firstName, secondName) {
    fireEvent.press(getButton(firstName));
    await advanceTime(200);
    await pressButtons(secondName);
  }

  it("does not press the next screen's pinned button", async () => {
    await renderApp();
    await pressButtons("New set");

    await tapInSuccession("Generate", "Export page");

    expect(getButton("Hand over")).toBeVisible();
  });

  it("does not confirm the dialog that the first tap opened", async () => {
    await renderApp();
    await pressButtons("Settings");

    await tapInSuccession(/^Clear all records/, "Clear");

    expect(screen.getByText("Clear all records?")).toBeOnTheScreen();
  });

  it("does not press the control behind a closed dialog", async () => {
    await renderApp();
    await pressButtons("Settings", /^Clear all records/);

    await tapInSuccession("Clear", /^About Tocki/);

    expect(queryHeading("Settings")).toBeVisible();
  });
});
