import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { requireVariable } from "../../support/environment";
import type { LaunchOptions } from "../fixtures";

/** A fresh install that has asked for no permission. */
export const FIRST_LAUNCH = {
  stores: { "toposcope.onboarding": { isComplete: false } },
  simulator: {
    permissions: {
      camera: "undetermined",
      location: "undetermined",
      backgroundLocation: "undetermined",
    },
  },
} satisfies LaunchOptions;

/** Returns an address that has no account and an unused rate limit. */
export function createEmail(): string {
  return `anna.${randomBytes(3).toString("hex")}@example.org`;
}

/** Returns the latest code that the development server's mailer printed for `email`. */
export function readMailedCode(email: string): string {
  const prefix = `Sign-in code for ${email}: `;
  const line = readFileSync(requireVariable("SERVER_LOG_PATH"), "utf8")
    .split("\n")
    .reverse()
    .find((text) => text.startsWith(prefix));
  if (!line) throw new Error(`The server log has no sign-in code for ${email}.`);
  return line.slice(prefix.length);
}

export function getWrongCode(email: string): string {
  return readMailedCode(email) === "000000" ? "000001" : "000000";
}

/** Submits `email` on the open sign-in screen. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-send").click();
  await page.getByTestId("sign-in-code").waitFor();
}

/** Buys a plan on the open paywall. */
export async function purchasePlan(page: Page, planId: string): Promise<void> {
  await page.getByTestId(`paywall-plan-${planId}`).click();
  await page.getByTestId("paywall-purchase").click();
}
