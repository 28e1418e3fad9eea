import { randomBytes } from "node:crypto";

import type { Page } from "@playwright/test";
import { REFRESH_TOKEN_KEY, USER_KEY } from "@toposcope/app/src/data/sessionKeys";
import { buildPurchases, type TestPlan } from "@toposcope/dev/billing/fakePurchases";
import "@toposcope/dev/simulator/databaseState";
import {
  SIMULATOR_STORAGE_KEY,
  type SimulatorPatch,
} from "@toposcope/dev/simulator/simulatorState";
import { requestTestLogin } from "@toposcope/dev/testLogin";
import type { ApiClient } from "@toposcope/shared/api";

import { requireVariable } from "../support/environment";

export interface LaunchOptions {
  path?: string;
  /** Defaults to "lifetime". */
  plan?: TestPlan;
  /** Signs in a new test user with this display name. */
  signedInAs?: string;
  simulator?: SimulatorPatch;
  /** Initial state of persisted stores, by storage key. */
  stores?: Record<string, object>;
}

/** The simulated phone that runs the app. */
export interface Phone {
  /** Starts a fresh install. */
  launchApp: (options?: LaunchOptions) => Promise<void>;
  /** Restarts after the pending database writes. `page.reload()` loses them, as a crash does. */
  restartApp: () => Promise<void>;
  updateState: (patch: SimulatorPatch) => Promise<void>;
}

const DEFAULT_STORES = { "toposcope.onboarding": { isComplete: true } };

function buildStorageEntries(options: LaunchOptions): [string, string][] {
  const { plan = "lifetime", simulator } = options;
  const stores = { ...DEFAULT_STORES, ...options.stores };
  const purchases = buildPurchases(plan, new Date());
  const apiUrl = requireVariable("API_URL");
  const fontScale = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);
  const entries: [string, object][] = [
    [SIMULATOR_STORAGE_KEY, { apiUrl, fontScale, purchases, ...simulator }],
    ...Object.entries(stores).map(([key, state]): [string, object] => [key, { state }]),
  ];
  return entries.map(([key, value]) => [key, JSON.stringify(value)]);
}

async function createSessionEntries(
  api: ApiClient,
  displayName: string,
): Promise<[string, string][]> {
  const username = randomBytes(4).toString("hex");
  const { user, refreshToken } = await requestTestLogin(api, { username, displayName });
  return [
    [USER_KEY, JSON.stringify(user)],
    [REFRESH_TOKEN_KEY, refreshToken],
  ];
}

export function createPhone(page: Page, api: ApiClient): Phone {
  return {
    async launchApp(options = {}) {
      const sessionEntries = options.signedInAs
        ? await createSessionEntries(api, options.signedInAs)
        : [];
      await page.addInitScript(
        (entries) => {
          if (window !== window.top || localStorage.length > 0) return;
          for (const [key, value] of entries) localStorage.setItem(key, value);
        },
        [...buildStorageEntries(options), ...sessionEntries],
      );
      await page.goto(requireVariable("APP_URL") + (options.path ?? "/"));
    },
    async restartApp() {
      await page.waitForFunction(() => window.toposcopeDatabase.getPendingWriteCount() === 0);
      await page.reload();
    },
    updateState: (patch) =>
      page.evaluate((state) => window.toposcopeSimulator.update(state), patch),
  };
}
