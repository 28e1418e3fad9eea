import { expect, test } from "../fixtures";
import {
  getCurrentLogin,
  getSampleChallenges,
  launchChallenges,
  omitTerrain,
  submitClimbs,
} from "../helpers/challenges";
import { skipMapRendering } from "../helpers/mapPage";

test.beforeEach(async ({ page }) => {
  await omitTerrain(page);
  await skipMapRendering(page);
});

test("climbs from another phone arrive over the WebSocket", async ({ api, page, phone }) => {
  await launchChallenges(phone);
  await expect(page.getByTestId("leaderboard-live")).toBeVisible();

  await submitClimbs(api, await getCurrentLogin(page), (await getSampleChallenges(api)).current, 6);

  await expect(page.getByTestId("leaderboard-own-row")).toHaveAccessibleName(
    "Rank 1, You, 6 peaks",
  );
});

test("a past challenge is closed and shows its results", async ({ api, page, phone }) => {
  const { previous } = await getSampleChallenges(api);
  await launchChallenges(phone);

  await page.getByTestId(`past-challenge-${previous.id}`).click();

  const screen = page.getByTestId("past-challenge-screen");
  await expect(screen.getByTestId("challenge-remaining-time")).toContainText("Closed");
  await expect(screen.getByTestId("leaderboard-row").first()).toHaveAccessibleName(/^Rank 1, /);
});

test("a target opens on the map", async ({ page, phone }) => {
  await launchChallenges(phone);

  await page.getByRole("button", { name: /^Großer Valdurn/ }).click();

  await expect(page.getByTestId("peak-sheet")).toContainText("Großer Valdurn");
});

test("signed out, the tab offers sign-in in place of the leaderboard", async ({ page, phone }) => {
  await launchChallenges(phone, { signedInAs: undefined });
  await expect(page.getByTestId("challenge-progress")).toHaveText("6 peaks");
  await expect(page.getByTestId("leaderboard")).toBeHidden();

  await page.getByTestId("challenge-sign-in").click();

  await expect(page).toHaveURL(/\/sign-in/);
});
