import { expect, test } from "../fixtures";
import { FIRST_LAUNCH } from "../helpers/account";
import { skipMapRendering } from "../helpers/mapPage";

test.beforeEach(({ page }) => skipMapRendering(page));

test("declining every permission leads to the Map", async ({ page, phone }) => {
  await phone.launchApp(FIRST_LAUNCH);
  await phone.updateState({ permissionAnswers: { camera: "blocked", location: "blocked" } });

  await expect(page.getByText("uses the camera")).toBeVisible();
  await page.getByTestId("onboarding-continue").click();
  await expect(page.getByText("Your location puts you on the map")).toBeVisible();
  await page.getByTestId("onboarding-continue").click();
  await expect(page.getByText("Allow location all the time")).toBeVisible();
  await expect(page.getByTestId("onboarding-open-settings")).toBeVisible();
  await page.getByTestId("onboarding-skip").click();

  await expect(page.getByTestId("map-screen")).toBeVisible();
});

test("onboarding asks for each permission and does not return", async ({ page, phone }) => {
  await phone.launchApp({ ...FIRST_LAUNCH, path: "/settings" });
  for (const stepNumber of [1, 2, 3]) {
    await page.getByLabel(`Step ${stepNumber} of 3`).waitFor();
    await page.getByTestId("onboarding-continue").click();
  }
  await page.getByTestId("settings-screen").waitFor();

  await phone.restartApp();

  await expect(page.getByText("Allowed", { exact: true })).toHaveCount(3);
});
