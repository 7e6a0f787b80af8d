import { basename } from "node:path";

import xcode from "xcode";

import { readText, readXml } from "./projectFiles";

export const ASSET_CATALOG_DIRECTORY = "ios/Tocki/Images.xcassets";
export const INFO_PLIST_PATH = "ios/Tocki/Info.plist";

/** The objects of project.pbxproj, keyed by type and then by id. */
export const xcodeSections = xcode
  .project("ios/Tocki.xcodeproj/project.pbxproj")
  .parseSync().hash.project.objects;

export function removeQuotes(value) {
  return value.replaceAll('"', "");
}

export function getXcodeObjects(type) {
  return Object.values(xcodeSections[type]).filter((object) => object.isa);
}

/** Returns the distinct values of the setting across build configurations. */
export function getBuildSettingValues(name) {
  const values = getXcodeObjects("XCBuildConfiguration").flatMap(
    ({ buildSettings }) => buildSettings[name] ?? [],
  );
  return [...new Set(values.map(String))];
}

export function getBuildPhaseFileNames(phaseType) {
  const [phase] = getXcodeObjects(phaseType);
  return phase.files.map(({ value }) => {
    const { fileRef } = xcodeSections.PBXBuildFile[value];
    const filePath =
      xcodeSections.PBXFileReference[fileRef]?.path ??
      xcodeSections.PBXVariantGroup[fileRef].name;
    return basename(removeQuotes(filePath));
  });
}

function parsePlistElement(element) {
  const values = Array.from(element.childNodes)
    .filter((node) => node.nodeType === node.ELEMENT_NODE)
    .map(parsePlistElement);
  switch (element.tagName) {
    case "plist":
      return values[0];
    case "array":
      return values;
    case "dict":
      return Object.fromEntries(
        values.flatMap((key, index) =>
          index % 2 === 0 ? [[key, values[index + 1]]] : [],
        ),
      );
    case "true":
    case "false":
      return element.tagName === "true";
    default:
      return element.textContent;
  }
}

export function readPlist(filePath) {
  return parsePlistElement(readXml(filePath));
}

export function readInfoPlistStrings(language) {
  const lines = readText(`ios/Tocki/${language}.lproj/InfoPlist.strings`)
    .trim()
    .split("\n");
  return Object.fromEntries(
    lines.map((line) => line.match(/^"(\w+)" = "([^"]+)";/).slice(1)),
  );
}
