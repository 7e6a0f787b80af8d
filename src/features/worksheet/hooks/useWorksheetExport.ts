import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import type { View } from "react-native";

import { applyTimeout } from "../../../core/platform/applyTimeout";
import { useExclusiveAction } from "../../../hooks/useExclusiveAction";
import { useInterstitial } from "../../../hooks/useInterstitial";
import { useServices } from "../../../hooks/useServices";

const CAPTURE_TIMEOUT_MS = 15_000;

interface CaptureRequest {
  resolveView(view: View): void;
}

interface WorksheetExport {
  status: "idle" | "running" | "failed";
  /** While not null, the screen must mount the full-size page and resolve its view. */
  captureRequest: CaptureRequest | null;
  exportWorksheet(): void;
}

function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Exports once on mount, after the interstitial. Later exports show no ad. */
export function useWorksheetExport(): WorksheetExport {
  const navigation = useNavigation();
  const { imageExporter } = useServices();
  const showInterstitial = useInterstitial();
  const [status, setStatus] = useState<WorksheetExport["status"]>("running");
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(
    null,
  );

  async function capturePage(): Promise<string> {
    const view = await new Promise<View>((resolveView) =>
      setCaptureRequest({ resolveView }),
    );
    // The native views are drawn one frame after their layout event.
    await waitForNextFrame();
    return imageExporter.captureImage(view);
  }

  const exportWorksheet = useExclusiveAction(async () => {
    setStatus("running");
    try {
      const imageUrl = await applyTimeout(
        capturePage(),
        CAPTURE_TIMEOUT_MS,
      ).finally(() => setCaptureRequest(null));
      if (navigation.isFocused()) {
        await imageExporter.shareImage(imageUrl);
      }
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  });

  const runInitialExport = useEffectEvent(async () => {
    await showInterstitial();
    await exportWorksheet();
  });

  useEffect(() => {
    runInitialExport();
  }, []);

  return { status, captureRequest, exportWorksheet };
}
