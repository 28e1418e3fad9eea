import { expect, test } from "../fixtures";

test("the chosen units survive a restart", async ({ page, phone }) => {
  await phone.launchApp({ path: "/settings", plan: "free" });
  await page.getByTestId("settings-units-imperial").click();

  await phone.restartApp();

  await expect(page.getByText(/within 3\smi/)).toBeVisible();
});

test("the Developer screen sets the plan and the test login", async ({ page, phone }) => {
  const developerScreen = page.getByTestId("developer-screen");
  await phone.launchApp({ path: "/settings" });
  await page.getByTestId("settings-developer").click();

  await developerScreen.getByRole("button", { name: "Trial" }).click();
  await developerScreen.getByRole("button", { name: "Chiara" }).click();
  await developerScreen.getByTestId("screen-back").click();

  await expect(page.getByTestId("settings-plan")).toHaveText("Premium trial");
  await expect(page.getByTestId("settings-profile")).toContainText("chiara@toposcope.test");
});
