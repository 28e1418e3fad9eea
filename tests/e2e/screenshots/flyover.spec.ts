import type { Page } from "@playwright/test";
import type { ApiClient } from "@toposcope/shared/api";
import { toLatLon, type Route } from "@toposcope/shared/route";

import { runInspect } from "../../support/runProgram";
import { expect, test } from "../fixtures";
import { buildShortGpx, openFlyover, stubExportState } from "../helpers/flyover";
import { waitForMapIdle } from "../helpers/map";
import { buildGpxText, findWaypoint } from "../helpers/routes";
import { captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

const SUBSCRIBER = { path: "/activities", plan: "yearly", signedInAs: "Anna" } as const;

const captureMap = (page: Page, name: string) => captureScreen(page, name, waitForMapIdle);

async function buildAscentGpx(client: ApiClient): Promise<string> {
  const waypoints = await Promise.all(
    ["Valdurnbahn", "Großer Valdurn"].map((name) => findWaypoint(client, name)),
  );
  const route = await runInspect<Route>([
    "route",
    ...waypoints.map(({ lat, lon }) => `${lat},${lon}`),
  ]);
  return buildGpxText("Up the Großer Valdurn", route.geometry.map(toLatLon));
}

test("playback", async ({ api, page, phone }) => {
  await phone.launchApp(SUBSCRIBER);
  await openFlyover(page, await buildAscentGpx(api), { drawsMap: true });
  await captureMap(page, "flyover-overview");

  await page.getByTestId("flyover-slider").click();
  await captureMap(page, "flyover-chase");

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureMap(page, "flyover-chase-small");
});

test("export states", async ({ api, page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp(SUBSCRIBER);
  await openFlyover(
    page,
    await buildShortGpx(api, "An evening walk from Sankt Aurin to the old mill"),
  );

  await phone.updateState({ isOnline: false });
  await page.getByTestId("flyover-export").click();
  await page.getByTestId("flyover-waiting").waitFor();
  await captureScreen(page, "flyover-waiting");

  const failure = { code: "no_terrain", message: "" };
  for (const status of ["queued", "rendering", "failed"] as const) {
    await stubExportState(page, { status, progress: 0.42, failure });
    await phone.updateState({ isOnline: true });
    await page.getByTestId(`flyover-${status}`).waitFor();
    await captureScreen(page, `flyover-${status}`);
  }

  await page.route(/\/terrain\.\w+\.html/, (route) =>
    route.fulfill({ contentType: "text/html", body: "" }),
  );
  await page.reload();
  await page.getByTestId("flyover-loading").waitFor();
  await captureScreen(page, "flyover-loading");
});

test("video", async ({ api, page, phone }) => {
  await phone.launchApp(SUBSCRIBER);
  await openFlyover(page, await buildAscentGpx(api));
  await page.getByTestId("flyover-export").click();
  await page.getByTestId("flyover-watch").waitFor({ timeout: 600_000 });
  await captureScreen(page, "flyover-ready");

  await phone.updateState({ isOnline: false });
  await page.getByTestId("flyover-watch").click();
  await page.getByTestId("flyover-download-failed").waitFor();
  await captureScreen(page, "flyover-download-failed");

  await page.route(/\/video$/, async (route) => {
    await captureScreen(page, "flyover-downloading");
    await route.continue();
  });
  await phone.updateState({ isOnline: true });
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await captureScreen(page, "flyover-video");

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, "flyover-video-small");
});

test("missing route", async ({ page, phone }) => {
  await phone.launchApp({ path: "/flyover?routeId=deleted" });
  await page.getByTestId("flyover-missing").waitFor();
  await captureScreen(page, "flyover-missing");
});
