import type { Page } from "@playwright/test";
import { getDestination } from "@toposcope/shared/geo";

import { expect, test } from "../fixtures";
import { closeSheet, listAreaCableCars } from "../helpers/details";
import { CABLE_CAR_NAME, SUMMIT_NAME } from "../helpers/island";
import {
  FLAT_MAP_STORES,
  getMapFrame,
  getMapLabel,
  longPressMapPoint,
  moveMapCamera,
  tapMapLabel,
  tapMapPoint,
  waitForMapIdle,
} from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import { findWaypoint } from "../helpers/routes";
import { SMALL_VIEWPORT } from "../helpers/screenshot";

test.use({ viewport: SMALL_VIEWPORT });

/** Resolves once the app has removed the page that lost its context. */
async function loseWebGlContext(page: Page): Promise<void> {
  await Promise.all([
    page.waitForEvent("framedetached"),
    page
      .getByTestId("terrain-map")
      .locator("iframe")
      .evaluate((frame: HTMLIFrameElement) => {
        const context = frame.contentDocument!.querySelector("canvas")!.getContext("webgl2")!;
        context.getExtension("WEBGL_lose_context")!.loseContext();
      }),
  ]);
}

test("a press on the map opens the sheet of its target", async ({ api, page, phone }) => {
  await phone.launchApp({ stores: FLAT_MAP_STORES });

  await test.step("a tap on a peak's label", async () => {
    await tapMapLabel(page, SUMMIT_NAME);

    await expect(page.getByTestId("peak-name")).toHaveText(SUMMIT_NAME);
    await expect(page.getByTestId("peak-elevation")).toHaveText(/^3,500\s*m$/);
    await closeSheet(page);
  });

  await test.step("a long press shows the terrain and the forecast at that point", async () => {
    const flank = getDestination(await findWaypoint(api, SUMMIT_NAME), 0, 600);

    await longPressMapPoint(page, flank, page.getByTestId("point-sheet"));

    await expect(page.getByTestId("point-elevation")).toHaveText(/^[23],\d{3}\s*m$/);
    await expect(page.getByTestId("point-slope")).toHaveText(/^\d+°$/);
    await expect(page.getByTestId("point-aspect")).toHaveText(/^[NESW]{1,2}$/);
    await expect(page.getByTestId("forecast-day").first()).toContainText("Today");
    await closeSheet(page);
  });

  await test.step("a tap on the middle of a lift's line", async () => {
    const cableCars = await listAreaCableCars(api);
    const { bottom, top } = cableCars.find(({ name }) => name === CABLE_CAR_NAME)!;
    const center = { lat: (bottom.lat + top.lat) / 2, lon: (bottom.lon + top.lon) / 2 };
    await moveMapCamera(page, { center });

    await tapMapPoint(page, center);

    await expect(page.getByRole("heading", { name: CABLE_CAR_NAME })).toBeInViewport();
  });
});

test("a tap on a run shows its name and grade", async ({ api, page, phone }) => {
  const { top } = (await listAreaCableCars(api)).find(({ kind }) => kind === "chair_lift")!;
  const camera = { center: top, zoom: 13.5, bearingDeg: 0, pitchDeg: 0 };
  await phone.launchApp({
    stores: { "toposcope.map": { is3d: false, season: "winter", camera } },
    simulator: { gps: "searching" },
  });
  await waitForMapIdle(page);
  const runName = await getMapFrame(page).locator(".label.piste").first().innerText();

  await tapMapLabel(page, runName);

  await expect(page.getByTestId("point-name")).toHaveText(runName);
  await expect(page.getByTestId("point-sheet")).toContainText(
    /(Beginner|Easy|Medium|Difficult) run/,
  );
});

test("a zoomed-out map survives failures", async ({ api, page, phone }) => {
  const center = await findWaypoint(api, SUMMIT_NAME);
  const camera = { center, zoom: 8, bearingDeg: 0, pitchDeg: 0 };
  await phone.launchApp({
    stores: { "toposcope.map": { is3d: false, camera } },
    simulator: { isOnline: false, gps: "searching" },
  });

  await test.step("tiles that failed offline load on reconnection", async () => {
    await expect(page.getByTestId("map-offline")).toBeVisible();

    await phone.updateState({ isOnline: true });

    await expect(getMapLabel(page, SUMMIT_NAME)).toBeVisible();
  });

  await test.step("the dominant summit has a count", async () => {
    await expect(getMapLabel(page, SUMMIT_NAME)).toHaveText(/\+\d+$/);
  });

  await test.step("the map recovers from a lost WebGL context", async () => {
    await loseWebGlContext(page);

    await expect(getMapLabel(page, SUMMIT_NAME)).toBeVisible();
  });
});

test("a map that is switched to 3D follows the ground", async ({ page, phone }) => {
  await phone.launchApp({ stores: FLAT_MAP_STORES });
  await getMapFrame(page).locator(".position").waitFor({ state: "attached" });

  await page.getByTestId("map-view-mode").click();
  await expect(page.getByTestId("map-view-mode")).toHaveText("2D");
  // At the default pitch, software rendering draws every tile up to the horizon.
  await moveMapCamera(page, { pitchDeg: 40 });

  const marker = (await getMapFrame(page).locator(".position").boundingBox())!;

  await test.step("the summit's symbol is at the position marker", async () => {
    const symbol = (await getMapLabel(page, SUMMIT_NAME).locator(".symbol").boundingBox())!;

    expect(Math.abs(symbol.y + symbol.height - (marker.y + marker.height / 2))).toBeLessThan(6);
  });

  await test.step("a jump that loads no tile keeps the centre on the ground", async () => {
    await moveMapCamera(page, { pitchDeg: 40 });

    const { y } = (await getMapFrame(page).locator(".position").boundingBox())!;
    expect(y).toBeCloseTo(marker.y, -1);
  });
});

test("the locate button explains a refused permission", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({
    simulator: {
      permissions: { location: "undetermined" },
      permissionAnswers: { location: "blocked" },
    },
  });

  await page.getByTestId("map-locate").click();

  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
});

test("the locate button explains that location services are off", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({ simulator: { gps: "disabled" } });

  await page.getByTestId("map-locate").click();

  await expect(page.getByRole("heading", { name: "No position" })).toBeVisible();
});
