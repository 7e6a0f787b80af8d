import { getAutolinkedDependencies } from "../../scripts/native/reactNativeCli";
import {
  MAIN_MANIFEST_PATH,
  readManifestAttribute,
  RESOURCE_DIRECTORY,
} from "./support/androidProject";
import {
  findElements,
  findFiles,
  getAttributeValues,
  readXml,
} from "./support/projectFiles";

const libraryManifestPaths = [
  "node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml",
  ...getAutolinkedDependencies().flatMap(({ platforms }) =>
    findFiles(`${platforms.android.sourceDir}/src`, /AndroidManifest\w*\.xml$/),
  ),
];

/** `manifestPaths` is ordered from the lowest merge priority to the highest. */
function mergePermissions(manifestPaths) {
  const permissions = new Set();
  const elements = manifestPaths
    .flatMap((manifestPath) => findElements(readXml(manifestPath), "*"))
    .filter((element) => element.tagName.startsWith("uses-permission"));
  for (const element of elements) {
    const permission = element.getAttribute("android:name");
    if (element.getAttribute("tools:node") === "remove") {
      permissions.delete(permission);
    } else {
      permissions.add(permission);
    }
  }
  return [...permissions].sort();
}

it("merges only allowlisted permissions into the release build", () => {
  const permissions = mergePermissions([
    ...libraryManifestPaths,
    MAIN_MANIFEST_PATH,
    "android/app/src/release/AndroidManifest.xml",
  ]);

  expect(permissions).toEqual([
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
    "android.permission.WAKE_LOCK",
  ]);
});

it("keeps INTERNET in the debug build for Metro", () => {
  const permissions = mergePermissions([
    ...libraryManifestPaths,
    MAIN_MANIFEST_PATH,
  ]);

  expect(permissions).toContain("android.permission.INTERNET");
});

it("disables backup in the manifest", () => {
  expect(readManifestAttribute("application", "allowBackup")).toBe("false");
  expect(readManifestAttribute("application", "dataExtractionRules")).toBe(
    "@xml/data_extraction_rules",
  );
});

it.each(["cloud-backup", "device-transfer"])(
  "excludes every storage domain from %s",
  (tagName) => {
    const rules = readXml(
      `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
    );
    const [section] = findElements(rules, tagName);

    expect(getAttributeValues(section, "exclude", "domain")).toEqual([
      "database",
      "device_database",
      "device_file",
      "device_root",
      "device_sharedpref",
      "external",
      "file",
      "root",
      "sharedpref",
    ]);
  },
);
