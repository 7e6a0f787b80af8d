import { readFileSync } from "node:fs";

import type { LicenseNotice } from "./licenseCatalog";
import { unwrapParagraphs } from "./licenseText";

/** `license` is also the name of a file in ./texts/. */
type EmbeddedComponent = [
  name: string,
  version: string,
  license: string,
  copyright: string,
];

const META = "Copyright (c) Meta Platforms, Inc. and affiliates.";
const GOOGLE = "Copyright (c) Google Inc.";
const SQUARE = "Copyright (c) Square, Inc.";
const ANDROID = "Copyright (c) The Android Open Source Project";

/** Returns the first capture group of `pattern` in a file under node_modules/. */
function readVersion(filePath: string, pattern: RegExp): string {
  const fileContent = readFileSync(`node_modules/${filePath}`, "utf8");
  const version = pattern.exec(fileContent)?.[1];
  if (version === undefined) {
    throw new Error(`node_modules/${filePath} does not match ${pattern}.`);
  }
  return version;
}

function readCatalogVersion(key: string): string {
  return readVersion(
    "react-native/gradle/libs.versions.toml",
    new RegExp(`^${key} ?= ?"(.+)"`, "m"),
  );
}

function readMavenVersion(packageName: string, artifactId: string): string {
  return readVersion(
    `${packageName}/android/build.gradle`,
    new RegExp(`:${artifactId}:([\\d.]+)`),
  );
}

const COMPONENTS: EmbeddedComponent[] = [
  [
    "Nunito",
    readVersion(
      "@expo-google-fonts/nunito/metadata.json",
      /"version": "v(\d+)"/,
    ),
    "OFL-1.1",
    "Copyright 2014 The Nunito Project Authors (https://github.com/googlefonts/nunito)",
  ],
  [
    "Material Design Icons",
    readVersion(
      "@react-native-vector-icons/material-design-icons/package.json",
      /"@mdi\/font": "(.+)"/,
    ),
    "Apache-2.0",
    "Copyright (c) Pictogrammers",
  ],
  [
    "SQLite",
    readVersion(
      "@op-engineering/op-sqlite/cpp/sqlite3.h",
      /#define SQLITE_VERSION +"(.+)"/,
    ),
    "blessing",
    "Public domain",
  ],
  [
    "Hermes",
    readVersion("react-native/sdks/.hermesv1version", /v([\d.]+)/),
    "MIT",
    META,
  ],
  ["Folly", readCatalogVersion("folly"), "Apache-2.0", META],
  ["glog", readCatalogVersion("glog"), "BSD-3-Clause", GOOGLE],
  [
    "double-conversion",
    readCatalogVersion("doubleconversion"),
    "BSD-3-Clause",
    "Copyright (c) the V8 project authors",
  ],
  [
    "fast_float",
    readCatalogVersion("fastFloat"),
    "MIT",
    "Copyright (c) The fast_float authors",
  ],
  [
    "fmt",
    readCatalogVersion("fmt"),
    "MIT",
    "Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors",
  ],
  [
    "SocketRocket",
    readVersion(
      "react-native/scripts/cocoapods/helpers.rb",
      /socket_rocket_config = \{\s+:version => '(.+)'/,
    ),
    "BSD-3-Clause",
    "Copyright (c) Facebook, Inc.",
  ],
  ["fbjni", readCatalogVersion("fbjni"), "Apache-2.0", META],
  ["Fresco", readCatalogVersion("fresco"), "MIT", META],
  ["SoLoader", readCatalogVersion("soloader"), "Apache-2.0", META],
  ["OkHttp", readCatalogVersion("okhttp"), "Apache-2.0", SQUARE],
  ["Okio", readCatalogVersion("okio"), "Apache-2.0", SQUARE],
  [
    "Kotlin",
    readCatalogVersion("kotlin"),
    "Apache-2.0",
    "Copyright (c) JetBrains s.r.o. and Kotlin Programming Language contributors",
  ],
  [
    "AndroidX AppCompat",
    readMavenVersion("react-native-screens", "appcompat"),
    "Apache-2.0",
    ANDROID,
  ],
  [
    "AndroidX WorkManager",
    readMavenVersion("react-native-notify-kit", "work-runtime"),
    "Apache-2.0",
    ANDROID,
  ],
  [
    "Material Components for Android",
    readMavenVersion("react-native-screens", "material"),
    "Apache-2.0",
    ANDROID,
  ],
  [
    "Guava",
    readMavenVersion("react-native-notify-kit", "guava"),
    "Apache-2.0",
    "Copyright (c) The Guava Authors",
  ],
  [
    "EventBus",
    readMavenVersion("react-native-notify-kit", "eventbus"),
    "Apache-2.0",
    "Copyright (c) Markus Junginger, greenrobot",
  ],
];

/** Returns the fonts and native libraries that are not npm packages. */
export function readEmbeddedNotices(): LicenseNotice[] {
  return COMPONENTS.map(([name, version, license, copyright]) => ({
    name,
    version,
    license,
    copyright,
    text: unwrapParagraphs(
      readFileSync(`scripts/licenses/texts/${license}.txt`, "utf8"),
    ),
  }));
}
