import { readEmbeddedNotices } from "../../scripts/licenses/embeddedNotices";
import {
  createLicenseCatalog,
  formatPackageId,
} from "../../scripts/licenses/licenseCatalog";
import {
  extractCopyright,
  extractTerms,
} from "../../scripts/licenses/licenseText";
import licenseCatalog from "../../src/generated/licenses.json";

const LICENSE_FILE_CONTENT = `# MIT License

_Copyright &copy; 2023&ndash;2026 First Author_
Copyright 2015 Second Author

Permission is hereby granted,
free of charge.

The above
copyright notice shall be included.
`;

it("extracts every copyright line as plain text", () => {
  expect(extractCopyright(LICENSE_FILE_CONTENT)).toBe(
    "Copyright (c) 2023-2026 First Author\nCopyright 2015 Second Author",
  );
});

it("extracts the terms as unwrapped paragraphs", () => {
  expect(extractTerms(LICENSE_FILE_CONTENT, "LICENSE")).toBe(
    "Permission is hereby granted, free of charge.\n\nThe above copyright notice shall be included.",
  );
});

it("throws with the file path for unrecognized terms", () => {
  expect(() =>
    extractTerms("GNU GENERAL PUBLIC LICENSE", "library/LICENSE"),
  ).toThrow("library/LICENSE");
});

it("stores a text that two packages share once", () => {
  const catalog = createLicenseCatalog([
    { name: "a", version: "1.0.0", text: "MIT terms" },
    { name: "b", version: "1.0.0", text: "ISC terms" },
    { name: "c", version: "1.0.0", text: "MIT terms" },
  ]);

  expect(catalog.texts).toEqual(["MIT terms", "ISC terms"]);
  expect(catalog.packages.map((entry) => entry.textIndex)).toEqual([0, 1, 0]);
});

it("lists a package that is both bundled and autolinked once", () => {
  const notice = { name: "a", version: "1.0.0", text: "MIT terms" };

  expect(createLicenseCatalog([notice, { ...notice }]).packages).toHaveLength(
    1,
  );
});

it("lists the installed version of every font and native library", () => {
  expect(licenseCatalog.packages.map(formatPackageId)).toEqual(
    expect.arrayContaining(readEmbeddedNotices().map(formatPackageId)),
  );
});
