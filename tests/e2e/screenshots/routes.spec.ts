import { getDestination } from "@toposcope/shared/geo";

import { expect, test } from "../fixtures";
import { FLAT_MAP_STORES } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import {
  buildDraftStores,
  buildGpxText,
  pickGpxFile,
  findAscentWaypoints,
  getWaypointMarker,
  importRoute,
  openRouteList,
} from "../helpers/routes";
import {
  captureMap,
  captureScreen,
  captureWithKeyboard,
  SMALL_VIEWPORT,
} from "../helpers/screenshot";

test("planner in 3D", async ({ api, page, phone }) => {
  const stores = buildDraftStores({ waypoints: await findAscentWaypoints(api) });
  await phone.launchApp({ path: "/planner", stores });
  await expect(page.getByTestId("route-chart")).toBeVisible();
  await captureMap(page, "planner");

  await page.getByTestId("route-layers").click();
  await page.getByTestId("layers-steepness").click();
  await page.getByTestId("layers-close").click();
  await expect(page.getByTestId("layers-close")).toBeHidden();
  await captureMap(page, "planner-steepness");
});

test("saving a route", async ({ api, page, phone }) => {
  const draftStores = buildDraftStores({ waypoints: await findAscentWaypoints(api) });
  await phone.launchApp({ path: "/planner", stores: { ...FLAT_MAP_STORES, ...draftStores } });
  await expect(page.getByTestId("route-chart")).toBeVisible();
  await page.getByTestId("route-profile").click();
  await page.getByTestId("profile-done").click({ trial: true });
  await captureMap(page, "planner-profile");
  await page.getByTestId("profile-done").click();

  await page.getByTestId("route-sections-open").click();
  await page.getByTestId("route-section-0").click({ trial: true });
  await captureMap(page, "route-sections");
  await page.getByTestId("route-section-0").click();

  await page.getByTestId("planner-save").click();
  await page.getByTestId("dialog-confirm").click({ trial: true });
  await captureWithKeyboard(page, "planner-save");
  await page.getByTestId("dialog-confirm").click();
  await page.getByTestId("route-screen").getByTestId("route-chart").click();
  await captureMap(page, "route");

  await page.getByTestId("route-sections-open").click();
  await page.getByTestId("route-section-2").click();
  await captureMap(page, "route-section");

  await skipMapRendering(page);
  await page.getByTestId("route-back").click();
  await openRouteList(page);
  await expect(page.getByTestId(/^routes-row-/)).toBeVisible();
  await captureScreen(page, "routes");
});

test("planner on a small phone", async ({ api, page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const draftStores = buildDraftStores({
    waypoints: await findAscentWaypoints(api, "hard"),
    profile: { mode: "hike", maxSacGrade: 2, allowsViaFerrata: false },
  });
  const stores = {
    ...FLAT_MAP_STORES,
    ...draftStores,
    "toposcope.settings": { unitSystem: "imperial" },
  };
  await phone.launchApp({ path: "/planner", stores });
  await expect(page.getByTestId("planner-harder-trail")).toBeVisible();
  await captureMap(page, "planner-small-harder-trail");

  await getWaypointMarker(page, 2).dispatchEvent("click");
  await captureMap(page, "planner-small-waypoint");

  await phone.restartApp();
  await page.getByTestId("route-profile").click();
  await page.getByTestId("profile-done").click({ trial: true });
  await captureMap(page, "planner-small-profile");
  await page.getByTestId("profile-mode-bike").click();
  await page.getByTestId("profile-done").click();
  await expect(page.getByTestId("route-off-trail")).toBeVisible();
  await captureMap(page, "planner-small-off-trail");

  await page.getByTestId("planner-clear").click();
  await captureMap(page, "planner-small-empty");

  await page.getByTestId("planner-undo").click();
  await expect(page.getByTestId("route-off-trail")).toBeVisible();
  await page.getByTestId("planner-save").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("route-start")).toBeInViewport();
  await captureMap(page, "route-small");
});

test("routes without a connection", async ({ api, page, phone }) => {
  const waypoints = await findAscentWaypoints(api);
  const stores = { ...FLAT_MAP_STORES, ...buildDraftStores({ waypoints }) };
  await phone.launchApp({ path: "/routes/deleted", stores, simulator: { isOnline: false } });
  await expect(page.getByTestId("route-missing")).toBeVisible();
  await captureScreen(page, "route-missing");

  await page.getByRole("button", { name: "Plan a route" }).click();
  await expect(page.getByTestId("planner-error")).toBeVisible();
  await captureMap(page, "planner-offline");

  await skipMapRendering(page);
  await page.getByTestId("route-close").click();
  await openRouteList(page);
  await expect(page.getByTestId("routes-empty")).toBeVisible();
  await captureScreen(page, "routes-empty");

  await pickGpxFile(page, "routes-import", "<kml/>");
  await expect(page.getByText("It is not a GPX file")).toBeVisible();
  await captureScreen(page, "routes-import-failed");
  await page.getByTestId("dialog-cancel").click();

  const name = "Östliche Schwarzbrunnkarspitze by the north-east ridge and back through the valley";
  await importRoute(
    page,
    buildGpxText(name, [...waypoints, getDestination(waypoints[1], 90, 2000)]),
  );
  await captureScreen(page, "route-no-terrain");

  await page.getByTestId("route-menu").click();
  await captureScreen(page, "route-menu");
  await page.getByTestId("route-delete").click();
  await captureScreen(page, "route-delete");
});
