import path from "node:path";

import { build, type InlineConfig, preview } from "vite";

interface PreviewServer {
  baseURL: string;
  outputDirectory: string;
  closeServer(): Promise<void>;
}

/** Builds the page in `rootDirectory` for production and serves it on loopback. */
export async function serveProductionBuild(
  rootDirectory: string,
): Promise<PreviewServer> {
  const outputDirectory = path.resolve("build/web", rootDirectory);
  const config: InlineConfig = {
    configFile: "dev/vite.config.mjs",
    root: rootDirectory,
    logLevel: "error",
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
    },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  const baseURL = server.resolvedUrls?.local[0];
  if (!baseURL) {
    throw new Error(`Vite reported no local URL for root "${rootDirectory}"`);
  }
  return { baseURL, outputDirectory, closeServer: () => server.close() };
}
