import type { Page, Route } from "@playwright/test";
import type { Leaderboard } from "@toposcope/shared/api";

import { expect, test } from "../fixtures";
import {
  getCurrentLogin,
  getSampleChallenges,
  invalidateSubmittedPeaks,
  launchChallenges,
  omitTerrain,
  PROGRESS_URL_PATTERN,
  recordClimb,
  submitClimbs,
} from "../helpers/challenges";
import { skipMapRendering } from "../helpers/mapPage";
import { captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

const CURRENT_URL_PATTERN = "**/challenges/current";

async function waitForPicture(page: Page, screenId = "challenges-screen") {
  const screen = page.getByTestId(screenId);
  await screen.getByTestId("challenge-marker").first().waitFor();
  await expect(screen.locator("img")).toHaveCSS("opacity", "1");
}

async function captureElement(page: Page, testId: string, name: string) {
  await page.getByTestId(testId).evaluate((element) => element.scrollIntoView({ block: "end" }));
  await captureScreen(page, name);
}

test("progress, leaderboard and past results", async ({ api, page, phone }) => {
  const { current, previous } = await getSampleChallenges(api);
  await launchChallenges(phone);
  await waitForPicture(page);
  await captureScreen(page, "challenges-start");

  const login = await getCurrentLogin(page);
  await submitClimbs(api, login, current, 3);
  await submitClimbs(api, login, previous, 6);
  await expect(page.getByTestId("challenge-progress")).toHaveText("3 of 6");
  await captureScreen(page, "challenges-progress");

  await page.getByTestId(`past-challenge-${previous.id}`).click();
  await waitForPicture(page, "past-challenge-screen");
  await captureScreen(page, "challenges-closed");

  await page.getByTestId("screen-back").click();
  await expect(page.getByTestId("past-challenges")).toContainText("Rank 1");
  await page.getByTestId("leaderboard-live").waitFor();
  await captureElement(page, "past-challenges", "challenges-leaderboard");

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureElement(page, "leaderboard", "challenges-leaderboard-small");
  await captureElement(page, "challenge-title", "challenges-progress-small");
});

test("pending, failed and refused climbs", async ({ api, page, phone }) => {
  const [firstPeak, secondPeak] = (await getSampleChallenges(api)).current.peaks;
  await launchChallenges(phone);
  await waitForPicture(page);
  await skipMapRendering(page);
  await recordClimb(page, firstPeak!);
  await expect(page.getByTestId("challenge-progress")).toHaveText("1 of 6");

  await phone.updateState({ isOnline: false });
  await recordClimb(page, secondPeak!);
  await page.getByText("Will sync when you are online").waitFor();
  await captureScreen(page, "challenges-offline");

  await page.route(PROGRESS_URL_PATTERN, (route) => route.fulfill({ status: 503 }));
  await phone.updateState({ isOnline: true });
  await captureElement(page, "challenge-sync-failure", "challenges-sync-failure");

  await page.goto(new URL("/settings", page.url()).href);
  await page.getByTestId("queue-sync").click();
  await page.getByText("The server has a problem").waitFor();
  await captureElement(page, "queue-sync", "settings-queue-pending");

  await invalidateSubmittedPeaks(page);
  await page.reload();
  await captureElement(page, "queue-refused-item", "settings-queue-refused");

  await page.goto(new URL("/challenges", page.url()).href);
  await waitForPicture(page);
  await captureElement(page, "challenge-refusal", "challenges-refused");
});

test("signed out", async ({ page, phone }) => {
  await launchChallenges(phone, { signedInAs: undefined });
  await waitForPicture(page);
  await captureScreen(page, "challenges-signed-out");
});

test("loading, error and no challenge", async ({ page, phone }) => {
  const heldRoutes: Route[] = [];
  await page.route(CURRENT_URL_PATTERN, (route) => heldRoutes.push(route));
  await launchChallenges(phone);
  await page.getByTestId("list-skeleton").waitFor();
  await captureScreen(page, "challenges-loading");

  await heldRoutes[0]!.fulfill({ status: 500 });
  await captureElement(page, "error-state", "challenges-error");

  await page.route(CURRENT_URL_PATTERN, (route) => route.fulfill({ status: 404 }));
  await page.getByTestId("error-state-retry").click();
  await captureElement(page, "challenge-none", "challenges-none");
});

test("offline before the first load, no terrain and no participants", async ({ page, phone }) => {
  const leaderboard: Leaderboard = {
    entries: [],
    participantCount: 0,
    ownEntry: null,
    ownProgress: { count: 0, climbs: [] },
  };
  await omitTerrain(page);
  await page.route("**/leaderboard", (route) => route.fulfill({ json: leaderboard }));
  await page.routeWebSocket(/\/live$/, (socket) => socket.send(JSON.stringify(leaderboard)));
  await launchChallenges(phone, { simulator: { isOnline: false } });
  await captureElement(page, "error-state", "challenges-offline-empty");

  await phone.updateState({ isOnline: true });
  await captureElement(page, "leaderboard", "challenges-no-participants");
  await expect(page.getByTestId("challenge-picture-loading")).toBeHidden();
  await captureElement(page, "challenge-title", "challenges-no-terrain");
});
