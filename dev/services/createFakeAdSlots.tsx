import { StyleSheet, Text } from "react-native";

import type { AdSlots } from "../../src/core/platform/types";
import { waitForDelay } from "./waitForDelay";

/** Longer than the app's 3 s timeout. */
const SLOW_LOAD_MS = 5000;

export type AdMode = "none" | "shown" | "slow" | "failed";

/** @param presentInterstitial Displays the ad and resolves when it is closed. */
export function createFakeAdSlots(
  getMode: () => AdMode,
  presentInterstitial: () => Promise<void>,
): AdSlots {
  return {
    showBanner: () =>
      getMode() === "shown" && (
        <Text allowFontScaling={false} style={styles.banner}>
          Sample banner ad
        </Text>
      ),

    async showInterstitial(signal) {
      const mode = getMode();
      if (mode === "failed") {
        throw new Error("Simulated ad request failure");
      }
      if (mode === "slow") {
        await waitForDelay(SLOW_LOAD_MS);
      }
      if (mode === "none" || signal.aborted) {
        return "skipped";
      }
      await presentInterstitial();
      return "shown";
    },
  };
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: "#2B2B2B",
    color: "#FFFFFF",
    lineHeight: 50,
    textAlign: "center",
  },
});
