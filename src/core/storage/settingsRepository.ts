import type { Settings } from "../../models/Settings";
import type { SqlDatabase } from "../platform/types";
import { selectOneRow } from "./selectOneRow";
import type { SqlRow } from "./types";

export function readSettings(database: SqlDatabase): Settings {
  const row = selectOneRow<SqlRow<Settings>>(
    database,
    `SELECT reminder_on AS reminderOn, reminder_time AS reminderTime,
       default_minute_numbers AS defaultMinuteNumbers,
       last_level_used AS lastLevelUsed,
       include_answer_key AS includeAnswerKey, language, theme
     FROM settings`,
  );
  return {
    ...row,
    reminderOn: Boolean(row.reminderOn),
    defaultMinuteNumbers: Boolean(row.defaultMinuteNumbers),
    includeAnswerKey: Boolean(row.includeAnswerKey),
  };
}

export function updateSettings(
  database: SqlDatabase,
  changes: Partial<Settings>,
): void {
  const settings = { ...readSettings(database), ...changes };
  database.executeSql(
    `UPDATE settings SET reminder_on = ?, reminder_time = ?,
       default_minute_numbers = ?, last_level_used = ?,
       include_answer_key = ?, language = ?, theme = ?`,
    [
      Number(settings.reminderOn),
      settings.reminderTime,
      Number(settings.defaultMinuteNumbers),
      settings.lastLevelUsed,
      Number(settings.includeAnswerKey),
      settings.language,
      settings.theme,
    ],
  );
}
