import { getAutolinkedDependencies } from "../../scripts/native/reactNativeCli";
import { INFO_PLIST_PATH, readPlist } from "./support/iosProject";
import { findFiles } from "./support/projectFiles";

const PRIVACY_MANIFEST_PATH = "ios/Tocki/PrivacyInfo.xcprivacy";

function readApiCategories(manifestPath) {
  return (readPlist(manifestPath).NSPrivacyAccessedAPITypes ?? []).map(
    (entry) => entry.NSPrivacyAccessedAPIType,
  );
}

it("declares no tracking and no collected data", () => {
  expect(readPlist(PRIVACY_MANIFEST_PATH)).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

it("declares the required-reason API categories of the native dependencies", () => {
  const dependencyCategories = [
    "node_modules/react-native",
    ...getAutolinkedDependencies().map((dependency) => dependency.root),
  ]
    .flatMap((directory) => findFiles(directory, /\.xcprivacy$/))
    .flatMap(readApiCategories);

  expect(new Set(readApiCategories(PRIVACY_MANIFEST_PATH))).toEqual(
    new Set(dependencyCategories),
  );
});

it("has purpose strings only for the Photos APIs that dependencies link", () => {
  const purposeKeys = Object.keys(readPlist(INFO_PLIST_PATH)).filter((key) =>
    key.endsWith("UsageDescription"),
  );

  expect(purposeKeys).toEqual([
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});
