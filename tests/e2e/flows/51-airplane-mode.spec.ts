import { getAzimuthDeg } from "@toposcope/shared/geo";
import { readGpx } from "@toposcope/shared/gpx";
import type { Route } from "@toposcope/shared/route";
import { offsetPoint } from "@toposcope/shared/testing";
import { formatDistance, HOUR_MS } from "@toposcope/shared/units";

import { requireVariable } from "../../support/environment";
import { runInspect } from "../../support/runProgram";
import { expect, test } from "../fixtures";
import { closeSheet, openBySearch } from "../helpers/details";
import { waitForPeaks } from "../helpers/finder";
import { CABLE_CAR_NAME, DISTANT_SUMMIT_NAME, SUMMIT_NAME, TOWN_NAME } from "../helpers/island";
import { getMapLabel, waitForMapIdle } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import { downloadSelection, PICKER_LAUNCH } from "../helpers/regions";
import { findWaypoint } from "../helpers/routes";
import { exportGpx, recordTrack } from "../helpers/tracking";

const LAYER_NAMES = ["trails", "pistes", "touring", "huts", "cableCars", "steepness", "snowDepth"];
const ALL_LAYERS = {
  winter: false,
  ...Object.fromEntries(LAYER_NAMES.map((name) => [name, true])),
};

test("acceptance check 5: a downloaded region works in airplane mode", async ({
  api,
  page,
  phone,
}) => {
  const summit = await findWaypoint(api, SUMMIT_NAME);
  const town = await findWaypoint(api, TOWN_NAME);

  await test.step("download, go offline, restart, clear the cache and sign out", async () => {
    await skipMapRendering(page);
    await phone.launchApp({
      ...PICKER_LAUNCH,
      stores: { "toposcope.map": { is3d: false, layersBySeason: { summer: ALL_LAYERS } } },
    });
    await downloadSelection(page);

    await phone.updateState({ isOnline: false, clockOffsetMs: 25 * HOUR_MS });
    await page.unrouteAll();
    await page.route(`${requireVariable("API_URL")}/**`, (route) => route.abort());
    await page.goto(`${requireVariable("APP_URL")}/settings`);
    await page.getByTestId("settings-clear-cache").click();
    await page.getByTestId("dialog-confirm").click();
    await expect(page.getByTestId("settings-storage-mapCache")).toHaveText("0 kB");
    await page.getByTestId("settings-sign-out").click();
    await page.getByTestId("dialog-confirm").click();
    await page.getByTestId("settings-sign-in").waitFor();
    await page.getByTestId("screen-back").click();
  });

  await test.step("the map loads, with every layer", async () => {
    await waitForMapIdle(page);

    await expect(getMapLabel(page, SUMMIT_NAME)).toBeVisible();
    await expect(page.getByTestId("map-snow-legend")).toContainText(/\d+ \w+ \d{4}/);
    await expect(page.getByTestId("map-offline")).toBeHidden();
    await skipMapRendering(page);
  });

  await test.step("a hut", async () => {
    await openBySearch(page, "Föhrenhaus");

    await expect(page.getByTestId("hut-updated")).toBeVisible();
    await closeSheet(page);
  });

  await test.step("a cable car", async () => {
    await openBySearch(page, CABLE_CAR_NAME);

    await expect(page.getByTestId("cable-car-season")).toBeVisible();
    await closeSheet(page);
  });

  await test.step("a profile loads, with an outdated forecast", async () => {
    await openBySearch(page, SUMMIT_NAME);

    await expect(page.getByTestId("peak-article")).toBeVisible();
    await expect(page.getByTestId("peak-photo").locator("img").first()).toBeVisible();
    await expect(page.getByTestId("forecast-outdated")).toContainText("Outdated");
  });

  await test.step("the planner finds the same route as online", async () => {
    const waypoints = [town, summit].map(({ lat, lon }) => `${lat},${lon}`);
    const onlineRoute = await runInspect<Route>(["route", ...waypoints]);
    await phone.updateState({ position: town });

    await page.getByTestId("route-here").click();

    await expect(page.getByTestId("route-distance")).toHaveText(
      formatDistance(onlineRoute.distanceM, "metric").text,
    );
    await page.getByTestId("route-close").click();
    await closeSheet(page);
  });

  await test.step("the Finder names a summit outside the region", async () => {
    const azimuthDeg = getAzimuthDeg(summit, await findWaypoint(api, DISTANT_SUMMIT_NAME));
    await phone.updateState({ position: summit, pose: { azimuthDeg } });

    await page.getByTestId("tab-finder").click();
    await waitForPeaks(page);

    await expect(
      page.getByTestId(/^finder-label-/).filter({ hasText: DISTANT_SUMMIT_NAME }),
    ).toBeVisible();
    await expect(page.getByTestId("finder-incomplete-banner")).toBeHidden();
  });

  await test.step("a track over the summit is verified", async () => {
    const points = [-200, 200].map((eastM) => ({ ...offsetPoint(summit, [eastM, 20]), ele: 3490 }));
    await recordTrack(page, points);

    await page.getByTestId("tab-activities").click();
    await page.getByTestId("activities-section-summits").click();

    await expect(page.getByTestId(/^climb-status-/)).toContainText("Verified");
  });

  await test.step("the track exports as GPX", async () => {
    await page.getByTestId("activities-section-recorded").click();
    await page.getByTestId(/^activity-item-/).click();

    expect(readGpx((await exportGpx(page)).text).segments.flat()).toHaveLength(2);
  });
});
