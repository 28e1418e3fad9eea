import { buildTrack } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { skipMapRendering } from "../helpers/mapPage";
import { buildGpxText, pickGpxFile } from "../helpers/routes";
import { expandActivitySheet, exportGpx } from "../helpers/tracking";

const WALK = buildTrack([{ distanceM: 4000, durationS: 3660 }], { intervalS: 10 });

test("an imported activity is replayed, renamed and deleted", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({ path: "/activities" });

  await pickGpxFile(page, "activities-import", buildGpxText("Valley walk", WALK));
  await page.getByTestId("activities-import-confirm").click();
  await expect(page.getByTestId("activity-distance")).toHaveText("4.0 km");

  await page.getByTestId("replay-slider").click();
  await expect(page.getByTestId("replay-time")).toHaveText("08:30");
  await page.getByTestId("replay-toggle").click();
  await expect(page.getByTestId("replay-time")).not.toHaveText("08:30");
  await page.getByTestId("replay-toggle").click();

  await page.getByTestId("activity-rename").click();
  await page.getByTestId("dialog-name").fill("Piz Palü 1/2: A&B 100%");
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("activity-name")).toHaveText("Piz Palü 1/2: A&B 100%");
  expect((await exportGpx(page)).text).toContain("<name>Piz Palü 1/2: A&amp;B 100%</name>");

  await expandActivitySheet(page);
  await page.getByTestId("activity-delete").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByText("Record your first activity")).toBeVisible();
});
