import { expect, test as base } from "@playwright/test";
import {
  SIMULATOR_STORAGE_KEY,
  type SimulatorPatch,
} from "@toposcope/dev/simulator/simulatorState";
import { createApiClient, type ApiClient } from "@toposcope/shared/api";

import { requireVariable } from "../support/environment";

export interface LaunchOptions {
  path?: string;
  simulator?: SimulatorPatch;
  /** Initial state of persisted stores, by storage key. */
  stores?: Record<string, object>;
}

/** The simulated phone that runs the app. */
export interface Phone {
  /** Starts a fresh install. `page.reload()` restarts the app and keeps its data. */
  launchApp: (options?: LaunchOptions) => Promise<void>;
  updateState: (patch: SimulatorPatch) => Promise<void>;
}

function buildStorageEntries({ simulator, stores = {} }: LaunchOptions): [string, string][] {
  const entries: [string, object][] = [
    [SIMULATOR_STORAGE_KEY, { apiUrl: requireVariable("API_URL"), ...simulator }],
    ...Object.entries(stores).map(([key, state]): [string, object] => [key, { state }]),
  ];
  return entries.map(([key, value]) => [key, JSON.stringify(value)]);
}

export const test = base.extend<{ phone: Phone; api: ApiClient }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  api: ({}, use) =>
    use(createApiClient({ baseURL: requireVariable("API_URL"), throwOnError: true })),

  phone: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));

    await use({
      async launchApp(options = {}) {
        await page.addInitScript((entries) => {
          if (window !== window.top || localStorage.length > 0) return;
          for (const [key, value] of entries) localStorage.setItem(key, value);
        }, buildStorageEntries(options));
        await page.goto(requireVariable("APP_URL") + (options.path ?? "/"));
      },
      updateState: (patch) =>
        page.evaluate((state) => window.toposcopeSimulator.update(state), patch),
    });

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
