import { HOUR_MS } from "@toposcope/shared/units";

import { expect, test } from "../fixtures";
import { getClockOffsetMs } from "../helpers/clock";
import { closeSheet, getSearchRows, openBySearch } from "../helpers/details";
import { SUMMIT_NAME } from "../helpers/island";
import { skipMapRendering } from "../helpers/mapPage";

test.beforeEach(({ page }) => skipMapRendering(page));

test("a peak is marked as climbed", async ({ page, phone }) => {
  const climbStatus = page.getByTestId("peak-climbed");
  const markButton = page.getByRole("button", { name: "Mark climbed" });
  await phone.launchApp({ simulator: { clockOffsetMs: getClockOffsetMs("2027-07-14T12:00:00Z") } });
  await openBySearch(page, SUMMIT_NAME);

  await test.step("undo removes a marked climb", async () => {
    await markButton.click();
    await climbStatus.waitFor();

    await page.getByRole("button", { name: "Undo" }).click();

    await expect(climbStatus).toBeHidden();
  });

  await test.step("an earlier climb is stored with the chosen date", async () => {
    await page.getByTestId("peak-add-earlier-climb").press("Enter");
    await page.getByRole("button", { name: "Previous year" }).click();
    await page.getByRole("button", { name: "Next month" }).click();
    await page.getByTestId("dialog-confirm").click();

    await expect(climbStatus).toContainText("Climbed 13 Aug 2026");
  });

  await test.step("today's climb keeps its date after a restart", async () => {
    await markButton.click();
    await expect(climbStatus).toContainText("Climbed 14 Jul 2027");

    await phone.restartApp();
    await openBySearch(page, SUMMIT_NAME);

    await expect(climbStatus).toContainText("Climbed 14 Jul 2027");
  });
});

test("a saved profile shows offline with its photo and an outdated forecast", async ({
  page,
  phone,
}) => {
  const photo = page.getByTestId("peak-photo").locator("img").first();
  await phone.launchApp();
  await openBySearch(page, SUMMIT_NAME);
  await page.getByTestId("forecast-day").first().waitFor();
  await photo.waitFor();
  await closeSheet(page);

  await phone.updateState({ isOnline: false, clockOffsetMs: 25.5 * HOUR_MS });
  await phone.restartApp();
  await openBySearch(page, SUMMIT_NAME);

  await expect(page.getByTestId("forecast-outdated")).toContainText(/Outdated · \d+ h ago/);
  await expect(page.getByTestId("detail-age")).toHaveText("Saved on this phone 25 h ago");
  await expect(photo).toBeVisible();
});

test("a profile that was never loaded shows what the search result knows", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ path: "/search" });
  const row = getSearchRows(page, "nearby").getByText(SUMMIT_NAME);
  await row.waitFor();
  await phone.updateState({ isOnline: false });

  await row.click();

  await expect(page.getByTestId("detail-error")).toContainText("You are offline");
  await expect(page.getByTestId("peak-elevation")).toHaveText(/^3,500\s*m$/);
});
