import { addSeconds } from "date-fns/addSeconds";
import { Linking } from "react-native";
import notifications, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from "react-native-notify-kit";

import { getNextOccurrence } from "../../time/timeOfDay";
import type {
  PermissionStatus,
  ReminderContent,
  ReminderScheduler,
} from "../types";

/** Identifies both the Android channel and the single notification. */
const REMINDER_ID = "practice-reminder";

/** The library rejects a timestamp that has passed by the time it is validated. */
const MIN_LEAD_SECONDS = 2;

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifications.getNotificationSettings();
  const isGranted =
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifications.isChannelBlocked(REMINDER_ID));
  return isGranted ? "granted" : "denied";
}

async function requestPermission(): Promise<PermissionStatus> {
  await notifications.requestPermission({ badge: false, carPlay: false });
  return getPermission();
}

async function scheduleReminder(
  timeHHmm: string,
  { title, body, channelName }: ReminderContent,
): Promise<void> {
  const channelId = await notifications.createChannel({
    id: REMINDER_ID,
    name: channelName,
    sound: "default",
  });
  const earliestDate = addSeconds(new Date(), MIN_LEAD_SECONDS);

  await notifications.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      android: {
        channelId,
        smallIcon: "ic_notification",
        pressAction: { id: "default" },
      },
      ios: { sound: "default" },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(timeHHmm, earliestDate).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createReminderScheduler(): ReminderScheduler {
  // The library requires a handler. A press only opens the app, so it is empty.
  notifications.onBackgroundEvent(async () => {});

  return {
    requestPermission,
    getPermission,
    schedule: scheduleReminder,
    cancel: () => notifications.cancelNotification(REMINDER_ID),
    openSystemSettings: () => Linking.openSettings(),
  };
}
