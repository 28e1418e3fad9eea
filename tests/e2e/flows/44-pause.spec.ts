import { buildTrack, offsetPoint } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import {
  deliverFixes,
  exportGpx,
  finishRecording,
  launchRecording,
  setFixedTime,
} from "../helpers/tracking";

const LEG = { distanceM: 1000, durationS: 900 };

test("an hour's pause with 5 km of movement is in no figure", async ({ page, phone }) => {
  const firstSegment = buildTrack([LEG], { intervalS: 10 });
  const end = firstSegment.at(-1)!;
  const start = { ...end, ...offsetPoint(end, [5000, 0]), t: end.t + 3_600_000 };
  await launchRecording(page, phone);

  await deliverFixes(page, firstSegment);
  await page.getByTestId("track-pause").click();
  await page.getByTestId("tab-activities").click();
  await page.getByTestId("recording-banner").filter({ hasText: "Paused" }).click();
  await setFixedTime(page, start.t);
  await page.getByTestId("track-resume").click();
  await page.getByTestId("track-pause").waitFor();
  await deliverFixes(page, buildTrack([LEG], { start, intervalS: 10 }));

  await expect(page.getByTestId(/^track-(time|distance)$/)).toHaveText(["0:30:00", "2.00 km"]);
  await finishRecording(page);
  await expect(page.getByTestId(/^activity-(distance|time)$/)).toHaveText(["2.0 km", "30 min"]);
  expect((await exportGpx(page)).text.match(/<trkseg>/g)).toHaveLength(2);
  await page.getByTestId("activity-back").click();
  await page.getByTestId("tab-activities").click();
  await expect(page.getByTestId(/^latest-activity-(distance|time)$/)).toHaveText([
    "2.0 km",
    "30 min",
  ]);
});
