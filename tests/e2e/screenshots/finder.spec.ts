import type { Page } from "@playwright/test";

import { expect, test } from "../fixtures";
import { dragPanorama, waitForCameraPicture, waitForPanorama } from "../helpers/finder";
import { captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

async function captureState(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, `finder-${name}`);
}

test("camera and panorama", async ({ page, phone }) => {
  await phone.launchApp({ path: "/finder" });
  await waitForCameraPicture(page);
  await captureScreen(page, "finder-camera");

  await phone.updateState({ pose: { pitchDeg: -16, rollDeg: 12 } });
  await captureScreen(page, "finder-tilted");
  await phone.updateState({ pose: { pitchDeg: 5, rollDeg: -90 } });
  await captureScreen(page, "finder-landscape");
  await phone.updateState({ pose: { pitchDeg: 50, rollDeg: 0 } });
  await captureState(page, "No peaks this way", "no-peaks-in-view");

  await phone.updateState({ pose: { pitchDeg: 3, compassAccuracy: "poor", compassErrorDeg: 4 } });
  await captureState(page, "figure of eight", "calibrate");
  await phone.updateState({ pose: { compassAccuracy: "good", compassErrorDeg: 0 } });
  await expect(page.getByTestId("finder-calibrate-banner")).toBeHidden();

  await page.getByTestId("finder-show-panorama").click();
  await captureScreen(page, "finder-panorama", waitForPanorama);
  await phone.updateState({ permissions: { camera: "denied" } });
  await dragPanorama(page, -120);
  await captureScreen(page, "finder-camera-denied", waitForPanorama);

  await page.getByTestId("finder-peak-card").click();
  await expect(page.getByTestId("peak-name")).toBeInViewport();
  await captureScreen(page, "finder-peak");
});

test("small screen in imperial units", async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({
    path: "/finder",
    simulator: { pose: { compassErrorDeg: -12.5 } },
    stores: {
      "toposcope.settings": { unitSystem: "imperial" },
      "toposcope.finder": { calibration: { azimuthDeg: 12.5, pitchDeg: 0, rollDeg: 0 } },
    },
  });
  await waitForCameraPicture(page);
  await captureScreen(page, "finder-camera-small");

  await phone.updateState({ permissions: { camera: "denied" } });
  await captureScreen(page, "finder-panorama-small", waitForPanorama);
});

test("phone without a compass", async ({ page, phone }) => {
  await phone.launchApp({ path: "/finder", simulator: { pose: { hasCompass: false } } });
  await captureScreen(page, "finder-no-compass", waitForPanorama);
});

test("without a position", async ({ page, phone }) => {
  await phone.launchApp({
    path: "/finder",
    simulator: { gps: "searching", permissions: { location: "denied" } },
  });
  await captureState(page, "Allow location", "location-denied");
  await phone.updateState({ permissions: { location: "blocked" } });
  await captureState(page, "Open Settings", "location-blocked");
  await phone.updateState({ permissions: { location: "granted", camera: "denied" } });
  await captureState(page, "Finding your position", "locating");
  await phone.updateState({ gps: "disabled" });
  await captureState(page, "Location is switched off", "location-off");
});

test("without terrain", async ({ page, phone }) => {
  await phone.launchApp({
    path: "/finder",
    simulator: { isOnline: false, permissions: { camera: "denied" } },
  });
  await captureState(page, "This area is not on your phone", "offline");
  await phone.updateState({ isOnline: true, position: { lat: 0, lon: 0 } });
  await captureState(page, "No terrain data here", "not-covered");
});

test("while terrain loads", async ({ page, phone }) => {
  await page.route("**/tiles/terrain/**", () => undefined);
  await phone.launchApp({ path: "/finder", simulator: { permissions: { camera: "denied" } } });
  await captureState(page, "Tracing the horizon", "computing");
});

test("with only nearby terrain", async ({ page, phone }) => {
  await page.route(/\/tiles\/terrain\/(\d|10)\//, (route) => route.abort());
  await phone.launchApp({ path: "/finder", simulator: { permissions: { camera: "denied" } } });
  await waitForPanorama(page);
  await captureState(page, "Peaks may be missing", "incomplete");
});
