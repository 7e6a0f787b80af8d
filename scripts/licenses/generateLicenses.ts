import { writeFileSync } from "node:fs";

import { buildMetroBundle, getPackageDirectories } from "../bundle/metroBundle";
import { getAutolinkedDependencies, PLATFORMS } from "../native/reactNativeCli";
import { readEmbeddedNotices } from "./embeddedNotices";
import { createLicenseCatalog, LICENSE_CATALOG_PATH } from "./licenseCatalog";
import { readPackageNotice } from "./packageNotice";

const modulePaths = PLATFORMS.flatMap(
  (platform) => buildMetroBundle(platform).modulePaths,
);
const packageDirectories = [
  ...getPackageDirectories(modulePaths),
  ...getAutolinkedDependencies().map((dependency) => dependency.root),
];
const catalog = createLicenseCatalog([
  ...packageDirectories.map(readPackageNotice),
  ...readEmbeddedNotices(),
]);

writeFileSync(LICENSE_CATALOG_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.log(
  `${LICENSE_CATALOG_PATH}: ${catalog.packages.length} packages, ${catalog.texts.length} texts`,
);
