import { domToPng } from "modern-screenshot";

import type { ImageExporter } from "../../src/core/platform/types";
import { PAGE_PIXEL_SIZE } from "../../src/core/worksheet/pageGeometry";
import { readSimulation } from "../previewStorage";
import { waitForDelay } from "./waitForDelay";

const SLOW_CAPTURE_MS = 10_000;

/** The library truncates `size × scale`; the extra half pixel makes that exact. */
function convertToCssPixels(pixelCount: number): number {
  return (pixelCount + 0.5) / devicePixelRatio;
}

/** Captures the view's DOM element and downloads the PNG. */
export const previewImageExporter: ImageExporter = {
  async captureImage(view) {
    const mode = readSimulation().export;
    if (mode === "failed") {
      throw new Error("Simulated capture failure");
    }
    if (mode === "slow") {
      await waitForDelay(SLOW_CAPTURE_MS);
    }
    return domToPng(view as unknown as HTMLElement, {
      width: convertToCssPixels(PAGE_PIXEL_SIZE.width),
      height: convertToCssPixels(PAGE_PIXEL_SIZE.height),
      scale: devicePixelRatio,
    });
  },

  async shareImage(imageUrl) {
    const link = document.createElement("a");
    link.href = imageUrl;
    link.download = "tocki-worksheet.png";
    link.click();
  },

  // A data URL has no file to delete.
  deleteImages: async () => {},
};
