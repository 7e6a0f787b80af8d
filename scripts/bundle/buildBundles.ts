import { statSync } from "node:fs";

import licenseCatalog from "../../src/generated/licenses.json";
import { readPackageManifest } from "../native/packageManifest";
import { PLATFORMS } from "../native/reactNativeCli";
import {
  findBytecodeSizeErrors,
  findDevelopmentModuleErrors,
  findLicenseErrors,
  findPaperIndexErrors,
  MAX_BYTECODE_BYTES,
} from "./bundleGuards";
import { compileBytecode } from "./hermesBytecode";
import { buildMetroBundle, getPackageDirectories } from "./metroBundle";

for (const platform of PLATFORMS) {
  const { bundlePath, modulePaths } = buildMetroBundle(platform);
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  const bundledPackages =
    getPackageDirectories(modulePaths).map(readPackageManifest);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${bytecodeBytes} bytes of bytecode (limit ${MAX_BYTECODE_BYTES})`,
  );

  const errors = [
    ...findDevelopmentModuleErrors(modulePaths),
    ...findPaperIndexErrors(modulePaths),
    ...findBytecodeSizeErrors(bytecodeBytes),
    ...findLicenseErrors(bundledPackages, licenseCatalog.packages),
  ];
  for (const error of errors) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
