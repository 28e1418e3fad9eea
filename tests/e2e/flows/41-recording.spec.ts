import { readGpx } from "@toposcope/shared/gpx";
import { buildTrack, offsetPoint } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { skipMapRendering } from "../helpers/mapPage";
import { deliverFixes, exportGpx, finishRecording, launchRecording } from "../helpers/tracking";

const NOISE_M = 3;

test("acceptance check 2: a 500 m walk is saved within 10% and exported as GPX 1.1", async ({
  page,
  phone,
}) => {
  const legs = [0, 90].map((azimuthDeg) => ({ azimuthDeg, distanceM: 250, durationS: 200 }));
  const fixes = buildTrack(legs).map((fix, index) => ({
    ...fix,
    ...offsetPoint(fix, [NOISE_M * Math.sin(index ** 2), NOISE_M * Math.cos(index ** 3)]),
  }));
  await launchRecording(page, phone);

  await deliverFixes(page, fixes);
  await finishRecording(page);

  const distanceM = parseInt(await page.getByTestId("activity-distance").innerText());
  expect(Math.abs(distanceM - 500)).toBeLessThanOrEqual(50);
  const { fileName, text } = await exportGpx(page);
  expect(fileName).toBe("Morning hike 2027-01-15.gpx");
  expect(text).toContain('<gpx version="1.1"');
  expect(readGpx(text).segments.flat()).toHaveLength(401);
});

test("tracking is disabled with an explanation without location", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({ path: "/track", simulator: { permissions: { location: "blocked" } } });

  await expect(page.getByText("Tracking needs your location")).toBeVisible();
  await expect(page.getByTestId("track-start")).toBeHidden();
});
