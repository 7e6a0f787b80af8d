import { fileURLToPath } from "node:url";

import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

// Libraries ship their browser implementations as ".web.js" files.
const extensions = [".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"];

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL(".", import.meta.url)),
  plugins: [react()],
  define: { __DEV__: mode !== "production", global: "globalThis" },
  resolve: { alias: { "react-native": "react-native-web" }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: "127.0.0.1" },
}));
