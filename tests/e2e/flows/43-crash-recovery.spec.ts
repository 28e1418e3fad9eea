import { readGpx } from "@toposcope/shared/gpx";
import { buildTrack } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { deliverFixes, exportGpx, launchRecording, sendFixes } from "../helpers/tracking";

const WALK = buildTrack([{ distanceM: 900, durationS: 900 }], { intervalS: 10 });

test("a recording keeps each fix once through two crashes", async ({ page, phone }) => {
  await launchRecording(page, phone);
  await deliverFixes(page, WALK.slice(0, 31));

  await sendFixes(page, { fixes: WALK.slice(25, 61), notifiesApp: false });
  await page.reload();
  await expect(page.getByTestId("recovery-distance")).toHaveText("600 m");
  await page.getByTestId("recovery-resume").click();
  await deliverFixes(page, WALK.slice(61));
  await page.reload();
  await page.getByTestId("recovery-save").click();

  const { segments } = readGpx((await exportGpx(page)).text);
  expect(segments.map((points) => points.map(({ timeMs }) => timeMs))).toEqual([
    WALK.map(({ t }) => t),
  ]);
});
