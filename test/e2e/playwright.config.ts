import { defineConfig } from "@playwright/test";

import { CHROMIUM_LAUNCH_OPTIONS } from "../../scripts/browser/chromium";

const PORT = 5183;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  outputDir: "../../build/e2e",
  reporter: "dot",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    // Vite allows one server per mode, and releases that lock on SIGTERM.
    command: `npm run dev -- --mode test --port ${PORT} --strictPort`,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
    url: baseURL,
  },
});
