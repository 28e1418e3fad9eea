import type { Page } from "@playwright/test";
import { getCoverage } from "@toposcope/shared/api";

import { requireVariable } from "../../support/environment";
import { expect, test } from "../fixtures";
import { buildAscentGpx } from "../helpers/flyover";
import { moveMapCamera } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import { downloadSelection, PART_URL_PATTERN, PICKER_LAUNCH } from "../helpers/regions";
import { importRoute } from "../helpers/routes";
import { captureMap, captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

const captureMapScreen = (page: Page, name: string) => captureMap(page, name);

async function captureOnSmallPhone(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureMapScreen(page, name);
  await page.setViewportSize(viewport);
}

test("region picker", async ({ page, phone }) => {
  await phone.launchApp(PICKER_LAUNCH);
  await expect(page.getByTestId("regions-download")).toBeEnabled();
  await captureMapScreen(page, "regions-picker");

  await phone.updateState({ freeStorageBytes: 1e6 });
  await page.getByTestId("regions-storage-short").waitFor();
  await captureMapScreen(page, "regions-low-storage");

  await phone.updateState({ isOnline: false, freeStorageBytes: 41e9 });
  await moveMapCamera(page, { zoom: 9.8 });
  await page.getByTestId("regions-estimate-error").waitFor();
  await captureMapScreen(page, "regions-offline");

  await phone.updateState({ isOnline: true });
  await moveMapCamera(page, { zoom: 6 });
  await page.getByTestId("regions-too-large").waitFor();
  await captureMapScreen(page, "regions-too-large");
});

test("region picker on a small phone", async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({
    ...PICKER_LAUNCH,
    stores: { "toposcope.settings": { unitSystem: "imperial" } },
  });
  await expect(page.getByTestId("regions-download")).toBeEnabled();
  await captureMapScreen(page, "regions-picker-small");

  await page.route(PART_URL_PATTERN, () => undefined);
  await page.getByTestId("regions-download").click();
  await page.getByTestId("region-cancel").click();
  await page.getByTestId("regions-empty").waitFor();
  await captureMapScreen(page, "regions-empty-small");
});

test("region picker of a route", async ({ api, page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({ ...PICKER_LAUNCH, path: "/activities" });
  await importRoute(
    page,
    await buildAscentGpx(api, "From the old mill to the summit by the north ridge"),
  );
  await page.getByTestId("route-menu").click();
  await page.unrouteAll({ behavior: "wait" });
  await page.getByTestId("route-download").click();
  await expect(page.getByTestId("regions-download")).toBeEnabled();
  await captureMapScreen(page, "regions-picker-route");
});

test("region list", async ({ api, page, phone }) => {
  const { lat, lon } = (await getCoverage({ client: api })).data.firstView!;
  const rows = page.getByTestId("region-row");

  async function addRegion(lonOffsetDeg: number, expectedStatus: string | RegExp) {
    await page.getByTestId("regions-add").click();
    await moveMapCamera(page, { center: { lat: lat - 0.08, lon: lon + lonOffsetDeg }, zoom: 10 });
    await expect(page.getByTestId("regions-dimensions")).toContainText("15 × 15");
    await page.getByTestId("regions-download").click();
    await expect(rows.first()).toContainText(expectedStatus);
  }

  await phone.launchApp(PICKER_LAUNCH);
  await downloadSelection(page);
  await captureMapScreen(page, "regions-ready");

  await rows.click();
  await page.getByTestId("region-details").waitFor();
  await captureMapScreen(page, "regions-details");
  await page.getByTestId("region-delete").click();
  await captureMapScreen(page, "regions-delete");
  await page.getByTestId("dialog-cancel").click();
  await page.getByTestId("regions-back").click();

  await page.route(PART_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await addRegion(0.25, "Failed");
  await page.route(PART_URL_PATTERN, () => undefined);
  await addRegion(0.1, /\d of \d/);
  await addRegion(-0.2, "Queued");
  await captureMapScreen(page, "regions-states");
  await captureOnSmallPhone(page, "regions-states-small");

  await phone.updateState({ isOnline: false });
  await page.goto(`${requireVariable("APP_URL")}/settings`);
  await expect(rows.first()).toContainText("Waiting for a connection");
  await page.getByTestId("settings-clear-cache").scrollIntoViewIfNeeded();
  await captureScreen(page, "regions-settings");
});

test("first launch without a connection", async ({ page, phone }) => {
  await phone.launchApp({ simulator: { isOnline: false, position: { lat: 47.27, lon: 11.39 } } });
  await page.getByTestId("map-offline").waitFor();
  await captureMapScreen(page, "map-world-outline");
});
