import { decodeImage } from "@toposcope/dev/inspect/sharpCodec";
import { getCoverage, type ApiClient } from "@toposcope/shared/api";
import { getDestination, type LatLon } from "@toposcope/shared/geo";
import { createElevationLoader, sampleTerrain } from "@toposcope/shared/terrain";
import { formatTileKey } from "@toposcope/shared/tiles";

import { requireVariable } from "../../support/environment";
import { expect, test } from "../fixtures";
import { getClockOffsetMs } from "../helpers/clock";
import { readMapPixel } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";

const CONTOUR_INTERVAL_M = 20;

/** Finds ground of 35.2° to 35.5° near the first view, midway between two contour lines. */
async function findSteepPoint(api: ApiClient): Promise<LatLon> {
  const { firstView } = (await getCoverage({ client: api })).data;
  const loader = createElevationLoader({
    decodeImage,
    async readTile(kind, address) {
      const url = `${requireVariable("API_URL")}/tiles/${kind}/${formatTileKey(address)}`;
      return new Uint8Array(await (await fetch(url)).arrayBuffer());
    },
  });
  const points = Array.from({ length: 3000 }, (_, index) =>
    getDestination(firstView!, index, index),
  );
  const index = (await sampleTerrain(loader, points)).findIndex(
    (sample) =>
      Math.abs((sample?.slopeDeg ?? 0) - 35.35) < 0.15 &&
      Math.abs((sample!.elevationM % CONTOUR_INTERVAL_M) - CONTOUR_INTERVAL_M / 2) < 3,
  );
  return points[index]!;
}

test("acceptance check 8: the steepness overlay flags a 35° slope", async ({
  page,
  phone,
  api,
}) => {
  const point = await findSteepPoint(api);
  const camera = { center: point, zoom: 15, bearingDeg: 0, pitchDeg: 0 };
  await phone.launchApp({
    stores: { "toposcope.map": { is3d: false, camera } },
    simulator: { gps: "searching" },
  });
  const ground = await readMapPixel(page, point);

  await page.getByTestId("map-layers").click();
  await page.getByTestId("layers-steepness").click();
  await expect(page.getByTestId("map-steepness-legend")).toBeVisible();

  // The band's colour is #dc2626, at 55% opacity.
  const pixel = await readMapPixel(page, point);
  expect(pixel.red).toBeCloseTo(0.55 * 0xdc + 0.45 * ground.red, -1);
  expect(pixel.green).toBeCloseTo(0.55 * 0x26 + 0.45 * ground.green, -1);
  expect(pixel.blue).toBeCloseTo(0.55 * 0x26 + 0.45 * ground.blue, -1);
});

test("the season and its layers survive a restart", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp();
  await page.getByTestId("map-layers").click();
  await page.getByTestId("layers-season-winter").click();
  await page.getByTestId("layers-snowDepth").click();

  await phone.restartApp();

  await expect(page.getByTestId("map-snow-legend")).toContainText(/\d+ \w{3} \d{4}/);
});

test("the steepness filter shows a chip until the next day", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({ simulator: { clockOffsetMs: getClockOffsetMs("2027-02-10T12:00:00Z") } });
  await page.getByTestId("map-layers").click();
  await page.getByTestId("layers-aspect").click();
  await page.getByRole("checkbox", { name: "NE" }).click();
  await expect(page.getByTestId("map-filter-chip")).toHaveAccessibleName("NE");

  await phone.updateState({ clockOffsetMs: getClockOffsetMs("2027-02-11T00:00:00Z") });
  await phone.restartApp();

  await expect(page.getByTestId("map-steepness-legend")).toBeVisible();
  await expect(page.getByTestId("map-filter-chip")).toBeHidden();
});
