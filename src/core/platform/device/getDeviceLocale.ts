import { getLocales, uses24HourClock } from "react-native-localize";

import type { DeviceLocale } from "../types";

export function getDeviceLocale(): DeviceLocale {
  return {
    languageCodes: getLocales().map((locale) => locale.languageCode),
    uses24HourClock: uses24HourClock(),
  };
}
