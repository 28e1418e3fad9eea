import type { Page } from "@playwright/test";
import { REFRESH_TOKEN_KEY } from "@toposcope/app/src/data/sessionKeys";
import { getCoverage, verifySignInCode } from "@toposcope/shared/api";
import { getDestination } from "@toposcope/shared/geo";

import { expect, test } from "../fixtures";
import {
  createEmail,
  FIRST_LAUNCH,
  getWrongCode,
  purchasePlan,
  readMailedCode,
  requestCode,
} from "../helpers/account";
import { waitForCameraPicture } from "../helpers/finder";
import { moveMapCamera } from "../helpers/map";
import {
  captureMap,
  captureScreen,
  captureWithKeyboard,
  SMALL_VIEWPORT,
} from "../helpers/screenshot";

/** Shows the whole of a scrolling screen. */
const TALL_VIEWPORT = { width: 390, height: 1688 };

async function captureInViewport(page: Page, name: string, viewport: typeof SMALL_VIEWPORT) {
  const regularViewport = page.viewportSize()!;
  await page.setViewportSize(viewport);
  await captureScreen(page, name);
  await page.setViewportSize(regularViewport);
}

async function captureState(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureScreen(page, name);
}

test("onboarding", async ({ page, phone }) => {
  await phone.launchApp(FIRST_LAUNCH);

  for (const stepNumber of [1, 2, 3]) {
    if (stepNumber > 1) await page.getByTestId("onboarding-skip").click();
    await captureState(page, `onboarding-${stepNumber}`, "Not now");
    await captureInViewport(page, `onboarding-${stepNumber}-small`, SMALL_VIEWPORT);
  }
  await phone.updateState({ permissions: { location: "blocked" } });
  await captureState(page, "onboarding-blocked", "Open Settings");
});

test("sign-in", async ({ api, page, phone }) => {
  const email = createEmail();
  const codeField = page.getByTestId("sign-in-code");
  await phone.launchApp({ path: "/sign-in?feature=offlineRegion" });
  await captureState(page, "sign-in-email", "Send code");
  await page.getByTestId("sign-in-send").click();
  await captureInViewport(page, "sign-in-invalid-small", SMALL_VIEWPORT);

  await requestCode(page, email);
  await codeField.fill("482");
  await captureScreen(page, "sign-in-code");
  for (const text of ["4 tries left", "3 tries left", "2 tries left", "1 try left"]) {
    await codeField.fill(getWrongCode(email));
    await page.getByText(text).waitFor();
  }
  await captureInViewport(page, "sign-in-wrong-small", SMALL_VIEWPORT);
  await codeField.fill(getWrongCode(email));
  await captureState(page, "sign-in-locked", "This code is locked");

  await page.getByTestId("sign-in-resend").click();
  await codeField.waitFor();
  // The server answers alike for a used and an expired code.
  await verifySignInCode({ client: api, body: { email, code: readMailedCode(email) } });
  await codeField.fill(readMailedCode(email));
  await captureState(page, "sign-in-expired", "This code has expired");

  const newEmail = createEmail();
  await page.getByTestId("screen-back").click();
  await requestCode(page, newEmail);
  await codeField.fill(readMailedCode(newEmail));
  await captureState(page, "sign-in-name", "Choose a name");
});

test("forms above the keyboard", async ({ page, phone }) => {
  const email = createEmail();
  await phone.launchApp({ path: "/settings" });
  await page.getByTestId("settings-sign-in").click();
  await captureWithKeyboard(page, "keyboard-email");

  await page.setViewportSize(SMALL_VIEWPORT);
  await page.keyboard.press("Enter");
  await page.getByTestId("sign-in-email").focus();
  await captureWithKeyboard(page, "keyboard-email-small");
  await requestCode(page, email);
  await page.getByTestId("sign-in-code").focus();
  await captureWithKeyboard(page, "keyboard-code-small");
  await page.getByTestId("sign-in-code").fill(readMailedCode(email));
  await page.getByTestId("sign-in-save-name").waitFor();
  await captureWithKeyboard(page, "keyboard-name-small");

  await page.getByTestId("screen-close").click();
  await page.getByTestId("settings-rename").click();
  await captureWithKeyboard(page, "keyboard-dialog-small");
});

test("paywall", async ({ page, phone }) => {
  await phone.launchApp({ path: "/paywall?feature=saveRoute", plan: "free" });
  await captureState(page, "paywall", "Start 7-day free trial");
  await captureInViewport(page, "paywall-small", SMALL_VIEWPORT);

  for (const storeAnswer of ["pending", "cancelled", "failed"] as const) {
    await phone.updateState({ storeAnswer });
    await purchasePlan(page, "monthly");
    await captureState(page, `paywall-${storeAnswer}`, `purchase ${storeAnswer}`);
  }
  await phone.updateState({ storeAnswer: "purchased" });
  await page.getByTestId("paywall-restore").click();
  await captureState(page, "paywall-nothing-to-restore", "Nothing to restore");
  await purchasePlan(page, "lifetime");
  await captureState(page, "paywall-lifetime-only", "Lifetime is yours");
  await phone.updateState({ needsRestore: true });
  await page.reload();
  await purchasePlan(page, "lifetime");
  await captureState(page, "paywall-already-owned", "You already own this plan");

  await phone.updateState({ storeAnswer: "unavailable" });
  await page.reload();
  await captureState(page, "paywall-unavailable", "The store is unavailable");
});

test("settings signed out", async ({ page, phone }) => {
  const permissions = { camera: "blocked", backgroundLocation: "denied" } as const;
  await phone.launchApp({ path: "/settings", plan: "free", simulator: { permissions } });
  await captureState(page, "settings-signed-out", "Routes and activities");

  for (const [name, expectedText] of Object.entries({
    attributions: "come from these sources",
    terms: "In the mountains",
    privacy: "If you sign in",
    developer: "Next purchase",
  })) {
    await page.getByTestId(`settings-${name}`).click();
    await captureState(page, `settings-${name}`, expectedText);
    await page.getByTestId(`${name}-screen`).getByTestId("screen-back").click();
  }
  await captureScreen(page, "settings-permissions");
});

test("settings signed in", async ({ page, phone }) => {
  await phone.launchApp({
    path: "/settings",
    plan: "trial",
    signedInAs: "Maximiliane Oberwallner",
  });
  await captureState(page, "settings", "Premium trial");
  await captureInViewport(page, "settings-whole", TALL_VIEWPORT);
  await captureInViewport(page, "settings-small", SMALL_VIEWPORT);

  for (const name of ["rename", "clear-cache", "delete-account"]) {
    await page.getByTestId(`settings-${name}`).click();
    await captureState(page, `settings-${name}`, "Cancel");
    await page.getByTestId("dialog-cancel").click();
  }
  await page.evaluate((key) => localStorage.setItem(key, "revoked"), REFRESH_TOKEN_KEY);
  await page.reload();
  await captureState(page, "session-expired", "Sign in again");
});

test("free limits", async ({ api, page, phone }) => {
  const { data: coverage } = await getCoverage({ client: api });
  await phone.launchApp({ plan: "free" });
  await moveMapCamera(page, { center: getDestination(coverage.firstView!, 90, 5500) });
  await expect(page.getByTestId("map-unlock-3d")).toBeVisible();
  await captureMap(page, "map-free-limit");

  await page.getByTestId("tab-finder").click();
  await waitForCameraPicture(page);
  await captureState(page, "finder-free-limit", "peaks beyond");
});
