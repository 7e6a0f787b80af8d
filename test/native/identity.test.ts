import appConfig from "../../app.json";
import packageManifest from "../../package.json";
import {
  MAIN_ACTIVITY_PATH,
  readGradleSetting,
} from "./support/androidProject";
import { getBuildSettingValues } from "./support/iosProject";
import { readText } from "./support/projectFiles";

it("uses the package.json version in Gradle and Xcode", () => {
  expect(readGradleSetting("versionName")).toBe(packageManifest.version);
  expect(getBuildSettingValues("MARKETING_VERSION")).toEqual([
    packageManifest.version,
  ]);
});

it("uses the same build number in Gradle and Xcode", () => {
  expect(getBuildSettingValues("CURRENT_PROJECT_VERSION")).toEqual([
    readGradleSetting("versionCode"),
  ]);
});

it("uses the application id com.tocki.app on both platforms", () => {
  expect(readGradleSetting("applicationId")).toBe("com.tocki.app");
  expect(getBuildSettingValues("PRODUCT_BUNDLE_IDENTIFIER")).toEqual([
    "com.tocki.app",
  ]);
});

it.each([MAIN_ACTIVITY_PATH, "ios/Tocki/SceneDelegate.swift"])(
  "starts the component named in app.json from %s",
  (filePath) => {
    expect(readText(filePath)).toContain(`"${appConfig.name}"`);
  },
);
