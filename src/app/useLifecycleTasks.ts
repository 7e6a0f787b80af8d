import { useAtomValue, useStore } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";

import { snackbarMessageAtom } from "../atoms/interfaceAtoms";
import {
  activeReminderTimeAtom,
  synchronizeReminderAtom,
} from "../atoms/reminderAtoms";
import { deviceLocaleAtom, languageAtom } from "../atoms/settingsAtoms";
import {
  flushPendingAttemptsAtom,
  invalidateQueriesAtom,
} from "../atoms/storageAtoms";
import { useServices } from "../hooks/useServices";

/** Runs the tasks that belong to launch and to each return to the foreground. */
export function useLifecycleTasks(): void {
  const store = useStore();
  const { imageExporter } = useServices();
  const reminderTime = useAtomValue(activeReminderTimeAtom);
  const language = useAtomValue(languageAtom);

  useEffect(() => {
    imageExporter
      .deleteImages()
      .catch(() => store.set(snackbarMessageAtom, "export.cleanupFailed"));
  }, [imageExporter, store]);

  useEffect(() => {
    store.set(synchronizeReminderAtom);
  }, [language, reminderTime, store]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      // In the background, free space, the date, the locale, the time zone and
      // the notification permission can all change.
      if (appState === "active") {
        store.set(flushPendingAttemptsAtom);
        store.set(invalidateQueriesAtom);
        store.set(deviceLocaleAtom);
        store.set(synchronizeReminderAtom);
      }
    });
    return () => subscription.remove();
  }, [store]);
}
