import { basename, parse } from "node:path";

import {
  MAIN_ACTIVITY_PATH,
  readManifestAttribute,
  RESOURCE_DIRECTORY,
} from "./support/androidProject";
import {
  findElements,
  findFiles,
  getAttributeValues,
  readText,
  readXml,
} from "./support/projectFiles";

/** Excludes the `abc_` prefix, which belongs to AppCompat's resources. */
const RESOURCE_REFERENCE_PATTERN = /@[a-z]+\/(?!abc_)\w+/g;

function readResourceIds(filePath) {
  const { dir: directory, name } = parse(filePath);
  const [resourceType] = basename(directory).split("-");
  return resourceType === "values"
    ? findElements(readXml(filePath), "*").map(
        (element) => `@${element.tagName}/${element.getAttribute("name")}`,
      )
    : [`@${resourceType}/${name}`];
}

describe("resources", () => {
  const resourceIds = findFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/).flatMap(
    readResourceIds,
  );

  it.each(findFiles("android/app/src", /\.xml$/))(
    "resolves every reference in %s",
    (filePath) => {
      const references =
        readXml(filePath).toString().match(RESOURCE_REFERENCE_PATTERN) ?? [];

      expect(references.filter((id) => !resourceIds.includes(id))).toEqual([]);
    },
  );

  it("defines the notification small icon", () => {
    expect(resourceIds).toContain("@drawable/ic_notification");
  });
});

describe("MainActivity", () => {
  it("does not lock the orientation", () => {
    expect(readManifestAttribute("activity", "screenOrientation")).toBeNull();
  });

  it("is not recreated by rotation, resizing or a theme change", () => {
    expect(
      readManifestAttribute("activity", "configChanges").split("|"),
    ).toEqual(
      expect.arrayContaining([
        "orientation",
        "screenLayout",
        "screenSize",
        "smallestScreenSize",
        "uiMode",
      ]),
    );
  });

  it("sets RNScreensFragmentFactory before fragments are restored", () => {
    expect(readText(MAIN_ACTIVITY_PATH)).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate\(/s,
    );
  });

  it("draws edge to edge", () => {
    expect(readText("android/gradle.properties")).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });

  it("does not mirror the layout in right-to-left locales", () => {
    expect(readManifestAttribute("application", "supportsRtl")).toBe("false");
  });
});

it("signs the release build with the release signing config", () => {
  expect(readText("android/app/build.gradle")).toMatch(
    /release \{\s+signingConfig signingConfigs\.release\s/,
  );
});

it("exposes the whole cache directory through react-native-share's FileProvider", () => {
  const paths = readXml(
    "node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml",
  );

  expect(getAttributeValues(paths, "cache-path", "path")).toContain("/");
});
