import type {
  AppServices,
  DeviceLocale,
  PermissionStatus,
} from "../../src/core/platform/types";
import { readSimulation } from "../previewStorage";
import { createFakeAdSlots } from "./createFakeAdSlots";
import { openPreviewDatabase } from "./openPreviewDatabase";
import { presentInterstitial } from "./presentInterstitial";
import { previewImageExporter } from "./previewImageExporter";

function getDeviceLocale(): DeviceLocale {
  const timeFormat = new Intl.DateTimeFormat(navigator.language, {
    hour: "numeric",
  });
  return {
    languageCodes: navigator.languages.map(
      (tag) => new Intl.Locale(tag).language,
    ),
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}

async function getPermission(): Promise<PermissionStatus> {
  return readSimulation().permission;
}

export function createPreviewServices(): AppServices {
  return {
    openDatabase: openPreviewDatabase,
    getDeviceLocale,
    reminderScheduler: {
      requestPermission: getPermission,
      getPermission,
      schedule: async (timeHHmm, content) =>
        console.info("Reminder scheduled", timeHHmm, content),
      cancel: async () => console.info("Reminder cancelled"),
      openSystemSettings: async () => console.info("System settings opened"),
    },
    adSlots: createFakeAdSlots(() => readSimulation().ads, presentInterstitial),
    imageExporter: previewImageExporter,
  };
}
