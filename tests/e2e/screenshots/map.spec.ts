import { expect, test } from "../fixtures";
import { FLAT_MAP_STORES, moveMapCamera, tapMapLabel } from "../helpers/map";
import { captureMap, captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

const ANY_PEAK = /\d\sm$/;

test("map in 3D", async ({ page, phone }) => {
  await phone.launchApp();
  await captureMap(page, "map");

  await tapMapLabel(page, ANY_PEAK);
  await expect(page.getByTestId("map-layers")).toBeHidden();
  await captureMap(page, "map-peak");
});

test("map in 2D", async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({
    stores: { ...FLAT_MAP_STORES, "toposcope.settings": { unitSystem: "imperial" } },
    simulator: { permissions: { location: "blocked" }, permissionAnswers: { location: "blocked" } },
  });
  await moveMapCamera(page, { zoom: 13.2 });
  await captureMap(page, "map-small-imperial");

  await moveMapCamera(page, { zoom: 8.5, bearingDeg: 0 });
  await captureMap(page, "map-clusters");

  await page.getByTestId("map-locate").click();
  await expect(page.getByText("Location is off")).toBeVisible();
  await captureMap(page, "map-location-denied");
});

test("map without data", async ({ page, phone }) => {
  await phone.launchApp({
    stores: FLAT_MAP_STORES,
    simulator: { isOnline: false, position: { lat: -43.6, lon: 170.1 } },
  });
  await expect(page.getByTestId("map-offline")).toBeVisible();
  await captureMap(page, "map-offline");

  await page.route("**/tiles/**", (route) => route.abort());
  await phone.updateState({ isOnline: true });
  await expect(page.getByTestId("map-tiles-failed")).toBeVisible();
  await captureMap(page, "map-tiles-failed");

  await page.unrouteAll();
  await page.getByText("Try again").click();
  await expect(page.getByTestId("map-no-terrain")).toBeVisible();
  await captureMap(page, "map-no-terrain");
});

test("map loading", async ({ page, phone }) => {
  await page.route("**/tiles/**", () => {});
  await phone.launchApp();
  await expect(page.getByTestId("map-layers")).toBeVisible();
  await captureScreen(page, "map-loading");
});

test("map without WebGL", async ({ page, phone }) => {
  await page.addInitScript(() => {
    // eslint-disable-next-line @typescript-eslint/unbound-method -- Called with its canvas below.
    const { getContext } = HTMLCanvasElement.prototype;
    Object.assign(HTMLCanvasElement.prototype, {
      getContext(this: HTMLCanvasElement, contextId: string, options: unknown) {
        return contextId.startsWith("webgl") ? null : getContext.call(this, contextId, options);
      },
    });
  });
  await phone.launchApp();
  await expect(page.getByTestId("map-failure")).toBeVisible();
  await captureScreen(page, "map-unsupported");
});
