import path from "node:path";

import type { Page } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "../../support/runProgram";
import { expect, test } from "../fixtures";
import { pinchPanorama, waitForCameraPicture } from "../helpers/finder";
import { captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

async function savePhoto(page: Page, name: string): Promise<void> {
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share a labelled photo" }).click();
  await (
    await downloadPromise
  ).saveAs(path.join(REPOSITORY_DIRECTORY, "screenshots", `${name}.jpg`));
}

/** Waits until the number of terrain images is the same in two successive polls. */
async function waitForImages(page: Page): Promise<void> {
  let previousCount = 0;
  async function isCountStable() {
    const count = await page.getByTestId("finder-terrain-image").count();
    const isStable = count > 0 && count === previousCount;
    previousCount = count;
    return isStable;
  }
  await expect.poll(isCountStable, { intervals: [3000], timeout: 120_000 }).toBe(true);
}

for (const [suffix, viewport] of Object.entries({
  "": { width: 390, height: 844 },
  "-small": SMALL_VIEWPORT,
})) {
  test(`alignment, sun and view from a peak${suffix}`, async ({ page, phone }) => {
    const captureState = (name: string) => captureScreen(page, `align-${name}${suffix}`);
    const pressButton = (name: string) => page.getByRole("button", { name }).click();
    await page.setViewportSize(viewport);
    await phone.launchApp({
      path: "/finder",
      simulator: { isFoggy: true, pose: { compassErrorDeg: 11, pitchErrorDeg: 2 } },
    });
    await expect(page.getByTestId("finder-not-aligned")).toBeVisible();
    await captureState("declined");
    await phone.updateState({ isFoggy: false });
    await waitForCameraPicture(page);
    await pressButton("Align");
    await expect(page.getByTestId("finder-aligned")).toBeVisible();
    await captureState("aligned");
    await savePhoto(page, `align-camera-photo${suffix}`);

    await pressButton("Peaks in sight");
    await expect(page.getByRole("searchbox")).toBeVisible();
    await captureState("list");
    await page.getByRole("searchbox").fill("Everest");
    await captureState("list-empty");
    await page.getByRole("searchbox").fill("horn");
    await page.getByTestId("visible-peak-row").first().click();
    await waitForCameraPicture(page);
    await captureState("pointer");
    await pressButton("Stop pointing");

    await page.getByTestId("finder-peak-card").click();
    await pressButton("See the view from the top");
    await waitForImages(page);
    await captureState("summit");
    await pinchPanorama(page, 4.5);
    await waitForImages(page);
    await captureState("zoomed");
    await savePhoto(page, `align-panorama-photo${suffix}`);
    await page.mouse.dblclick(viewport.width / 3, viewport.height * 0.65);
    await pressButton("Sun path");
    await pressButton("First sun");
    await waitForImages(page);
    await captureState("sun");
  });
}

test("free plan", async ({ page, phone }) => {
  await phone.launchApp({
    path: "/finder",
    plan: "free",
    simulator: { permissions: { camera: "denied" } },
  });
  await page.getByTestId("finder-list").click();
  await captureScreen(page, "align-list-free");
  await page.getByTestId("screen-back").click();
  await page.getByTestId("finder-sun").click();
  await page.getByTestId("finder-sunrise").click();
  await waitForImages(page);
  await captureScreen(page, "align-sun-free");
});

test("locked view", async ({ page, phone }) => {
  await phone.launchApp({ path: "/panorama?lat=46.1&lon=-30.02&name=Nordspitze", plan: "free" });
  await expect(page.getByTestId("panorama-locked")).toBeVisible();
  await captureScreen(page, "align-locked");
});
