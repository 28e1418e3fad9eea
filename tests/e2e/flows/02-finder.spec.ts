import type { Page } from "@playwright/test";
import { searchCatalog } from "@toposcope/shared/api";
import { getAzimuthDeg, toDegrees } from "@toposcope/shared/geo";

import { expect, test } from "../fixtures";
import { dragPanorama, getBoundingBox, readHeadingDeg, waitForPeaks } from "../helpers/finder";
import { DISTANT_SUMMIT_NAME, SUMMIT_NAME } from "../helpers/island";
import { skipMapRendering } from "../helpers/mapPage";
import { findWaypoint } from "../helpers/routes";
import { SMALL_VIEWPORT } from "../helpers/screenshot";

/** The simulated camera's focal length, as a fraction of the height of its picture. */
const FOCAL_LENGTH_PER_HEIGHT = 24 / 34.6;
const SLIDER_THUMB_WIDTH = 24;

test.beforeEach(({ page }) => skipMapRendering(page));

/** Returns the horizontal angle between the camera's axis and the foot of a peak's label. */
async function measureLabelErrorDeg(page: Page, peakId: string): Promise<number> {
  const camera = await getBoundingBox(page.getByTestId("simulated-camera"));
  const marker = await getBoundingBox(page.getByTestId(`finder-summit-${peakId}`));
  const offsetPx = Math.abs(marker.x + marker.width / 2 - camera.width / 2);
  return toDegrees(Math.atan2(offsetPx, camera.height * FOCAL_LENGTH_PER_HEIGHT));
}

async function setCalibration(page: Page, calibrationDeg: number): Promise<void> {
  const slider = page.getByTestId("finder-calibration-slider");
  const { width, height } = await getBoundingBox(slider);
  const x = width / 2 + (calibrationDeg / 30) * (width - SLIDER_THUMB_WIDTH);
  await slider.click({ position: { x, y: height / 2 } });
}

test("acceptance check 6: a known summit is labelled within 3° after calibration", async ({
  api,
  page,
  phone,
}) => {
  const summit = (await searchCatalog({ client: api, query: { q: DISTANT_SUMMIT_NAME } })).data[0]!;
  const azimuthDeg = getAzimuthDeg(await findWaypoint(api, SUMMIT_NAME), summit);
  const pose = { azimuthDeg, compassErrorDeg: 9 };
  // Fog keeps the automatic alignment from correcting the error.
  await phone.launchApp({ path: "/finder", simulator: { pose, isFoggy: true } });
  await expect.poll(() => measureLabelErrorDeg(page, summit.id)).toBeCloseTo(9, 0);

  await setCalibration(page, -9);

  await expect.poll(() => measureLabelErrorDeg(page, summit.id)).toBeLessThan(3);
  await expect(page.getByTestId(`finder-label-${summit.id}`)).toBeInViewport();
  await expect(page.getByTestId("finder-peak-card")).toContainText(summit.name);

  await test.step("the calibration survives a restart", async () => {
    await phone.restartApp();
    await waitForPeaks(page);
    expect(await measureLabelErrorDeg(page, summit.id)).toBeLessThan(3);
  });

  await test.step("the Calibrate banner shows while compass accuracy is poor", async () => {
    await phone.updateState({ pose: { compassAccuracy: "poor" } });
    await expect(page.getByTestId("finder-calibrate-banner")).toContainText("Calibrate");
    await phone.updateState({ pose: { compassAccuracy: "good" } });
    await expect(page.getByTestId("finder-calibrate-banner")).toBeHidden();
  });

  await test.step("a tap on the label opens the peak", async () => {
    await page.getByTestId(`finder-label-${summit.id}`).click();
    await expect(page.getByTestId("peak-name")).toHaveText(summit.name);
  });
});

test("acceptance check 7: the terrain panorama replaces a denied camera", async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    path: "/finder",
    simulator: { permissions: { camera: "denied", location: "denied" } },
  });

  await test.step("a denied location is explained, and can be allowed", async () => {
    await expect(page.getByText("The Finder needs your location")).toBeVisible();
    await page.getByTestId("finder-allow-location").click();
  });

  await waitForPeaks(page);
  await expect(page.getByTestId("finder-terrain-image").first()).toBeVisible();
  await expect(page.getByTestId("simulated-camera")).toBeHidden();

  await test.step("dragging left turns the view clockwise", async () => {
    await phone.updateState({ pose: { azimuthDeg: 100 } });
    await expect.poll(() => readHeadingDeg(page)).toBe(100);
    await dragPanorama(page, -150);
    await expect.poll(() => readHeadingDeg(page)).toBeGreaterThan(108);
  });

  await test.step("the camera can still be allowed", async () => {
    await page.getByTestId("finder-allow-camera").click();
    await expect(page.getByTestId("simulated-camera")).toBeVisible();
  });
});

test("a small phone with the largest text has room for labels", async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);

  await phone.launchApp({
    path: "/finder",
    simulator: { fontScale: 2, permissions: { camera: "denied" } },
  });

  await expect(page.getByTestId("finder-peak-card")).toBeVisible();
});
