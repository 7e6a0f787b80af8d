import { useSetAtom } from "jotai";
import { useMemo } from "react";

import { updateSettingsAtom } from "../atoms/settingsAtoms";
import { readSettings } from "../core/storage/settingsRepository";
import type { Settings } from "../models/Settings";
import { useStorage } from "./useStorage";

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const storage = useStorage();
  const settings = useMemo(() => readSettings(storage.database), [storage]);
  return [settings, useSetAtom(updateSettingsAtom)];
}
