import { spawnSync } from "node:child_process";

/** Returns the ids of the rules that `source` violates at `filePath`. */
function lintSource(filePath, source) {
  const { stdout } = spawnSync(
    process.execPath,
    [
      "node_modules/eslint/bin/eslint.js",
      "--format=json",
      "--stdin",
      `--stdin-filename=${filePath}`,
    ],
    { encoding: "utf8", input: source },
  );
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

it.each([
  ["src/core/storage/example.ts", "../../hooks/useStorage"],
  ["src/core/time/example.ts", "react-native"],
  [
    "src/features/sets/screens/Example.tsx",
    "../../results/components/StepList",
  ],
  ["src/hooks/example.ts", "react-native-share"],
  ["src/app/example.ts", "../../dev/previewStorage"],
])("forbids %s to import %s", (filePath, specifier) => {
  expect(lintSource(filePath, `import "${specifier}";`)).toEqual([
    "no-restricted-imports",
  ]);
});

it("forbids the APIs that Hermes lacks", () => {
  expect(
    lintSource("src/core/time/example.ts", "structuredClone([].toSorted());"),
  ).toEqual(["no-restricted-globals", "no-restricted-properties"]);
});
