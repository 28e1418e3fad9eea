import { searchCatalog } from "@toposcope/shared/api";
import { offsetPoint, TRACK_START } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { SUMMIT_NAME } from "../helpers/island";
import { skipMapRendering } from "../helpers/mapPage";
import { findWaypoint } from "../helpers/routes";
import { deliverFixes, launchRecording, recordTrack } from "../helpers/tracking";

test("a summit crossed offline is verified on reconnection", async ({ api, page, phone }) => {
  const { data: results } = await searchCatalog({ client: api, query: { q: SUMMIT_NAME } });
  const points = [-200, 200].map((eastM) => ({
    ...offsetPoint(results[0]!, [eastM, 20]),
    ele: 3490,
  }));
  await skipMapRendering(page);
  await phone.launchApp({
    path: "/track",
    simulator: { isOnline: false },
  });

  await recordTrack(page, points);
  await page.getByTestId("tab-activities").click();
  await page.getByTestId("activities-section-summits").click();
  await expect(page.getByTestId("summits-empty")).toBeVisible();
  await phone.updateState({ isOnline: true });

  await expect(page.getByTestId(`climb-status-${results[0]!.id}`)).toContainText("Verified");
});

test("reaching a summit is announced during the recording", async ({ api, page, phone }) => {
  const fix = { ...TRACK_START, ...(await findWaypoint(api, SUMMIT_NAME)), ele: 3500 };
  await launchRecording(page, phone);

  await deliverFixes(page, [fix]);

  await expect(page.getByTestId("track-summit")).toContainText(SUMMIT_NAME);
});
