// Hermes has no Intl.PluralRules, which i18next needs to select plural keys.
import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import {
  type Language,
  type LanguagePreference,
  LANGUAGES,
} from "../../models/Settings";
import type { DeviceLocale } from "../platform/types";
import en from "./locales/en.json";
import ko from "./locales/ko.json";

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function resolveLanguage(
  preference: LanguagePreference,
  deviceLocale: DeviceLocale,
): Language {
  return preference === "system"
    ? (deviceLocale.languageCodes.find(isLanguage) ?? "en")
    : preference;
}

/** Returns an instance that is initialised synchronously. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return i18n;
}
