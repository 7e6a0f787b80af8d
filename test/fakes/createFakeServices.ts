import { createFakeAdSlots } from "../../dev/services/createFakeAdSlots";
import { createFakeImageExporter } from "./createFakeImageExporter";
import { createFakeReminderScheduler } from "./createFakeReminderScheduler";

export function createFakeServices(
  database,
  {
    adMode = "none",
    languageCodes = ["en"],
    uses24HourClock = false,
    ...serviceOverrides
  },
) {
  const presentInterstitial = jest.fn(async () => {});
  const adSlots = createFakeAdSlots(() => adMode, presentInterstitial);

  return {
    openDatabase: async () => database,
    getDeviceLocale: jest.fn(() => ({ languageCodes, uses24HourClock })),
    reminderScheduler: createFakeReminderScheduler(),
    imageExporter: createFakeImageExporter(),
    adSlots: {
      showBanner: jest.fn(adSlots.showBanner),
      showInterstitial: jest.fn(adSlots.showInterstitial),
      presentInterstitial,
    },
    ...serviceOverrides,
  };
}
