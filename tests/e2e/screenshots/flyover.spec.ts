import { expect, test } from "../fixtures";
import {
  buildAscentGpx,
  EXPORT_URL_PATTERN,
  openFlyover,
  stubExportState,
} from "../helpers/flyover";
import { waitForMapIdle } from "../helpers/map";
import { captureMap, captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

const SUBSCRIBER = { path: "/activities", plan: "yearly", signedInAs: "Anna" } as const;
const TITLE = "Summit by the north ridge";
const LONGEST_TITLE = "An evening walk from the old mill to the summit at full moon";

test("playback", async ({ api, page, phone }) => {
  await phone.launchApp(SUBSCRIBER);
  await openFlyover(page, await buildAscentGpx(api, TITLE), { drawsMap: true });
  await page.getByTestId("flyover-slider").click();
  await captureMap(page, "flyover-chase");
});

test("playback on a small phone", async ({ api, page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp(SUBSCRIBER);
  await openFlyover(page, await buildAscentGpx(api, TITLE), { drawsMap: true });
  await captureMap(page, "flyover-overview-small");
});

test("export states", async ({ api, page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({
    ...SUBSCRIBER,
    stores: { "toposcope.settings": { unitSystem: "imperial" } },
  });
  await openFlyover(page, await buildAscentGpx(api, LONGEST_TITLE), { drawsMap: true });
  await page.getByTestId("flyover-slider").click();
  await waitForMapIdle(page);

  await phone.updateState({ isOnline: false });
  await page.getByTestId("flyover-export").click();
  await page.getByTestId("flyover-waiting").waitFor();
  await captureMap(page, "flyover-waiting");

  const failure = { code: "no_terrain", message: "" };
  for (const status of ["queued", "rendering", "failed"] as const) {
    await stubExportState(page, { status, progress: 0.42, failure });
    await phone.updateState({ isOnline: true });
    await page.getByTestId(`flyover-${status}`).waitFor();
    await captureMap(page, `flyover-${status}`);
  }

  await stubExportState(page, { status: "ready" });
  await page.getByTestId("flyover-retry").click();
  await page.getByTestId("flyover-watch").waitFor();
  await captureMap(page, "flyover-ready");

  // The server never received the stubbed export, so it answers as for an expired one.
  await page.unroute(EXPORT_URL_PATTERN);
  await page.getByTestId("flyover-watch").click();
  await page.getByTestId("flyover-video-expired").waitFor();
  await captureScreen(page, "flyover-expired");
  await page.getByRole("button", { name: "Back to flyover" }).click();
  await page.getByTestId("flyover-export").waitFor();

  await page.route(/\/terrain\.\w+\.html/, (route) =>
    route.fulfill({ contentType: "text/html", body: "" }),
  );
  await page.reload();
  await page.getByTestId("flyover-loading").waitFor();
  await captureScreen(page, "flyover-loading");
});

test("video", async ({ api, page, phone }) => {
  await phone.launchApp(SUBSCRIBER);
  await openFlyover(page, await buildAscentGpx(api, TITLE));
  await page.getByTestId("flyover-export").click();
  await page.getByTestId("flyover-watch").waitFor({ timeout: 600_000 });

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
