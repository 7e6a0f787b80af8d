import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from "@dr.pogodin/react-native-fs";
import { Platform, type View } from "react-native";
import Share from "react-native-share";
import { captureRef } from "react-native-view-shot";

import type { ImageExporter } from "../types";

const IMAGE_DIRECTORY = `${CachesDirectoryPath}/worksheets`;

/** "Save Image" would request a photo permission. Only the raw name matches. */
const SAVE_IMAGE_ACTIVITY = "com.apple.UIKit.activity.SaveToCameraRoll";

async function deleteImages(): Promise<void> {
  // unlink rejects if the path is missing.
  if (await exists(IMAGE_DIRECTORY)) {
    await unlink(IMAGE_DIRECTORY);
  }
}

async function captureImage(view: View): Promise<string> {
  await deleteImages();
  // `width` and `height` are omitted: Android would only rescale the bitmap,
  // and iOS would multiply them by the pixel ratio.
  const base64Png = await captureRef(view, {
    format: "png",
    // A "tmpfile" can be in the external cache, which the share sheet cannot read.
    result: "base64",
    // The default iOS renderer can return a blank image for a large view.
    useRenderInContext: Platform.OS === "ios",
  });
  // Receiving apps cache by URL, so every export has a new file name.
  const imagePath = `${IMAGE_DIRECTORY}/tocki-${Date.now()}.png`;
  await mkdir(IMAGE_DIRECTORY);
  await writeFile(imagePath, base64Png, "base64");
  return `file://${imagePath}`;
}

async function shareImage(imageUrl: string): Promise<void> {
  const options = { url: imageUrl, type: "image/png", failOnCancel: false };
  if (Platform.OS === "android") {
    // The promise resolves before the receiving app has read the file, so the
    // file remains until the next launch or export.
    await Share.open(options);
    return;
  }
  try {
    await Share.open({
      ...options,
      excludedActivityTypes: [SAVE_IMAGE_ACTIVITY],
    });
  } finally {
    await deleteImages();
  }
}

export function createImageExporter(): ImageExporter {
  return { captureImage, shareImage, deleteImages };
}
