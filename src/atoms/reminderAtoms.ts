import { atom } from "jotai";

import { createI18n } from "../core/i18n/createI18n";
import { dependenciesAtom } from "./serviceAtoms";
import {
  languageAtom,
  settingsAtom,
  updateSettingsAtom,
} from "./settingsAtoms";

type ReminderFailure = "permissionDenied" | "schedulingFailed";

/** The reason why the reminder switch reverted, if it did. */
export const reminderFailureAtom = atom<ReminderFailure | null>(null);

/** The stored reminder time, or null if the reminder is off. */
export const activeReminderTimeAtom = atom((get) => {
  const { reminderOn, reminderTime } = get(settingsAtom);
  return reminderOn ? reminderTime : null;
});

const revertReminderAtom = atom(null, (get, set, failure: ReminderFailure) => {
  set(reminderFailureAtom, failure);
  if (get(settingsAtom).reminderOn) {
    set(updateSettingsAtom, { reminderOn: false });
  }
});

const applyReminderSettingsAtom = atom(null, async (get, set) => {
  const { reminderScheduler } = get(dependenciesAtom).services;
  try {
    const isPermitted = (await reminderScheduler.getPermission()) === "granted";
    if (isPermitted && get(reminderFailureAtom) === "permissionDenied") {
      set(reminderFailureAtom, null);
    }

    const reminderTime = get(activeReminderTimeAtom);
    if (reminderTime === null) {
      await reminderScheduler.cancel();
    } else if (!isPermitted) {
      set(revertReminderAtom, "permissionDenied");
    } else {
      const { t } = createI18n(get(languageAtom));
      await reminderScheduler.schedule(reminderTime, {
        title: t("reminder.notificationTitle"),
        body: t("reminder.notificationBody"),
        channelName: t("reminder.title"),
      });
      set(reminderFailureAtom, null);
    }
  } catch {
    set(revertReminderAtom, "schedulingFailed");
  }
});

const lastSynchronizationAtom = atom(Promise.resolve());

/**
 * Makes the scheduled notification match the settings. Calls run in sequence,
 * so a slow `schedule` cannot complete after a later `cancel`.
 */
export const synchronizeReminderAtom = atom(null, (_get, set) => {
  set(lastSynchronizationAtom, (lastSynchronization) =>
    lastSynchronization.then(() => set(applyReminderSettingsAtom)),
  );
});

/** Requests the permission and, if it is granted, stores `reminderOn`. */
export const enableReminderAtom = atom(null, async (get, set) => {
  const { reminderScheduler } = get(dependenciesAtom).services;
  try {
    if ((await reminderScheduler.requestPermission()) === "denied") {
      set(revertReminderAtom, "permissionDenied");
    } else if (set(updateSettingsAtom, { reminderOn: true })) {
      set(reminderFailureAtom, null);
    }
  } catch {
    set(revertReminderAtom, "schedulingFailed");
  }
});
