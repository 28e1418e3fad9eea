import { expect, test } from "../fixtures";
import { FLAT_MAP_STORES, moveMapCamera } from "../helpers/map";
import { captureMap, SMALL_VIEWPORT } from "../helpers/screenshot";

test("layers in winter", async ({ page, phone }) => {
  await phone.launchApp({ stores: { "toposcope.map": { season: "winter" } } });
  await page.getByTestId("map-layers").click();
  await page.getByTestId("layers-steepness").click();
  await moveMapCamera(page, { pitchDeg: 55 });
  await captureMap(page, "layers-winter");
});

test("layers on a small phone", async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({ stores: FLAT_MAP_STORES });
  await page.getByTestId("map-layers").click();
  await expect(page.getByTestId("map-layers")).toBeHidden();
  await captureMap(page, "layers-small");

  await page.getByTestId("layers-aspect").click();
  for (const name of ["N", "NE", "E"])
    await page.getByRole("checkbox", { name, exact: true }).click();
  await page.getByTestId("layers-filter-above").click();
  await captureMap(page, "layers-filter");

  await page.getByTestId("layers-filter-done").click();
  await page.getByTestId("map-layers").click();
  await page.getByTestId("layers-snowDepth").click();
  await page.getByTestId("layers-close").click();
  await moveMapCamera(page, { zoom: 9.5 });
  await captureMap(page, "layers-snow-depth");
});

test("two legends on a small phone", async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({ stores: FLAT_MAP_STORES });
  await page.getByTestId("map-layers").click();
  await page.getByTestId("layers-steepness").click();
  await page.getByTestId("layers-snowDepth").click();
  await page.getByTestId("layers-close").click();
  await moveMapCamera(page, { bearingDeg: 40 });
  await captureMap(page, "layers-two-legends");
});

test("steepness without terrain data", async ({ page, phone }) => {
  await phone.launchApp({ stores: FLAT_MAP_STORES, simulator: { position: { lat: 28, lon: 87 } } });
  await page.getByTestId("map-layers").click();
  await page.getByTestId("layers-steepness").click();
  await page.getByTestId("layers-close").click();
  await captureMap(page, "layers-no-data");
});
