import type { LaunchOptions } from "@playwright/test";
import which from "which";

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  // Phones position glyphs at fractional offsets; hinting would change line widths.
  args: ["--font-render-hinting=none"],
};
