const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

/** Ordered from top to bottom. A layer may import only the layers after it. */
const LAYERS = [
  "app",
  "navigation",
  "features",
  "components",
  "hooks",
  "atoms",
  "core",
  "models",
  "theme",
];
const FEATURES = [
  "mistakes",
  "results",
  "sets",
  "settings",
  "solving",
  "worksheet",
];
const PURE_CORE_DIRECTORIES = [
  "explanation",
  "generation",
  "grading",
  "statistics",
  "time",
  "worksheet",
];

const DEVELOPMENT_IMPORTS = {
  regex:
    "^(\\.\\./)+(dev|scripts|test)/|^(react-dom|react-native-web|sql\\.js)",
  message: "src/ must not import development code.",
};
const DATE_FNS_INDEX_IMPORTS = {
  regex: "^date-fns(/locale)?$",
  message: "Import date-fns by subpath; Metro does not tree-shake.",
};
const NATIVE_LIBRARY_IMPORTS = {
  regex:
    "^(@op-engineering/op-sqlite|@dr\\.pogodin/react-native-fs|react-native-(localize|notify-kit|share|view-shot))|/device/",
  message: "Use AppServices; only core/platform/device/ may import this.",
};
const REACT_IMPORTS = {
  regex: "^(@?react|jotai)|/(i18n|platform|storage)/",
  message: "Pure core modules must not import React, storage or services.",
};
const UNTHEMED_TEXT_IMPORTS = {
  regex: "^react-native(-paper)?$",
  importNames: ["Text"],
  message: "Use AppText, which applies the Korean line-breaking rules.",
};
const SIBLING_FEATURE_IMPORTS = {
  regex: `^(\\.\\./)+(features/)?(${FEATURES.join("|")})/`,
  message: "A feature must not import another feature.",
};

function getUpperLayerImports(layer) {
  const upperLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const routeTypesException =
    layer === "features" ? "(?!navigation/types$)" : "";
  return {
    regex: `^(\\.\\./)+${routeTypesException}(${upperLayers.join("|")})/`,
    message: `${layer}/ must not import ${upperLayers.join("/, ")}/.`,
  };
}

function restrictImports(files, layer, patterns) {
  const commonPatterns = [
    DEVELOPMENT_IMPORTS,
    DATE_FNS_INDEX_IMPORTS,
    getUpperLayerImports(layer),
  ];
  return {
    files: [files],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [...commonPatterns, ...patterns] },
      ],
    },
  };
}

const LAYER_PATTERNS = [NATIVE_LIBRARY_IMPORTS, UNTHEMED_TEXT_IMPORTS];
const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = [
  { ignores: ["android/", "build/", "coverage/", "ios/", "vendor/"] },
  ...reactNativeConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["{dev,scripts,src}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  ...LAYERS.map((layer) =>
    restrictImports(`src/${layer}/**`, layer, LAYER_PATTERNS),
  ),
  restrictImports("src/features/**", "features", [
    ...LAYER_PATTERNS,
    SIBLING_FEATURE_IMPORTS,
  ]),
  restrictImports(`src/core/{${PURE_CORE_DIRECTORIES}}/**`, "core", [
    ...LAYER_PATTERNS,
    REACT_IMPORTS,
  ]),
  restrictImports("src/core/platform/device/**", "core", []),
  restrictImports("src/components/AppText.tsx", "components", [
    NATIVE_LIBRARY_IMPORTS,
  ]),
  {
    files: ["index.js", "src/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...["structuredClone", "FinalizationRegistry", "crypto"].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
        ...["__DEV__", "document", "localStorage", "navigator", "window"].map(
          (name) => ({ name, message: "Pass it in through AppServices." }),
        ),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { object: "Array", property: "fromAsync" },
          { object: "Intl", property: "DisplayNames" },
          { object: "Intl", property: "DurationFormat" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "Locale" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "Segmenter" },
        ].map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["test/**/*.test.{ts,tsx}"],
    rules: { "jest/expect-expect": "error" },
  },
];
