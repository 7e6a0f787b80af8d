import {
  formatPackageId,
  LICENSE_CATALOG_PATH,
  type PackageIdentity,
} from "../licenses/licenseCatalog";

export const MAX_BYTECODE_BYTES = 3_300_000;

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|scripts|test)\/|node_modules\/(react-native-web|sql\.js)\//;
const PAPER_INDEX_PATTERN =
  /node_modules\/react-native-paper\/(src|lib\/\w+)\/index\.\w+$/;

export function findDevelopmentModuleErrors(modulePaths: string[]): string[] {
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(
      (modulePath) => `The bundle contains development module ${modulePath}.`,
    );
}

/** Paper's Babel plugin replaces every import of its index module. */
export function findPaperIndexErrors(modulePaths: string[]): string[] {
  return modulePaths
    .filter((modulePath) => PAPER_INDEX_PATTERN.test(modulePath))
    .map(
      (modulePath) =>
        `The bundle contains ${modulePath}; react-native-paper/babel did not rewrite an import.`,
    );
}

export function findBytecodeSizeErrors(bytecodeBytes: number): string[] {
  return bytecodeBytes > MAX_BYTECODE_BYTES
    ? [
        `The bytecode is ${bytecodeBytes} bytes; MAX_BYTECODE_BYTES is ${MAX_BYTECODE_BYTES}.`,
      ]
    : [];
}

export function findLicenseErrors(
  bundledPackages: PackageIdentity[],
  catalogPackages: PackageIdentity[],
): string[] {
  const catalogIds = new Set(catalogPackages.map(formatPackageId));
  return bundledPackages
    .map(formatPackageId)
    .filter((packageId) => !catalogIds.has(packageId))
    .map(
      (packageId) =>
        `${LICENSE_CATALOG_PATH} has no entry for ${packageId}. Run "npm run generate:licenses".`,
    );
}
