import type { ApiClient } from "@toposcope/shared/api";
import { getDestination } from "@toposcope/shared/geo";
import type { Waypoint } from "@toposcope/shared/route";

import { expect, test } from "../fixtures";
import { FLAT_MAP_STORES, waitForMapIdle } from "../helpers/map";
import {
  buildDraftStores,
  buildGpxText,
  chooseGpxFile,
  findWaypoint,
  getWaypointMarker,
  importRoute,
  openRouteList,
} from "../helpers/routes";
import { captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

async function findSummitWaypoints(client: ApiClient): Promise<[Waypoint, Waypoint]> {
  return Promise.all([findWaypoint(client, "Sankt Aurin"), findWaypoint(client, "Großer Valdurn")]);
}

test("planner and saved route", async ({ api, page, phone }) => {
  await phone.launchApp({
    path: "/planner",
    stores: buildDraftStores({ waypoints: await findSummitWaypoints(api) }),
  });
  await expect(page.getByTestId("route-chart")).toBeVisible();
  await captureScreen(page, "planner", waitForMapIdle);

  await page.getByTestId("route-profile").click();
  await captureScreen(page, "planner-profile", waitForMapIdle);
  await page.getByTestId("profile-done").click();

  await page.getByTestId("planner-save").click();
  await page.getByTestId("dialog-confirm").click({ trial: true });
  await captureScreen(page, "planner-save", waitForMapIdle);
  await page.getByTestId("dialog-confirm").click();
  await page.getByTestId("route-screen").getByTestId("route-chart").click();
  await captureScreen(page, "route", waitForMapIdle);

  await page.getByTestId("route-sections-open").click();
  await captureScreen(page, "route-sections", waitForMapIdle);
  await page.getByTestId("route-section-2").click();
  await captureScreen(page, "route-section", waitForMapIdle);

  await page.getByTestId("route-back").click();
  await openRouteList(page);
  await expect(page.getByTestId(/^routes-row-/)).toBeVisible();
  await captureScreen(page, "routes");
});

test("planner on a small phone", async ({ api, page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const draftStores = buildDraftStores({
    waypoints: await findSummitWaypoints(api),
    profile: { mode: "hike", maxSacGrade: 2, allowsViaFerrata: false },
  });
  const stores = {
    ...FLAT_MAP_STORES,
    ...draftStores,
    "toposcope.settings": { unitSystem: "imperial" },
  };
  await phone.launchApp({ path: "/planner", stores });
  await expect(page.getByTestId("planner-harder-trail")).toBeVisible();
  await captureScreen(page, "planner-small-harder-trail", waitForMapIdle);

  await getWaypointMarker(page, 2).dispatchEvent("click");
  await captureScreen(page, "planner-small-waypoint", waitForMapIdle);

  await page.getByTestId("route-profile").click();
  await captureScreen(page, "planner-small-profile", waitForMapIdle);
  await page.getByTestId("profile-mode-bike").click();
  await page.getByTestId("profile-done").click();
  await expect(page.getByTestId("route-off-trail")).toBeVisible();
  await captureScreen(page, "planner-small-off-trail", waitForMapIdle);

  await page.getByTestId("planner-clear").click();
  await captureScreen(page, "planner-small-empty", waitForMapIdle);

  await page.getByTestId("planner-undo").click();
  await expect(page.getByTestId("route-off-trail")).toBeVisible();
  await page.getByTestId("planner-save").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("route-start")).toBeInViewport();
  await captureScreen(page, "route-small", waitForMapIdle);
});

test("routes without a connection", async ({ api, page, phone }) => {
  const waypoints = await findSummitWaypoints(api);
  const stores = { ...FLAT_MAP_STORES, ...buildDraftStores({ waypoints }) };
  await phone.launchApp({ path: "/routes/deleted", stores, simulator: { isOnline: false } });
  await expect(page.getByTestId("route-missing")).toBeVisible();
  await captureScreen(page, "route-missing");

  await page.getByRole("button", { name: "Plan a route" }).click();
  await expect(page.getByTestId("planner-error")).toBeVisible();
  await captureScreen(page, "planner-offline", waitForMapIdle);

  await page.getByTestId("route-close").click();
  await openRouteList(page);
  await expect(page.getByTestId("routes-empty")).toBeVisible();
  await captureScreen(page, "routes-empty");

  await chooseGpxFile(page, "<kml/>");
  await expect(page.getByText("It is not a GPX file")).toBeVisible();
  await captureScreen(page, "routes-import-failed");
  await page.getByTestId("dialog-cancel").click();

  const name = "Östliche Schwarzbrunnkarspitze by the north-east ridge and back through the valley";
  await importRoute(
    page,
    buildGpxText(name, [...waypoints, getDestination(waypoints[1], 90, 2000)]),
  );
  await captureScreen(page, "route-no-terrain", waitForMapIdle);

  await page.getByTestId("route-menu").click();
  await captureScreen(page, "route-menu", waitForMapIdle);
  await page.getByTestId("route-delete").click();
  await captureScreen(page, "route-delete", waitForMapIdle);
});
