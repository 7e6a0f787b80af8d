import { writeFile } from "@dr.pogodin/react-native-fs";
import { PixelRatio, Platform } from "react-native";
import Share from "react-native-share";
import { captureRef } from "react-native-view-shot";

import { createImageExporter } from "../../../../src/core/platform/device/createImageExporter";

const mockFiles = new Set();

jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async () => "UE5H"),
}));
jest.mock("react-native-share", () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock("@dr.pogodin/react-native-fs", () => ({
  CachesDirectoryPath: "/cache",
  exists: async () => mockFiles.size > 0,
  mkdir: async () => {},
  writeFile: jest.fn(async (path) => mockFiles.add(path)),
  async unlink(path) {
    if (mockFiles.size === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    mockFiles.clear();
  },
}));

const VIEW = { name: "page" };
const IMAGE_URL = expect.stringMatching(
  /^file:\/\/\/cache\/worksheets\/tocki-\d+\.png$/,
);
const exporter = createImageExporter();

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
});

async function exportImage(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  const imageUrl = await exporter.captureImage(VIEW);
  await exporter.shareImage(imageUrl);
  jest.advanceTimersByTime(1000);
  return imageUrl;
}

describe.each([2, 2.625, 3])("at pixel ratio %d", (pixelRatio) => {
  it.each([
    ["android", false],
    ["ios", true],
  ])("captures on %s without scaling", async (platform, useRenderInContext) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);

    await exportImage(platform);

    expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
      format: "png",
      result: "base64",
      useRenderInContext,
    });
  });
});

it("writes the capture to the returned URL", async () => {
  const imageUrl = await exportImage("android");

  expect(writeFile).toHaveBeenLastCalledWith(
    imageUrl.replace("file://", ""),
    "UE5H",
    "base64",
  );
});

it.each([
  ["android", {}],
  [
    "ios",
    { excludedActivityTypes: ["com.apple.UIKit.activity.SaveToCameraRoll"] },
  ],
])("opens the share sheet on %s", async (platform, platformOptions) => {
  await exportImage(platform);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: IMAGE_URL,
    type: "image/png",
    failOnCancel: false,
    ...platformOptions,
  });
});

it.each(["android", "ios"])(
  "resolves on %s if the share sheet is cancelled",
  async (platform) => {
    Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

    await expect(exportImage(platform)).resolves.toEqual(IMAGE_URL);
  },
);

it("rejects if the file cannot be written", async () => {
  writeFile.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(exportImage("android")).rejects.toThrow("ENOSPC");
});

it("deletes the file after sharing on iOS", async () => {
  await exportImage("ios");

  expect([...mockFiles]).toEqual([]);
});

it("keeps only the latest file on Android", async () => {
  await exportImage("android");

  const imageUrl = await exportImage("android");

  expect([...mockFiles]).toEqual([imageUrl.replace("file://", "")]);
});

it("uses a new file name for each export", async () => {
  expect(await exportImage("android")).not.toBe(await exportImage("android"));
});
