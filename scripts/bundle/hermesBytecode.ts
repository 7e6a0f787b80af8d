import { execFileSync } from "node:child_process";

const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

/** Uses the flags of the Gradle and Xcode release builds. Returns the output path. */
export function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${COMPILER_PATHS[process.platform]}`,
    [
      "-w",
      "-emit-binary",
      "-O",
      "-output-source-map",
      "-out",
      bytecodePath,
      bundlePath,
    ],
    { stdio: "inherit" },
  );
  return bytecodePath;
}
