import { basename } from "node:path";

import {
  readResourceValue,
  RESOURCE_DIRECTORY,
} from "./support/androidProject";
import {
  getXcodeObjects,
  INFO_PLIST_PATH,
  readInfoPlistStrings,
  readPlist,
} from "./support/iosProject";
import { findFiles, getAttributeValues, readXml } from "./support/projectFiles";

const languages = findFiles("src/core/i18n/locales", /\.json$/)
  .map((filePath) => basename(filePath, ".json"))
  .sort();

it("declares every translated language on Android", () => {
  const localeConfig = readXml(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`);

  expect(getAttributeValues(localeConfig, "locale", "android:name")).toEqual(
    languages,
  );
});

it("declares every translated language on iOS", () => {
  const [infoPlistStrings] = getXcodeObjects("PBXVariantGroup");

  expect(readPlist(INFO_PLIST_PATH).CFBundleLocalizations).toEqual(languages);
  expect(infoPlistStrings.children.map((child) => child.comment)).toEqual(
    languages,
  );
});

it.each([
  { language: "en", directory: "values", expectedName: "Tocki" },
  { language: "ko", directory: "values-ko", expectedName: "토키" },
])(
  "names the app $expectedName in $language",
  ({ language, directory, expectedName }) => {
    expect(readResourceValue(`${directory}/strings.xml`, "app_name")).toBe(
      expectedName,
    );
    expect(readInfoPlistStrings(language).CFBundleDisplayName).toBe(
      expectedName,
    );
  },
);

it.each(languages)(
  "translates every iOS purpose string into %s",
  (language) => {
    const purposeKeys = Object.keys(readPlist(INFO_PLIST_PATH)).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.keys(readInfoPlistStrings(language))).toEqual(
      expect.arrayContaining(purposeKeys),
    );
  },
);
