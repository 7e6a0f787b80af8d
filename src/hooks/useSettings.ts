import { useAtomValue, useSetAtom } from "jotai";

import { settingsAtom, updateSettingsAtom } from "../atoms/settingsAtoms";
import type { Settings } from "../models/Settings";

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  return [useAtomValue(settingsAtom), useSetAtom(updateSettingsAtom)];
}
