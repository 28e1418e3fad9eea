import { expect, test as base } from "@playwright/test";
import { createApiClient, type ApiClient } from "@toposcope/shared/api";

import { requireVariable } from "../support/environment";
import { createPhone, type Phone } from "./phone";

export type { LaunchOptions, Phone } from "./phone";

export const test = base.extend<{ phone: Phone; api: ApiClient }>({
  // In the default context, which is incognito, SQLite sends each page write to the browser process.
  context: async ({ playwright }, use) => {
    const context = await playwright.chromium.launchPersistentContext("");
    await use(context);
    await context.close();
  },

  page: ({ context }, use) => use(context.pages()[0]!),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  api: ({}, use) =>
    use(createApiClient({ baseURL: requireVariable("API_URL"), throwOnError: true })),

  phone: async ({ api, page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));

    await use(createPhone(page, api));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
