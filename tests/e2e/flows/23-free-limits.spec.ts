import { getCoverage } from "@toposcope/shared/api";
import { getDestination } from "@toposcope/shared/geo";

import { expect, test } from "../fixtures";
import { purchasePlan } from "../helpers/account";
import { skipMapRendering } from "../helpers/mapPage";

test.beforeEach(({ page }) => skipMapRendering(page));

test("the free Finder counts the peaks beyond 5 km until a purchase", async ({ page, phone }) => {
  await phone.launchApp({ path: "/finder", plan: "free", simulator: { isFoggy: true } });

  await page.getByRole("button", { name: /Unlock \d+ peaks beyond 5\skm/ }).click();
  await expect(page.getByText("Name the whole horizon")).toBeVisible();
  await purchasePlan(page, "lifetime");

  await expect(page.getByTestId("finder-peak-card")).toBeVisible();
  await expect(page.getByTestId("finder-unlock-peaks")).toBeHidden();
});

test("without a position, the free map is 2D beyond 5 km of the first view", async ({
  api,
  page,
  phone,
}) => {
  const { data: coverage } = await getCoverage({ client: api });
  const center = getDestination(coverage.firstView!, 90, 5500);
  await phone.launchApp({
    plan: "free",
    simulator: { permissions: { location: "denied" } },
    stores: { "toposcope.map": { camera: { center, zoom: 12, bearingDeg: 0, pitchDeg: 0 } } },
  });

  await expect(page.getByTestId("map-view-mode")).toHaveText("3D");
  await page.getByTestId("map-unlock-3d").click();
  await expect(page.getByText("Explore it all in 3D")).toBeVisible();
});
