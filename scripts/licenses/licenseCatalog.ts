export const LICENSE_CATALOG_PATH = "src/generated/licenses.json";

export interface LicenseNotice {
  name: string;
  version: string;
  /** An SPDX identifier. */
  license: string;
  copyright: string;
  text: string;
}

export interface LicenseCatalog {
  packages: (Omit<LicenseNotice, "text"> & { textIndex: number })[];
  texts: string[];
}

export type PackageIdentity = Pick<LicenseNotice, "name" | "version">;

export function formatPackageId({ name, version }: PackageIdentity): string {
  return `${name}@${version}`;
}

/** Sorts `notices` by name and deduplicates both packages and texts. */
export function createLicenseCatalog(notices: LicenseNotice[]): LicenseCatalog {
  const noticesById = new Map(
    notices.map((notice) => [formatPackageId(notice), notice]),
  );
  const sortedNotices = [...noticesById.values()].sort(
    (left, right) =>
      left.name.localeCompare(right.name, "en") ||
      left.version.localeCompare(right.version, "en"),
  );
  const texts = [...new Set(sortedNotices.map((notice) => notice.text))];
  const packages = sortedNotices.map(({ text, ...metadata }) => ({
    ...metadata,
    textIndex: texts.indexOf(text),
  }));
  return { packages, texts };
}
