import { expect, test } from "../fixtures";
import { closeSheet, getSearchRows, HOUR_MS, openBySearch } from "../helpers/details";
import { skipMapRendering } from "../helpers/mapPage";

const SUMMIT_NAME = "Großer Valdurn";

test.beforeEach(({ page }) => skipMapRendering(page));

test("a marked climb keeps its date after a restart", async ({ page, phone }) => {
  const clockOffsetMs = Date.parse("2027-07-14T12:00:00Z") - Date.now();
  await phone.launchApp({ simulator: { clockOffsetMs } });
  await openBySearch(page, SUMMIT_NAME);
  await page.getByRole("button", { name: "Mark climbed" }).click();
  await page.getByTestId("peak-climbed").waitFor();

  await page.reload();
  await openBySearch(page, SUMMIT_NAME);

  await expect(page.getByTestId("peak-climbed")).toContainText("Climbed 14 Jul 2027");
});

test("an earlier climb is stored with the chosen date", async ({ page, phone }) => {
  const clockOffsetMs = Date.parse("2027-07-14T12:00:00Z") - Date.now();
  await phone.launchApp({ simulator: { clockOffsetMs } });
  await openBySearch(page, SUMMIT_NAME);

  await page.getByTestId("peak-add-earlier-climb").press("Enter");
  await page.getByRole("button", { name: "Previous year" }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByTestId("peak-climbed")).toContainText("Climbed 13 Aug 2026");
});

test("undo removes a marked climb", async ({ page, phone }) => {
  await phone.launchApp();
  await openBySearch(page, SUMMIT_NAME);
  await page.getByRole("button", { name: "Mark climbed" }).click();
  await page.getByTestId("peak-climbed").waitFor();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByTestId("peak-climbed")).toBeHidden();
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
  await page.reload();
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
