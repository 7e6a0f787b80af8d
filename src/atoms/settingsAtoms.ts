import { atom } from "jotai";
import { atomWithRefresh } from "jotai/utils";

import { resolveLanguage } from "../core/i18n/createI18n";
import {
  readSettings,
  updateSettings,
} from "../core/storage/settingsRepository";
import type { Settings } from "../models/Settings";
import { dependenciesAtom } from "./serviceAtoms";
import { storageStateAtom, writeStorageAtom } from "./storageAtoms";

/** Read again after every write. */
export const settingsAtom = atom((get) =>
  readSettings(get(storageStateAtom).database),
);

/** Returns whether the write committed. */
export const updateSettingsAtom = atom(
  null,
  (_get, set, changes: Partial<Settings>) =>
    set(writeStorageAtom, (database) => updateSettings(database, changes)),
);

/** Setting this atom reads the locale from the device again. */
export const deviceLocaleAtom = atomWithRefresh((get) =>
  get(dependenciesAtom).services.getDeviceLocale(),
);

export const languageAtom = atom((get) =>
  resolveLanguage(get(settingsAtom).language, get(deviceLocaleAtom)),
);

export const themePreferenceAtom = atom((get) => get(settingsAtom).theme);
