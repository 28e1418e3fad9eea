import { expect, test } from "../fixtures";
import { openBySearch } from "../helpers/details";
import { SUMMIT_NAME, TOWN_NAME } from "../helpers/island";
import { skipMapRendering } from "../helpers/mapPage";
import { findWaypoint } from "../helpers/routes";

test("Route here plans to a summit", async ({ api, page, phone }) => {
  await skipMapRendering(page);
  await phone.launchApp();
  await openBySearch(page, SUMMIT_NAME);

  await test.step("it asks for a start when the position is far away", async () => {
    await phone.updateState({ position: { lat: 0, lon: 0 } });
    await page.getByTestId("route-here").click();

    await expect(page.getByText("Where do you start?")).toBeVisible();
  });

  await test.step("it starts at a position nearby", async () => {
    await page.getByTestId("route-close").click();
    await phone.updateState({ position: await findWaypoint(api, TOWN_NAME) });
    await page.getByTestId("route-here").click();

    await expect(page.getByText("Sankt Aurin to Großer Valdurn")).toBeVisible();
    await expect(page.getByTestId("route-steepness")).toContainText("in avalanche terrain");
  });
});
