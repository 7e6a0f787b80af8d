import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { applyTimeout } from "../core/platform/applyTimeout";
import { useServices } from "./useServices";

const INTERSTITIAL_TIMEOUT_MS = 3000;

/**
 * Returns a function that requests an interstitial and resolves within 3 s.
 * The timeout and the loss of focus both abort the request, so a slow ad never
 * appears over a later screen.
 */
export function useInterstitial(): () => Promise<"shown" | "skipped"> {
  const { adSlots } = useServices();
  const controllerRef = useRef<AbortController>(null);

  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  return async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      return await applyTimeout(
        adSlots.showInterstitial(controller.signal),
        INTERSTITIAL_TIMEOUT_MS,
      );
    } catch {
      controller.abort();
      return "skipped";
    }
  };
}
