import { expect, test } from "../fixtures";
import {
  getSampleChallenges,
  invalidateSubmittedPeaks,
  launchChallenges,
  omitTerrain,
  recordClimb,
} from "../helpers/challenges";
import { skipMapRendering } from "../helpers/mapPage";

test.beforeEach(async ({ page, phone }) => {
  await omitTerrain(page);
  await skipMapRendering(page);
  await launchChallenges(phone);
  await expect(page.getByTestId("challenge-progress")).toHaveText("0 of 6");
});

test("a track through a target adds 1, at once when online and on reconnection when offline", async ({
  api,
  page,
  phone,
}) => {
  const [firstPeak, secondPeak] = (await getSampleChallenges(api)).current.peaks;
  const progress = page.getByTestId("challenge-progress");
  const indicator = page.getByTestId("offline-indicator");

  await test.step("online", async () => {
    await recordClimb(page, firstPeak!);

    await expect(progress).toHaveText("1 of 6");
    await expect(page.getByTestId("leaderboard-own-row")).toHaveAccessibleName(/You, 1 peak$/);
  });

  await test.step("offline", async () => {
    await phone.updateState({ isOnline: false });
    await recordClimb(page, secondPeak!);

    await expect(indicator).toContainText("1 climb waiting to sync");
  });

  await test.step("restarted offline", async () => {
    await page.reload();

    await expect(page.getByTestId(`challenge-target-${secondPeak!.id}`)).toContainText(
      "Will sync when you are online",
    );
    await expect(progress).toHaveText("1 of 6");
  });

  await test.step("reconnected", async () => {
    await phone.updateState({ isOnline: true });

    await expect(progress).toHaveText("2 of 6");
    await expect(indicator).toBeHidden();
  });
});

test("a refused climb shows its reason until it is dismissed", async ({ api, page }) => {
  await invalidateSubmittedPeaks(page);

  await recordClimb(page, (await getSampleChallenges(api)).current.peaks[0]!);

  const notice = page.getByTestId("challenge-refusal");
  await expect(notice).toContainText(
    "Großer Valdurn did not count · It is no longer a target peak",
  );
  await notice.getByRole("button", { name: "Dismiss" }).click();
  await expect(notice).toBeHidden();
});
