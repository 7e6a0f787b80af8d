import notifications, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from "react-native-notify-kit";

import { createReminderScheduler } from "../../../../src/core/platform/device/createReminderScheduler";

jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);

const CONTENT = { title: "Title", body: "Body", channelName: "Channel" };

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date("2027-01-09T10:00") });
  scheduler = createReminderScheduler();
});

it("registers a background event handler", () => {
  expect(notifications.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it("schedules an inexact daily alarm under a fixed id", async () => {
  await scheduler.schedule("17:00", CONTENT);

  expect(notifications.createTriggerNotification).toHaveBeenCalledWith(
    {
      id: "practice-reminder",
      title: "Title",
      body: "Body",
      android: {
        channelId: "practice-reminder",
        smallIcon: "ic_notification",
        pressAction: { id: "default" },
      },
      ios: { sound: "default" },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: new Date("2027-01-09T17:00").getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});

it.each(["09:00", "10:00"])(
  "starts tomorrow for %s, which is not in the future",
  async (timeHHmm) => {
    await scheduler.schedule(timeHHmm, CONTENT);

    const [, trigger] = notifications.createTriggerNotification.mock.lastCall;
    expect(new Date(trigger.timestamp)).toEqual(
      new Date(`2027-01-10T${timeHHmm}`),
    );
  },
);

it("cancels the notification by its id", async () => {
  await scheduler.cancel();

  expect(notifications.cancelNotification).toHaveBeenCalledWith(
    "practice-reminder",
  );
});

it.each([
  ["AUTHORIZED", "granted"],
  ["PROVISIONAL", "granted"],
  ["DENIED", "denied"],
  ["NOT_DETERMINED", "denied"],
])("maps authorization status %s to %s", async (statusName, expected) => {
  notifications.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  await expect(scheduler.requestPermission()).resolves.toBe(expected);
});

it("reports a blocked Android channel as denied", async () => {
  notifications.isChannelBlocked.mockResolvedValueOnce(true);

  await expect(scheduler.getPermission()).resolves.toBe("denied");
});

it("reads the permission without a prompt", async () => {
  await scheduler.getPermission();

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});
