import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { buildPurchases } from "@toposcope/dev/billing/fakePurchases";
import { readGpx } from "@toposcope/shared/gpx";

import { expect, test } from "../fixtures";
import { skipMapRendering } from "../helpers/mapPage";
import {
  buildDraftStores,
  buildGpxText,
  pickGpxFile,
  importRoute,
  openRouteList,
} from "../helpers/routes";

/** 2 km, where the server has no terrain. */
const POINTS = [
  { lat: 47, lon: 11 },
  { lat: 47.018, lon: 11 },
];
const LAUNCH_OPTIONS = {
  path: "/activities",
  stores: buildDraftStores({ waypoints: POINTS }),
};

async function importRoutes(page: Page, routeCount: number): Promise<void> {
  for (let number = 1; number <= routeCount; number++) {
    await importRoute(page, buildGpxText(`Route ${number}`, POINTS));
    await page.getByTestId("route-back").click();
  }
}

function getRouteRows(page: Page) {
  return page.getByTestId(/^routes-row-/);
}

test.beforeEach(({ page }) => skipMapRendering(page));

test("acceptance check 4: a free user's fourth route opens the paywall", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ ...LAUNCH_OPTIONS, plan: "free" });
  await importRoutes(page, 3);

  await test.step("saving opens it, and the draft survives it", async () => {
    await page.getByTestId("routes-plan").click();
    await page.getByTestId("planner-save").click();
    await expect(page.getByTestId("paywall-screen")).toBeVisible();
    await page.getByTestId("screen-close").click();

    await expect(page.getByTestId("route-distance")).toHaveText("2.0 km");
  });

  await test.step("importing opens it too, and nothing is saved", async () => {
    await page.getByTestId("route-close").click();
    await pickGpxFile(page, "routes-import", buildGpxText("Route 4", POINTS));
    await page.getByTestId("screen-close").click();

    await expect(getRouteRows(page)).toHaveCount(3);
  });
});

test("every route stays when premium expires", async ({ page, phone }) => {
  await phone.launchApp({ ...LAUNCH_OPTIONS, plan: "monthly" });
  await importRoutes(page, 4);

  await phone.updateState({ purchases: buildPurchases("expired", new Date()) });
  await phone.restartApp();
  await openRouteList(page);

  await expect(getRouteRows(page)).toHaveCount(4);
});

test("a GPX file becomes a route that can be renamed, exported and deleted", async ({
  page,
  phone,
}) => {
  const gpxText = buildGpxText("Ridge walk", POINTS);
  await phone.launchApp(LAUNCH_OPTIONS);
  await openRouteList(page);

  await test.step("a truncated file is refused with its cause", async () => {
    await pickGpxFile(page, "routes-import", gpxText.slice(0, -20));
    await expect(page.getByText("It is cut off before its end")).toBeVisible();
    await page.getByTestId("dialog-cancel").click();

    await expect(page.getByTestId("routes-empty")).toBeVisible();
  });

  await test.step("missing terrain is stated, not shown as 0°", async () => {
    await pickGpxFile(page, "routes-import", gpxText);

    await expect(page.getByTestId("route-steepness")).toContainText("Steepness unknown for 2.0 km");
    await expect(page.getByTestId("route-steepness")).not.toContainText("°");
  });

  await test.step("the export has the new name and the original points", async () => {
    await page.getByTestId("route-menu").click();
    await page.getByTestId("route-rename").click();
    await page.getByTestId("dialog-name").fill("Piz Palü 1/2: A&B");
    await page.getByTestId("dialog-confirm").click();
    const download = page.waitForEvent("download");
    await page.getByTestId("route-menu").click();
    await page.getByTestId("route-export").click();

    const text = await readFile(await (await download).path(), "utf8");
    expect(readGpx(text)).toMatchObject({ name: "Piz Palü 1/2: A&B", segments: [POINTS] });
  });

  await test.step("deleting returns to the empty list", async () => {
    await page.getByTestId("route-menu").click();
    await page.getByTestId("route-delete").click();
    await page.getByTestId("dialog-confirm").click();

    await expect(page.getByTestId("routes-empty")).toBeVisible();
  });
});
