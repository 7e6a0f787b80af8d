import { screen } from "@testing-library/react-native";

import { version } from "../../../package.json";
import { darkPalette } from "../../../src/theme/palettes";
import { renderApp, renderAppWithAnswers } from "../../support/renderApp";
import { returnToForeground } from "../../support/systemEvents";
import { BEFORE_HOUR_PAIR, selectRows } from "../../support/testDatabase";
import {
  getButton,
  pressButtons,
  pressControl,
  queryHeading,
} from "../../support/userActions";

it("applies the default for minute numbers to New set", async () => {
  await renderApp();
  await pressButtons("Settings");

  await pressControl("switch", "Minute numbers");
  await pressButtons("Back", "New set");

  expect(screen.getByRole("switch", { name: "Minute numbers" })).toBeChecked();
});

it("translates the screens lower in the stack when the language changes", async () => {
  await renderApp();
  await pressButtons("Settings", /^Language/);

  await pressControl("radio", "한국어");
  await pressButtons("뒤로");

  expect(getButton("새 세트")).toBeVisible();
});

it("follows a change of the device language", async () => {
  const { getDeviceLocale } = await renderApp();

  getDeviceLocale.mockReturnValue({
    languageCodes: ["fr", "ko"],
    uses24HourClock: false,
  });
  await returnToForeground();

  expect(queryHeading("토키")).toBeVisible();
});

it("applies the dark theme on a light device", async () => {
  await renderApp();
  await pressButtons("Settings", /^Theme/);

  await pressControl("radio", "Dark");

  expect(queryHeading("Settings")).toHaveStyle({
    color: darkPalette.onSurface,
  });
});

it("edits the reminder time on the device's 24-hour clock", async () => {
  await renderApp({ uses24HourClock: true });

  await pressButtons("Settings", "Reminder time, 17:00", "Increase hour", "OK");

  expect(getButton("Reminder time, 18:00")).toBeVisible();
});

describe("Clear all records", () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderAppWithAnswers([BEFORE_HOUR_PAIR]));
    await pressButtons("Settings", /^Clear all records/);
  });

  it("deletes nothing if cancelled", async () => {
    await pressButtons("Cancel");

    expect(selectRows(database, "responses")).toHaveLength(1);
  });

  it("keeps the sets by default", async () => {
    await pressButtons("Clear");

    expect(selectRows(database, "responses")).toEqual([]);
    expect(selectRows(database, "problem_sets")).toHaveLength(1);
  });

  it("deletes the sets on request", async () => {
    await pressControl("checkbox", "Delete the sets too");
    await pressButtons("Clear");

    expect(selectRows(database, "problem_sets")).toEqual([]);
  });
});

describe("About", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButtons("Settings", /^About Tocki/);
  });

  it.each([
    `Version ${version}`,
    /independent of any education authority/,
    /Korean 2022/,
  ])("shows %s", (text) => {
    expect(screen.getByText(text)).toBeVisible();
  });

  it("opens the privacy policy", async () => {
    await pressButtons("Privacy policy");

    expect(
      screen.getByText(/no account, no server and no analytics/),
    ).toBeVisible();
  });

  it("opens a dependency's license text", async () => {
    await pressButtons("Open-source licences", /^@babel/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
  });
});
