import { noOpAdSlots } from "../noOpAdSlots";
import type { AppServices } from "../types";
import { createImageExporter } from "./createImageExporter";
import { createReminderScheduler } from "./createReminderScheduler";
import { getDeviceLocale } from "./getDeviceLocale";
import { openDatabase } from "./openDatabase";

export function createDeviceServices(): AppServices {
  return {
    openDatabase,
    getDeviceLocale,
    reminderScheduler: createReminderScheduler(),
    adSlots: noOpAdSlots,
    imageExporter: createImageExporter(),
  };
}
