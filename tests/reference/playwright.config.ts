import { defineConfig } from "@playwright/test";

export default defineConfig({
  globalSetup: "./globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  outputDir: "../test-results",
  reporter: "list",
  workers: 2,
  timeout: 300_000,
});
