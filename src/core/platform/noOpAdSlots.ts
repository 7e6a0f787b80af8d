import type { AdSlots } from "./types";

/** The release implementation: Tocki includes no ad vendor. */
export const noOpAdSlots: AdSlots = {
  showBanner: () => null,
  showInterstitial: async () => "skipped",
};
