import { readFileSync } from "node:fs";
import { join } from "node:path";

export interface PackageManifest {
  name: string;
  version: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

export function readPackageManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
}
