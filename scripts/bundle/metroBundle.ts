import { mkdirSync, readFileSync, rmSync } from "node:fs";
import { relative, sep } from "node:path";

import { type Platform, runReactNativeCli } from "../native/reactNativeCli";

interface MetroBundle {
  bundlePath: string;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
}

/** Runs Metro with the options that the Gradle and Xcode release builds pass. */
export function buildMetroBundle(platform: Platform): MetroBundle {
  const outputDirectory = `build/bundle/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCli([
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    "--reset-cache",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  const modulePaths = sourceMap.sources.map((source) =>
    relative(".", source).replaceAll(sep, "/"),
  );
  return { bundlePath, modulePaths };
}

/** Returns the directory of each npm package that has a path in `modulePaths`. */
export function getPackageDirectories(modulePaths: string[]): string[] {
  const directories = modulePaths.flatMap(
    (modulePath) =>
      modulePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(directories)];
}
