// A zone with daylight saving time, so that date tests cover its transitions.
process.env.TZ = "America/New_York";

module.exports = {
  preset: "@react-native/jest-preset",
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupJest.ts"],
  testTimeout: 60_000,
  transform: {
    "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
  },
  transformIgnorePatterns: [
    "node_modules/(?!(@?react-native[^/]*|@react-navigation)/)",
  ],
};
