import type { Page } from "@playwright/test";
import type { ApiClient } from "@toposcope/shared/api";
import type { Route } from "@toposcope/shared/route";
import { buildTrack, TRACK_START } from "@toposcope/shared/testing";
import type { TrackFix } from "@toposcope/shared/tracking";
import { DAY_MS } from "@toposcope/shared/units";

import { runInspect } from "../../support/runProgram";
import { expect, test } from "../fixtures";
import { FLAT_MAP_STORES } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import { buildGpxText, findAscentWaypoints, importRoute, pickGpxFile } from "../helpers/routes";
import { captureMap, captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";
import {
  deliverFixes,
  expandActivitySheet,
  finishRecording,
  sendFixes,
  startRecording,
} from "../helpers/tracking";

const PACE_MS_PER_M = 1900;
const SAMPLE_COUNT = 420;
/** A terrain model reads a summit lower than a receiver does. */
const ELEVATION_OFFSET_M = 15;

/** The last few kilometres of the trail up a summit. */
async function planAscent(client: ApiClient): Promise<TrackFix[]> {
  const waypoints = (await findAscentWaypoints(client)).map(({ lat, lon }) => `${lat},${lon}`);
  const samples = (await runInspect<Route>(["route", ...waypoints])).samples.slice(-SAMPLE_COUNT);
  return samples.map(({ lat, lon, elevationM, distanceM }) => {
    const t = TRACK_START.t + Math.round((distanceM - samples[0]!.distanceM) * PACE_MS_PER_M);
    return { ...TRACK_START, lat, lon, ele: elevationM! + ELEVATION_OFFSET_M, t };
  });
}

async function importActivity(page: Page, name: string, fixes: TrackFix[], ageDays: number) {
  const earlierFixes = fixes.map((fix) => ({ ...fix, t: fix.t - ageDays * DAY_MS }));
  await pickGpxFile(page, "activities-import", buildGpxText(name, earlierFixes));
  await page.getByTestId("activities-import-confirm").click();
  await page.getByTestId("activity-back").click();
}

test("a recorded ascent", async ({ api, page, phone }) => {
  const ascent = await planAscent(api);
  await skipMapRendering(page);
  await phone.launchApp({
    path: "/activities",
    simulator: { position: ascent[0], fixedTimeMs: TRACK_START.t, isOnline: false },
  });
  await importActivity(page, "Evening walk", ascent.slice(0, 150), 3);
  await importActivity(
    page,
    "Östliche Schwarzbrunnkarspitze by the long north-east ridge",
    ascent.slice(100),
    25,
  );
  await page.unrouteAll();
  await phone.updateState({ isOnline: true });
  await page.getByTestId("tab-track").click();
  await page.getByTestId("track-start").click({ trial: true });
  await captureMap(page, "track-idle");

  await startRecording(page, TRACK_START.t);
  await deliverFixes(page, ascent.slice(0, -60));
  await captureMap(page, "track-recording");

  await deliverFixes(page, ascent.slice(-60));
  await expect(page.getByTestId("track-summit")).toBeVisible();
  await captureMap(page, "track-summit");
  await finishRecording(page);
  await page.getByTestId("replay-slider").click();
  await captureMap(page, "activity");

  await expandActivitySheet(page);
  await captureMap(page, "activity-expanded");

  await page.goBack();
  await page.getByTestId("tab-activities").click();
  await captureMap(page, "activities");
  await page.getByTestId("activities-section-summits").click();
  await expect(page.getByText("Unverified")).toBeVisible();
  await captureScreen(page, "summits");
});

test("following a route", async ({ api, page, phone }) => {
  const ascent = await planAscent(api);
  await skipMapRendering(page);
  await phone.launchApp({
    path: "/activities",
    stores: FLAT_MAP_STORES,
    simulator: { position: ascent[0] },
  });
  await importRoute(page, buildGpxText("Summit trail", ascent));
  await page.unrouteAll();
  await page.getByTestId("route-start").click();
  await page.getByTestId("track-start").waitFor();
  await captureMap(page, "track-route-selected");
  await page.getByTestId("track-choose-route").click();
  await captureMap(page, "track-route-picker");
  await page.getByTestId("track-routes").getByText("Summit trail").click();

  await startRecording(page, TRACK_START.t);
  await deliverFixes(page, ascent.slice(0, 301));
  await captureMap(page, "track-navigation");

  const detour = { azimuthDeg: 0, distanceM: 300, durationS: 300 };
  await page.setViewportSize(SMALL_VIEWPORT);
  await deliverFixes(page, buildTrack([detour], { start: ascent[300], intervalS: 10 }));
  await expect(page.getByText("You are off route")).toBeVisible();
  await captureMap(page, "track-off-route");
});

test("recording states on a small phone", async ({ api, page, phone }) => {
  const ascent = (await planAscent(api)).slice(0, 60);
  const rest = buildTrack([{ durationS: 300 }], { start: ascent.at(-1), intervalS: 10 });
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({
    path: "/track",
    stores: { ...FLAT_MAP_STORES, "toposcope.settings": { unitSystem: "imperial" } },
    simulator: {
      position: ascent[0],
      permissions: { location: "blocked", backgroundLocation: "denied", notifications: "blocked" },
    },
  });
  await expect(page.getByTestId("track-location-required")).toBeVisible();
  await captureScreen(page, "track-location-denied");

  await phone.updateState({ permissions: { location: "granted" } });
  await expect(page.getByText("Recording stops when the app is closed")).toBeVisible();
  await captureMap(page, "track-permission-warnings");

  await phone.updateState({ permissions: { backgroundLocation: "granted" }, gps: "disabled" });
  await expect(page.getByText("Location is switched off")).toBeVisible();
  await captureMap(page, "track-location-off");

  await phone.updateState({ gps: "available" });
  await startRecording(page, TRACK_START.t);
  await captureMap(page, "track-waiting-for-gps");
  await page.getByTestId("track-stop").click();
  await captureMap(page, "track-finish-empty");
  await page.getByTestId("finish-continue").click();

  await deliverFixes(page, [...ascent, ...rest.slice(0, -1)]);
  await expect(page.getByTestId("track-status")).toContainText("Auto-paused");
  await captureMap(page, "track-auto-paused");

  await phone.updateState({ freeStorageBytes: 0 });
  await sendFixes(page, { fixes: rest.slice(-1) });
  await expect(page.getByTestId("track-storage-full")).toBeVisible();
  await captureMap(page, "track-storage-full");

  await phone.updateState({ freeStorageBytes: 1e9 });
  await page.reload();
  await page.getByTestId("recovery-resume").click({ trial: true });
  await captureMap(page, "track-recovery");
  await page.getByTestId("recovery-resume").click();

  await page.getByTestId("track-pause").click();
  await page.getByTestId("track-resume").waitFor();
  await captureMap(page, "track-paused");
  await page.getByTestId("track-stop").click();
  await captureMap(page, "track-finish");
  await page.getByTestId("finish-save").click();
  await page.getByTestId("activity-name").waitFor();
  await captureMap(page, "activity-small");
});

test("empty lists, banner and import", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({ path: "/activities", stores: FLAT_MAP_STORES });
  await expect(page.getByTestId("activities-empty")).toBeVisible();
  await captureScreen(page, "activities-empty");

  await pickGpxFile(page, "activities-import", "<html></html>");
  await page.getByTestId("dialog-cancel").hover();
  await captureScreen(page, "activities-import-failed");
  await page.getByTestId("dialog-cancel").click();

  const walk = buildTrack([{ distanceM: 1200, durationS: 1000 }], { intervalS: 10 });
  await page.getByTestId("activities-start-tracking").click();
  await startRecording(page, TRACK_START.t);
  await deliverFixes(page, walk);
  await page.getByTestId("tab-activities").click();
  await page.getByTestId("activities-section-summits").click();
  await expect(page.getByTestId("summits-empty")).toBeVisible();
  await captureScreen(page, "summits-empty-with-banner");

  await page.getByTestId("activities-section-recorded").click();
  await pickGpxFile(page, "activities-import", buildGpxText("Valley walk", walk));
  await page.getByTestId("activity-type-ski").click();
  await captureScreen(page, "activities-import");
});
