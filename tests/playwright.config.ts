import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./support/chromium";

export default defineConfig({
  globalSetup: "./e2e/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // More would compete for the cores that software rendering of a map uses.
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    actionTimeout: 60_000,
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: "reduce" },
    locale: "en-IE",
    timezoneId: "UTC",
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      timeout: 900_000,
      use: {
        launchOptions: getChromiumOptions("gpu"),
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
      },
    },
  ],
});
