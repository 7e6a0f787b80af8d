import { existsSync } from "node:fs";
import { basename, dirname, join } from "node:path";

import sharp from "sharp";

import {
  ASSET_CATALOG_DIRECTORY,
  getBuildPhaseFileNames,
  getBuildSettingValues,
  getXcodeObjects,
  INFO_PLIST_PATH,
  readPlist,
  removeQuotes,
  xcodeSections,
} from "./support/iosProject";
import {
  findFiles,
  getAttributeValues,
  readJson,
  readText,
  readXml,
} from "./support/projectFiles";

function findMissingFiles(filePaths) {
  return filePaths.filter((filePath) => !existsSync(filePath));
}

describe("Xcode project", () => {
  it("defines every object id that it references", () => {
    const definedIds = Object.values(xcodeSections).flatMap(Object.keys);
    const referencedIds =
      JSON.stringify(xcodeSections).match(/\b[0-9A-F]{24}\b/g);

    expect(referencedIds.filter((id) => !definedIds.includes(id))).toEqual([]);
  });

  it("references only files that exist or that CocoaPods generates", () => {
    const filePaths = getXcodeObjects("PBXFileReference")
      .filter(({ sourceTree }) => sourceTree !== "BUILT_PRODUCTS_DIR")
      .filter(({ path }) => !path.includes("Target Support Files"))
      .map(({ path }) => join("ios", removeQuotes(path)));

    expect(findMissingFiles(filePaths)).toEqual([]);
  });

  it("compiles every Swift file", () => {
    const fileNames = findFiles("ios/Tocki", /\.swift$/).map((filePath) =>
      basename(filePath),
    );

    expect(getBuildPhaseFileNames("PBXSourcesBuildPhase").sort()).toEqual(
      fileNames.sort(),
    );
  });

  it.each([
    "Images.xcassets",
    "InfoPlist.strings",
    "LaunchScreen.storyboard",
    "PrivacyInfo.xcprivacy",
  ])("bundles %s", (fileName) => {
    expect(getBuildPhaseFileNames("PBXResourcesBuildPhase")).toContain(
      fileName,
    );
  });

  it("defines every target that the scheme references", () => {
    const scheme = readXml(
      "ios/Tocki.xcodeproj/xcshareddata/xcschemes/Tocki.xcscheme",
    );
    const targetIds = getAttributeValues(
      scheme,
      "BuildableReference",
      "BlueprintIdentifier",
    );

    expect(Object.keys(xcodeSections.PBXNativeTarget)).toEqual(
      expect.arrayContaining(targetIds),
    );
  });

  it("targets iPhone and iPad", () => {
    expect(getBuildSettingValues("TARGETED_DEVICE_FAMILY")).toEqual(['"1,2"']);
  });

  it("emits a source map, which removes debug information from the bytecode", () => {
    expect(readText("ios/.xcode.env")).toMatch(/^export SOURCEMAP_FILE=/m);
  });
});

describe("asset catalog", () => {
  it("references only images that exist", () => {
    const imagePaths = findFiles(
      ASSET_CATALOG_DIRECTORY,
      /Contents\.json$/,
    ).flatMap((contentsPath) =>
      (readJson(contentsPath).images ?? [])
        .filter((image) => image.filename)
        .map((image) => join(dirname(contentsPath), image.filename)),
    );

    expect(findMissingFiles(imagePaths)).toEqual([]);
  });

  it("has a 1024 px app icon without an alpha channel", async () => {
    const metadata = await sharp(
      `${ASSET_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    ).metadata();

    expect(metadata).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

describe("Info.plist", () => {
  const infoPlist = readPlist(INFO_PLIST_PATH);

  it.each([
    "UISupportedInterfaceOrientations",
    "UISupportedInterfaceOrientations~ipad",
  ])("lists portrait and landscape in %s", (key) => {
    expect(infoPlist[key]).toEqual(
      expect.arrayContaining([
        "UIInterfaceOrientationLandscapeLeft",
        "UIInterfaceOrientationLandscapeRight",
        "UIInterfaceOrientationPortrait",
      ]),
    );
  });

  it("lets react-native-screens control the status bar", () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it("declares a single scene with SceneDelegate", () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: "$(PRODUCT_MODULE_NAME).SceneDelegate" },
        ],
      },
    });
  });
});
