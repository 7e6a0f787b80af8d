import type { LevelId } from "./Level";

export const LANGUAGES = ["en", "ko"] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  reminderOn: boolean;
  /** Local time as "HH:mm". */
  reminderTime: string;
  defaultMinuteNumbers: boolean;
  lastLevelUsed: LevelId;
  includeAnswerKey: boolean;
  language: LanguagePreference;
  theme: ThemePreference;
}
