import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import { USER_KEY } from "@toposcope/app/src/data/sessionKeys";
import { requestTestLogin, type TestLogin } from "@toposcope/dev/testLogin";
import {
  listChallenges,
  submitChallengeProgress,
  type ApiClient,
  type Challenge,
  type ChallengePeak,
  type User,
} from "@toposcope/shared/api";
import { getDestination } from "@toposcope/shared/geo";

import type { LaunchOptions, Phone } from "../fixtures";
import { FLAT_MAP_STORES } from "./map";
import { recordTrack } from "./tracking";

export const PROGRESS_URL_PATTERN = "**/challenges/*/progress";

export async function getSampleChallenges(api: ApiClient) {
  const [current, previous] = (await listChallenges({ client: api })).data;
  return { current: current!, previous: previous! };
}

/** Launches at the Challenges tab, signed in as a new user unless `options` says otherwise. */
export function launchChallenges(phone: Phone, options: LaunchOptions = {}): Promise<void> {
  const defaults = { path: "/challenges", signedInAs: "Anna", stores: FLAT_MAP_STORES };
  return phone.launchApp({ ...defaults, ...options });
}

/** Records a traverse of `peak`, then returns to the Challenges tab. */
export async function recordClimb(page: Page, peak: ChallengePeak): Promise<void> {
  const points = [-120, -80, -40, 0, 40, 80].map((offsetM) => ({
    ...getDestination(peak, 0, offsetM),
    ele: peak.elevationM! - Math.abs(offsetM) / 5,
  }));
  await recordTrack(page, points);
  await page.getByTestId("tab-challenges").click();
}

/** Returns the login of the user who is signed in on `page`, to act as their second phone. */
export async function getCurrentLogin(page: Page): Promise<TestLogin> {
  const storedUser = await page.evaluate((key) => localStorage.getItem(key), USER_KEY);
  const { email, displayName } = JSON.parse(storedUser!) as User;
  return { username: email.split("@")[0]!, displayName };
}

/** Submits the first `peakCount` targets through the API. */
export async function submitClimbs(
  api: ApiClient,
  login: TestLogin,
  challenge: Challenge,
  peakCount: number,
): Promise<void> {
  const { accessToken } = await requestTestLogin(api, login);
  for (const peakId of challenge.peakIds.slice(0, peakCount)) {
    await submitChallengeProgress({
      client: api,
      auth: accessToken,
      path: { id: challenge.id },
      body: { peakId, activityId: randomUUID(), verified: true, climbedAt: challenge.startsAt },
    });
  }
}

/** Makes the server refuse each submission, as it does once the operator has replaced a target. */
export async function invalidateSubmittedPeaks(page: Page): Promise<void> {
  await page.route(PROGRESS_URL_PATTERN, (route) => {
    const submission = route.request().postDataJSON() as object;
    return route.continue({ postData: { ...submission, peakId: "osm-node-0" } });
  });
}

/** Answers terrain requests with "no data", so that no aerial view is rendered. */
export async function omitTerrain(page: Page): Promise<void> {
  await page.route("**/tiles/terrain/**", (route) => route.fulfill({ status: 204 }));
}
