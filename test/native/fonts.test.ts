import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import opentype from "opentype.js";

import { fontFaces } from "../../src/theme/typography";
import {
  getBuildPhaseFileNames,
  getXcodeObjects,
  INFO_PLIST_PATH,
  readPlist,
  removeQuotes,
} from "./support/iosProject";
import { readText } from "./support/projectFiles";

const GRADLE_COPY_PATTERN =
  /from\("\$fontPackageDirectory\/(.+)"\) \{\s+rename "\.\+", "(.+)"/g;

function readPostScriptName(fontPath) {
  const font = opentype.parse(new Uint8Array(readFileSync(fontPath)).buffer);
  return font.getEnglishName("postScriptName");
}

it("copies each font face to the file name that Android's ReactFontManager loads", () => {
  const expectedCopies = Object.values(fontFaces).map(
    ({ fontFamily, fontWeight }) => ({
      fontFamily,
      fileName: `${fontFamily}${Number(fontWeight) >= 700 ? "_bold" : ""}.ttf`,
    }),
  );

  const copies = Array.from(
    readText("android/app/fonts.gradle").matchAll(GRADLE_COPY_PATTERN),
    ([, sourcePath, fileName]) => ({
      fontFamily: readPostScriptName(
        `node_modules/@expo-google-fonts/nunito/${sourcePath}`,
      ),
      fileName,
    }),
  );

  expect(copies).toEqual(expectedCopies);
});

it("references a font with each face's PostScript name in Xcode", () => {
  const postScriptNames = getXcodeObjects("PBXFileReference")
    .map(({ path }) => join("ios", removeQuotes(path)))
    .filter((filePath) => filePath.endsWith(".ttf"))
    .map(readPostScriptName);

  expect(new Set(postScriptNames)).toEqual(
    new Set(Object.values(fontFaces).map((face) => face.fontFamily)),
  );
});

it("lists the bundled fonts and the icon pod's font in UIAppFonts", () => {
  const bundledFonts = getBuildPhaseFileNames("PBXResourcesBuildPhase").filter(
    (fileName) => fileName.endsWith(".ttf"),
  );
  const iconFonts = readdirSync(
    "node_modules/@react-native-vector-icons/material-design-icons/fonts",
  );

  expect(new Set(readPlist(INFO_PLIST_PATH).UIAppFonts)).toEqual(
    new Set([...bundledFonts, ...iconFonts]),
  );
});
