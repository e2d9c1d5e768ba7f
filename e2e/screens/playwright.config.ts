import path from "node:path";

import { defineConfig } from "@playwright/test";

import rootConfig from "../../playwright.config";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export default defineConfig({
  ...rootConfig,
  testDir: ".",
  testMatch: "*.capture.ts",
  webServer: { ...rootConfig.webServer, cwd: ROOT_DIRECTORY },
});
