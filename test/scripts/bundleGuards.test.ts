import {
  findBytecodeSizeErrors,
  findDevelopmentModuleErrors,
  findLicenseErrors,
  findPaperIndexErrors,
} from "../../scripts/bundle/bundleGuards";

describe("findDevelopmentModuleErrors", () => {
  it.each([
    "dev/sampleData.ts",
    "scripts/generateNumerals.ts",
    "test/fakes/adSlots.ts",
    "node_modules/react-native-web/dist/index.js",
    "node_modules/sql.js/dist/sql-wasm.js",
    "node_modules/library/node_modules/sql.js/index.js",
  ])("rejects %s", (modulePath) => {
    expect(findDevelopmentModuleErrors(["index.js", modulePath])).toEqual([
      expect.stringContaining(modulePath),
    ]);
  });

  it.each([
    "src/core/platform/device/database.ts",
    "node_modules/library/dev/index.js",
    "node_modules/react-native-webview/index.js",
  ])("accepts %s", (modulePath) => {
    expect(findDevelopmentModuleErrors([modulePath])).toEqual([]);
  });
});

describe("findPaperIndexErrors", () => {
  it.each(["src/index.tsx", "lib/module/index.js"])(
    "rejects Paper's %s",
    (relativePath) => {
      expect(
        findPaperIndexErrors([
          `node_modules/react-native-paper/${relativePath}`,
        ]),
      ).toHaveLength(1);
    },
  );

  it("accepts the index module of a Paper subdirectory", () => {
    expect(
      findPaperIndexErrors([
        "node_modules/react-native-paper/lib/module/styles/themes/index.js",
      ]),
    ).toEqual([]);
  });
});

describe("findBytecodeSizeErrors", () => {
  it("accepts a size equal to the limit", () => {
    expect(findBytecodeSizeErrors(3_300_000)).toEqual([]);
  });

  it("rejects a size one byte above the limit", () => {
    expect(findBytecodeSizeErrors(3_300_001)).toEqual([
      expect.stringContaining("3300001"),
    ]);
  });
});

describe("findLicenseErrors", () => {
  const catalogPackages = [{ name: "color", version: "4.2.3" }];

  it("accepts a package in the catalog", () => {
    expect(
      findLicenseErrors([{ name: "color", version: "4.2.3" }], catalogPackages),
    ).toEqual([]);
  });

  it.each([
    { name: "jotai", version: "4.2.3" },
    { name: "color", version: "5.0.0" },
  ])("rejects $name at version $version", ({ name, version }) => {
    expect(findLicenseErrors([{ name, version }], catalogPackages)).toEqual([
      expect.stringContaining(`${name}@${version}`),
    ]);
  });
});
