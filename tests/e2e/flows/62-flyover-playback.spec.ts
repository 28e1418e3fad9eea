import { buildTrack } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { getMapFrame } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import { buildGpxText, pickGpxFile } from "../helpers/routes";
import { SMALL_VIEWPORT } from "../helpers/screenshot";

const WALK = buildTrack([{ distanceM: 4000, durationS: 3660 }], { intervalS: 10 });

test.use({ viewport: SMALL_VIEWPORT });

test("a free user plays the flyover of an activity offline", async ({ page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp({ path: "/activities", plan: "free", simulator: { isOnline: false } });
  await pickGpxFile(page, "activities-import", buildGpxText("Valley walk", WALK));
  await page.getByTestId("activities-import-confirm").click();
  await page.getByTestId("flyover-open").click();
  await expect(page.getByTestId("flyover-distance")).toHaveText("0.00 km");

  await page.getByTestId("flyover-slider").click();
  await expect(page.getByTestId("flyover-time")).toHaveText("0:07");

  await page.getByTestId("flyover-speed").click();
  await expect(page.getByTestId("flyover-speed")).toHaveText("2×");
  await page.getByLabel("Play flyover").click();
  await expect(page.getByTestId("flyover-time")).toHaveText("0:15");
  await expect(page.getByTestId("flyover-distance")).toHaveText(/^(3\.9|4\.0)\d\skm$/);
  await expect(page.getByLabel("Play flyover")).toBeVisible();

  // Software rendering of a playing flyover blocks the app's thread, so only a still is drawn.
  await test.step("the map draws the travelled track", async () => {
    await page.unrouteAll({ behavior: "wait" });
    await phone.restartApp();
    await page.getByTestId("flyover-slider").click();

    await expect(getMapFrame(page).locator(".flyover.track .travelled")).toHaveAttribute("d", /L/);
  });
});
