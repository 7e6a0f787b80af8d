import { screen } from "@testing-library/react-native";

import { renderApp, restartApp } from "../../support/renderApp";
import { advanceTime, returnToForeground } from "../../support/systemEvents";
import { dumpTables } from "../../support/testDatabase";
import {
  enterTime,
  getButton,
  pressButtons,
  pressControl,
} from "../../support/userActions";

let database;
let reminderScheduler;

beforeEach(async () => {
  ({ database, reminderScheduler } = await renderApp());
  await pressButtons("Settings");
});

function getSwitch() {
  return screen.getByRole("switch", { name: "Daily reminder" });
}

async function toggleReminder() {
  await pressControl("switch", "Daily reminder");
}

it("requests no permission before the switch is turned on", async () => {
  await returnToForeground();

  expect(reminderScheduler.requestPermission).not.toHaveBeenCalled();
});

it("schedules the reminder when the switch is turned on", async () => {
  await toggleReminder();

  expect(getSwitch()).toBeChecked();
  expect(reminderScheduler.scheduledReminder).toMatchObject({
    time: "17:00",
    title: "Time for clocks!",
  });
});

it("cancels the reminder when the switch is turned off", async () => {
  await toggleReminder();
  await toggleReminder();

  expect(reminderScheduler.scheduledReminder).toBeNull();
});

it("ends cancelled if the switch is turned off during a slow schedule call", async () => {
  const scheduleReminder = reminderScheduler.schedule.getMockImplementation();
  reminderScheduler.schedule.mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 3000));
    await scheduleReminder(...parameters);
  });

  await toggleReminder();
  await toggleReminder();
  await advanceTime(3000);

  expect(reminderScheduler.scheduledReminder).toBeNull();
});

it("replaces the reminder when the time changes", async () => {
  await toggleReminder();

  await pressButtons("Reminder time, 5:00 PM");
  enterTime("7:30");
  await pressControl("radio", "AM");
  await pressButtons("OK");

  expect(getButton("Reminder time, 7:30 AM")).toBeVisible();
  expect(reminderScheduler.scheduledReminder.time).toBe("07:30");
});

it("replaces the reminder when the language changes", async () => {
  await toggleReminder();

  await pressButtons(/^Language/);
  await pressControl("radio", "한국어");

  expect(reminderScheduler.scheduledReminder.title).toBe(
    "시계 연습을 해 볼까요?",
  );
});

it("schedules the reminder again at launch", async () => {
  await toggleReminder();

  const restartedApp = await restartApp(database);

  expect(restartedApp.reminderScheduler.scheduledReminder.time).toBe("17:00");
});

it("schedules the reminder again on return to the foreground", async () => {
  await toggleReminder();

  await returnToForeground();

  expect(reminderScheduler.schedule).toHaveBeenCalledTimes(2);
});

it("changes no stored value after a denial", async () => {
  const expectedTables = dumpTables(database);
  reminderScheduler.permission = "denied";

  await toggleReminder();

  expect(dumpTables(database)).toEqual(expectedTables);
});

it("links to the system settings after a denial", async () => {
  reminderScheduler.permission = "denied";
  await toggleReminder();

  await pressButtons("Open phone settings");

  expect(reminderScheduler.openSystemSettings).toHaveBeenCalledTimes(1);
});

it.each(["requestPermission", "schedule"])(
  "reverts the switch with a note if %s rejects",
  async (methodName) => {
    reminderScheduler[methodName].mockRejectedValue(
      new Error("Native failure"),
    );

    await toggleReminder();

    expect(getSwitch()).not.toBeChecked();
    expect(
      screen.getByText("Could not change the reminder — try again."),
    ).toBeVisible();
  },
);

it("schedules nothing if the setting cannot be stored", async () => {
  database.failCommits();

  await toggleReminder();

  expect(getSwitch()).not.toBeChecked();
  expect(reminderScheduler.scheduledReminder).toBeNull();
});

it.each([
  ["available", () => {}],
  ["full", () => database.failCommits()],
])(
  "turns the switch off when the permission is revoked and storage is %s",
  async (_storageState, prepareStorage) => {
    await toggleReminder();
    prepareStorage();

    reminderScheduler.permission = "denied";
    await returnToForeground();

    expect(getSwitch()).not.toBeChecked();
  },
);

it("removes the denial note once the permission is granted in the system settings", async () => {
  reminderScheduler.permission = "denied";
  await toggleReminder();

  reminderScheduler.permission = "granted";
  await returnToForeground();

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});
