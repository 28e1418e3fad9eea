import { estimateRegion, getCoverage } from "@toposcope/shared/api";
import { getCircleBbox } from "@toposcope/shared/geo";

import { expect, test } from "../fixtures";
import { purchasePlan } from "../helpers/account";
import { waitForPeaks } from "../helpers/finder";
import { skipMapRendering } from "../helpers/mapPage";
import {
  dragCorner,
  dropConnectionAfter,
  PART_URL_PATTERN,
  PICKER_LAUNCH,
  waitForReadyRegion,
} from "../helpers/regions";

test.beforeEach(({ page }) => skipMapRendering(page));

test("acceptance check 12: lifetime access unlocks maps and AR, but no download", async ({
  api,
  page,
  phone,
}) => {
  const { firstView } = (await getCoverage({ client: api })).data;
  const center = { lat: firstView!.lat - 0.1, lon: firstView!.lon };
  await phone.launchApp({
    plan: "free",
    stores: { "toposcope.map": { camera: { center, zoom: 12, bearingDeg: 0, pitchDeg: 0 } } },
  });
  await page.getByTestId("map-unlock-3d").click();
  await purchasePlan(page, "lifetime");

  await page.getByTestId("tab-finder").click();
  await waitForPeaks(page);
  await expect(page.getByTestId("finder-unlock-peaks")).toBeHidden();
  await page.getByTestId("tab-map").click();
  await expect(page.getByTestId("map-view-mode")).toHaveText("2D");

  await page.getByTestId("map-layers").click();
  await page.getByTestId("open-regions").click();
  await page.getByRole("button", { name: /Download [\d.]+\sMB/ }).click();
  await expect(page.getByTestId("paywall-screen")).toBeVisible();
});

test("too little storage refuses the download with the shortfall", async ({ api, page, phone }) => {
  const { firstView } = (await getCoverage({ client: api })).data;
  const bbox = getCircleBbox(firstView!, 10_000);
  const { sizeBytes } = (await estimateRegion({ client: api, query: { bbox } })).data;
  const freeStorageBytes = 1.5 * sizeBytes - 1.5e6;

  await phone.launchApp({ ...PICKER_LAUNCH, simulator: { freeStorageBytes } });

  await expect(page.getByTestId("regions-storage-short")).toContainText("Free 2 MB");
  await expect(page.getByTestId("regions-download")).toBeDisabled();
});

test("an interrupted download resumes after a restart", async ({ page, phone }) => {
  const downloadedUrls: string[] = [];
  page.on("requestfinished", (request) => {
    if (request.url().includes("/regions/parts/")) downloadedUrls.push(request.url());
  });
  await dropConnectionAfter(page, 10);
  await phone.launchApp(PICKER_LAUNCH);

  await test.step("the estimate follows a dragged corner", async () => {
    const readSizeMb = async () => parseFloat(await page.getByTestId("regions-size").innerText());
    const initialSizeMb = await readSizeMb();

    await dragCorner(page, "southEast", -200, -200);

    await expect.poll(readSizeMb).toBeLessThan(initialSizeMb);
  });

  await page.getByTestId("regions-download").click();
  await expect(page.getByTestId("region-row")).toContainText("Waiting for a connection");

  await phone.updateState({ isOnline: false });
  await page.unroute(PART_URL_PATTERN);
  await phone.restartApp();
  await expect(page.getByTestId("region-row")).toContainText("Waiting for a connection");
  await phone.updateState({ isOnline: true });

  await waitForReadyRegion(page);
  expect(new Set(downloadedUrls).size).toBe(downloadedUrls.length);
});
