import { expect, test } from "../fixtures";
import {
  getSampleChallenges,
  invalidateSubmittedPeaks,
  launchChallenges,
  omitTerrain,
  recordClimb,
} from "../helpers/challenges";
import { getClockOffsetMs } from "../helpers/clock";
import { skipMapRendering } from "../helpers/mapPage";

const MAX_RECORDING_DURATION_MS = 180_000;

test.beforeEach(async ({ api, page, phone }) => {
  // A recording starts minutes before the phone's time, and must lie within the challenge's month.
  const { startsAt } = (await getSampleChallenges(api)).current;
  const clockOffsetMs = Math.max(0, getClockOffsetMs(startsAt) + MAX_RECORDING_DURATION_MS);
  await omitTerrain(page);
  await skipMapRendering(page);
  await launchChallenges(phone, { simulator: { clockOffsetMs } });
  await expect(page.getByTestId("challenge-progress")).toHaveText("0 of 6");
});

test("acceptance check 9: a track through a target adds 1 after sync", async ({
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
    await phone.restartApp();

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
