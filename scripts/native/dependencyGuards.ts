import type { AutolinkedDependency, Platform } from "./reactNativeCli";

export function findAutolinkingErrors(
  packageNames: string[],
  dependencies: AutolinkedDependency[],
  platform: Platform,
): string[] {
  const linkedNames = dependencies
    .filter((dependency) => dependency.platforms[platform])
    .map((dependency) => dependency.name);
  return packageNames
    .filter((packageName) => !linkedNames.includes(packageName))
    .map((packageName) => `${packageName} is not autolinked on ${platform}.`);
}

/** Codegen writes `<name>JSI.h` for modules and `<name>/` for components. */
export function findCodegenErrors(
  libraryNames: string[],
  generatedPaths: string[],
  platform: Platform,
): string[] {
  const pathSegments = new Set(
    generatedPaths.flatMap((path) => path.split(/[\\/]/)),
  );
  return libraryNames
    .filter(
      (name) => !pathSegments.has(name) && !pathSegments.has(`${name}JSI.h`),
    )
    .map((name) => `Codegen produced no ${platform} output for ${name}.`);
}
