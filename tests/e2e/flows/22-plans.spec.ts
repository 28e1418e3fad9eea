import { DAY_MS } from "@toposcope/shared/units";

import { expect, test } from "../fixtures";
import { purchasePlan } from "../helpers/account";

for (const { planId, expectedName, expectedTier } of [
  { planId: "monthly", expectedName: "Premium", expectedTier: "premium" },
  { planId: "yearly", expectedName: "Premium trial", expectedTier: "premium" },
  { planId: "lifetime", expectedName: "Lifetime", expectedTier: "lifetime" },
]) {
  test(`buying the ${planId} plan activates it on phone and server`, async ({ page, phone }) => {
    await phone.launchApp({ path: "/settings", plan: "free", signedInAs: "Anna" });
    await page.getByTestId("settings-show-plans").click();
    const syncResponse = page.waitForResponse("**/entitlement/sync");

    await purchasePlan(page, planId);

    await expect(page.getByTestId("paywall-screen")).toBeHidden();
    await expect(page.getByTestId("settings-plan")).toHaveText(expectedName);
    expect(await (await syncResponse).json()).toMatchObject({ tier: expectedTier });
  });
}

test("an expired trial ends once the store can be reached", async ({ page, phone }) => {
  await phone.launchApp({ path: "/settings", plan: "trial" });
  await expect(page.getByTestId("settings-plan")).toHaveText("Premium trial");

  await phone.updateState({ isOnline: false, clockOffsetMs: 8 * DAY_MS });
  await phone.restartApp();
  await expect(page.getByText("The renewal could not be checked")).toBeVisible();
  await phone.updateState({ isOnline: true });

  await expect(page.getByTestId("settings-plan")).toHaveText("Free plan");
});

test("restoring brings a purchase to a new phone", async ({ page, phone }) => {
  await phone.launchApp({ path: "/settings", plan: "yearly", simulator: { needsRestore: true } });

  await page.getByTestId("settings-show-plans").click();
  await page.getByTestId("paywall-restore").click();

  await expect(page.getByTestId("settings-plan")).toHaveText("Premium");
});
