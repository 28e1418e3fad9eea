import { buildTrack } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { getMapFrame } from "../helpers/map";
import { buildGpx, pickActivityFile } from "../helpers/tracking";

const WALK = buildTrack([{ distanceM: 4000, durationS: 3660 }], { intervalS: 10 });

test("a free user plays the flyover of an activity offline", async ({ page, phone }) => {
  await phone.launchApp({ path: "/activities", plan: "free", simulator: { isOnline: false } });
  await pickActivityFile(page, buildGpx("Valley walk", WALK));
  await page.getByTestId("activities-import-confirm").click();
  await page.getByTestId("flyover-open").click();
  await expect(page.getByTestId("flyover-distance")).toHaveText("0.00 km");

  await page.getByTestId("flyover-slider").click();
  await expect(page.getByTestId("flyover-time")).toHaveText("0:07");
  await expect(getMapFrame(page).locator(".flyover.track .travelled")).toHaveAttribute("d", /L/);

  await page.getByTestId("flyover-speed").click();
  await expect(page.getByTestId("flyover-speed")).toHaveText("2×");
  await page.getByLabel("Play flyover").click();
  await expect(page.getByTestId("flyover-time")).toHaveText("0:15");
  await expect(page.getByTestId("flyover-distance")).toHaveText(/^(3\.9|4\.0)\d km$/);
  await expect(page.getByLabel("Play flyover")).toBeVisible();
});
