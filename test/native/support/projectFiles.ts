import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";

export function readText(filePath) {
  return readFileSync(filePath, "utf8");
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

/** Returns the root element, and throws if the file is not well-formed. */
export function readXml(filePath) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), "text/xml").documentElement;
}

export function findElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function getAttributeValues(parent, tagName, attributeName) {
  return findElements(parent, tagName).map((element) =>
    element.getAttribute(attributeName),
  );
}

export function findFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => join(directory, relativePath));
}
