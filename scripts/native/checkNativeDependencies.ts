import { execFileSync } from "node:child_process";
import { readdirSync, rmSync } from "node:fs";

import { findAutolinkingErrors, findCodegenErrors } from "./dependencyGuards";
import { readPackageManifest } from "./packageManifest";
import {
  getAutolinkedDependencies,
  type Platform,
  PLATFORMS,
} from "./reactNativeCli";

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(
    (fileName) => fileName === "android" || fileName.endsWith(".podspec"),
  );
}

/** Returns the paths of the generated files. */
function runCodegen(platform: Platform): string[] {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [
      "node_modules/react-native/scripts/generate-codegen-artifacts.js",
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Otherwise React Native's own specs are written into node_modules.
      "--forceOutputPath",
    ],
    { encoding: "utf8" },
  );
  return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" });
}

const packageNames = Object.keys(readPackageManifest(".").dependencies ?? {})
  .filter((packageName) => packageName !== "react-native")
  .filter(hasNativeCode);
const dependencies = getAutolinkedDependencies();
const libraryNames = dependencies.flatMap(
  ({ root }) => readPackageManifest(root).codegenConfig?.name ?? [],
);

const errors = PLATFORMS.flatMap((platform) => [
  ...findAutolinkingErrors(packageNames, dependencies, platform),
  ...findCodegenErrors(libraryNames, runCodegen(platform), platform),
]);

if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exitCode = 1;
} else {
  console.log(
    `${packageNames.length} packages are autolinked and ${libraryNames.length} codegen specs are valid on ${PLATFORMS.join(" and ")}.`,
  );
}
