import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";
import type { BackgroundState, FixDelivery } from "@toposcope/dev/simulator/backgroundState";
import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { TRACK_START } from "@toposcope/shared/testing";
import type { Fix } from "@toposcope/shared/tracking";

import type { Phone } from "../fixtures";
import { skipMapRendering } from "./mapPage";

const WALKING_SPEED_MPS = 1.25;

export function getBackgroundState(page: Page): Promise<BackgroundState> {
  return page.evaluate(() => window.toposcopeBackground.getState());
}

/** Null lets the clock run again. */
export function setFixedTime(page: Page, timeMs: number | null): Promise<void> {
  return page.evaluate((fixedTimeMs) => window.toposcopeSimulator.update({ fixedTimeMs }), timeMs);
}

/** Presses Start on the Track screen, with the clock fixed at `timeMs`. */
export async function startRecording(page: Page, timeMs: number): Promise<void> {
  await page.getByTestId("track-start").waitFor();
  await setFixedTime(page, timeMs);
  await page.getByTestId("track-start").click();
  await page.getByTestId("track-pause").waitFor();
}

export function sendFixes(page: Page, delivery: FixDelivery): Promise<void> {
  return page.evaluate((value) => window.toposcopeBackground.deliverFixes(value), delivery);
}

/** Sends the fixes and waits until the app has saved them. */
export async function deliverFixes(page: Page, fixes: Fix[]): Promise<void> {
  await sendFixes(page, { fixes });
  await expect.poll(async () => (await getBackgroundState(page)).storedFixes).toEqual([]);
}

/** Stops and saves the recording, which opens the activity's detail screen. */
export async function finishRecording(page: Page): Promise<void> {
  await page.getByTestId("track-stop").click();
  await page.getByTestId("finish-save").click();
  await page.getByTestId("activity-name").waitFor();
}

/**
 * Records a walk through `points` that ends at the phone's current time. Call it on any tab; it
 * ends on the Track tab.
 */
export async function recordTrack(page: Page, points: (LatLon & { ele: number })[]): Promise<void> {
  await page.getByTestId("tab-track").click();
  const { clockOffsetMs } = await page.evaluate(() => window.toposcopeSimulator.getState());
  let durationMs = 0;
  const offsetsMs = points.map((point, index) => {
    const distanceM = getDistanceM(points[index - 1] ?? point, point);
    return (durationMs += Math.round((1000 * distanceM) / WALKING_SPEED_MPS));
  });
  const startMs = Date.now() + clockOffsetMs - durationMs;

  await startRecording(page, startMs);
  await deliverFixes(
    page,
    points.map((point, index) => ({ ...point, t: startMs + offsetsMs[index]!, acc: 5 })),
  );
  await finishRecording(page);
  await setFixedTime(page, null);
  await page.getByTestId("activity-back").click();
}

/** Launches at the Track screen with an empty map, and starts recording at TRACK_START's time. */
export async function launchRecording(page: Page, phone: Phone): Promise<void> {
  await skipMapRendering(page);
  await phone.launchApp({ path: "/track" });
  await startRecording(page, TRACK_START.t);
}

/** Presses Export on an activity's screen, and returns the file that the share sheet receives. */
export async function exportGpx(page: Page) {
  const pendingDownload = page.waitForEvent("download");
  await page.getByTestId("activity-export").click();
  const download = await pendingDownload;
  const text = await readFile(await download.path(), "utf8");
  return { fileName: download.suggestedFilename(), text };
}

/** Drags an activity's sheet to its full height. */
export async function expandActivitySheet(page: Page): Promise<void> {
  await page.getByTestId("activity-name").hover();
  const { y } = (await page.getByTestId("activity-name").boundingBox())!;
  const x = page.viewportSize()!.width / 2;
  await page.mouse.move(x, y - 10);
  await page.mouse.down();
  await page.mouse.move(x, 0, { steps: 5 });
  await page.mouse.up();
}
