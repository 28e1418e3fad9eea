import { offsetPoint, type Offset } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { longPressMapPoint, projectMapPoint, tapMapPoint } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import { buildDraftStores, getWaypointMarker } from "../helpers/routes";
import { serveSyntheticTiles } from "../helpers/syntheticTiles";

const ORIGIN = { lat: 47, lon: 11 };
const START: Offset = [0, 0];
const HUT: Offset = [10_000, 0];
const SUMMIT: Offset = [10_000, 1000];

const toPoint = (offset: Offset) => offsetPoint(ORIGIN, offset);

// An easy trail climbs 600 m in 10 km, and a T5 trail continues for 1 km.
test.beforeEach(({ page }) =>
  serveSyntheticTiles(
    page,
    {
      origin: ORIGIN,
      getElevationM: (eastM) => 1000 + 0.06 * Math.min(Math.max(eastM, -5000), 15_000),
    },
    [
      { offsets: [START, HUT], sacGrade: 1 },
      { offsets: [HUT, SUMMIT], sacGrade: 5 },
    ],
  ),
);

test("two taps plan a route, which can be edited and saved", async ({ page, phone }) => {
  const camera = { center: toPoint([5000, 0]), zoom: 10.5, bearingDeg: 0, pitchDeg: 0 };
  const distance = page.getByTestId("route-distance");
  await phone.launchApp({ path: "/planner", stores: { "toposcope.map": { is3d: false, camera } } });

  await test.step("acceptance check 3: 10 km with 600 m of climb take 180 min", async () => {
    await tapMapPoint(page, toPoint([-100, 100]));
    await tapMapPoint(page, toPoint([10_100, -100]));

    await expect(distance).toHaveText("10.0 km");
    await expect(page.getByTestId("route-stats")).toContainText("180 min");
  });

  await test.step("reversing turns the climb into a descent", async () => {
    await page.getByTestId("planner-reverse").click();

    await expect(page.getByTestId("route-time")).toHaveText("2:00 h");
  });

  await test.step("returning to the start doubles the distance", async () => {
    await page.getByTestId("planner-return").click();

    await expect(distance).toHaveText("20.0 km");
  });

  await test.step("undo removes the return", async () => {
    await page.getByTestId("planner-undo").click();

    await expect(distance).toHaveText("10.0 km");
  });

  await test.step("a long press inserts a waypoint, which can be dragged off the trail", async () => {
    await longPressMapPoint(page, toPoint([5000, 0]), getWaypointMarker(page, 3));
    const target = await projectMapPoint(page, toPoint([5000, 1500]));
    await getWaypointMarker(page, 2).hover();
    await page.mouse.down();
    await page.mouse.move(target.x, target.y, { steps: 3 });
    await page.mouse.up();

    await expect(page.getByTestId("route-off-trail")).toBeVisible();
  });

  await test.step("a selected waypoint can be removed", async () => {
    await getWaypointMarker(page, 2).click();
    await page.getByTestId("planner-remove").click();

    await expect(distance).toHaveText("10.0 km");
  });

  await test.step("the draft and its history survive a restart", async () => {
    await page.getByTestId("planner-return").click();
    await expect(distance).toHaveText("20.0 km");
    await skipMapRendering(page);

    await phone.restartApp();
    await page.getByTestId("planner-undo").click();

    await expect(distance).toHaveText("10.0 km");
  });

  await test.step("saving opens the route under its name", async () => {
    await page.getByTestId("planner-save").click();
    await page.getByTestId("dialog-name").fill("Hut descent");
    await page.getByTestId("dialog-confirm").click();

    await expect(page.getByTestId("route-screen")).toContainText("Hut descent");
  });

  await test.step("editing replaces the saved route", async () => {
    await page.getByTestId("route-menu").click();
    await page.getByTestId("route-edit").click();
    await page.getByTestId("planner-return").click();
    await page.getByTestId("planner-save").click();
    await page.getByTestId("dialog-confirm").click();

    await expect(page.getByTestId("route-screen")).toContainText("20.0 km");
  });
});

test("a harder trail is offered when only it reaches the destination", async ({ page, phone }) => {
  const stores = buildDraftStores({ waypoints: [START, SUMMIT].map(toPoint) });
  await skipMapRendering(page);
  await phone.launchApp({ path: "/planner", stores });
  await expect(page.getByTestId("planner-harder-trail")).toContainText("Only a T5 trail");

  await page.getByTestId("planner-allow-harder").click();

  await expect(page.getByTestId("route-profile")).toContainText("up to T5");
  await expect(page.getByText("Tap to add a waypoint")).toBeVisible();
});
