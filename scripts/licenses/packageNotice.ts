import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import {
  type PackageManifest,
  readPackageManifest,
} from "../native/packageManifest";
import type { LicenseNotice } from "./licenseCatalog";
import { extractCopyright, extractTerms } from "./licenseText";

/** Meta publishes these MIT packages without a license file. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;

function findLicensePath(directory: string, packageName: string): string {
  if (META_PACKAGE_PATTERN.test(packageName)) {
    return "node_modules/react-native/LICENSE";
  }
  const fileName = readdirSync(directory).find((name) =>
    /^licen[cs]e/i.test(name),
  );
  if (fileName === undefined) {
    throw new Error(`${packageName} has no license file in ${directory}.`);
  }
  return join(directory, fileName);
}

function formatAuthorCopyright({ name, author }: PackageManifest): string {
  const authorName = typeof author === "object" ? author.name : author;
  return `Copyright (c) ${authorName ?? `the ${name} authors`}`;
}

export function readPackageNotice(directory: string): LicenseNotice {
  const manifest = readPackageManifest(directory);
  const licensePath = findLicensePath(directory, manifest.name);
  const fileContent = readFileSync(licensePath, "utf8");
  return {
    name: manifest.name,
    version: manifest.version,
    license: manifest.license,
    copyright: extractCopyright(fileContent) || formatAuthorCopyright(manifest),
    text: extractTerms(fileContent, licensePath),
  };
}
