import { execFileSync } from "node:child_process";

export const PLATFORMS = ["android", "ios"] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface AutolinkedDependency {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

/** Returns stdout, and throws if the exit code is not 0. */
export function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync(
    process.execPath,
    ["node_modules/react-native/cli.js", ...cliArguments],
    { encoding: "utf8" },
  );
}

export function getAutolinkedDependencies(): AutolinkedDependency[] {
  return Object.values(JSON.parse(runReactNativeCli(["config"])).dependencies);
}
