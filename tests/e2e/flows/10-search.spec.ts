import type { Response } from "@playwright/test";

import { expect, test } from "../fixtures";
import { getSearchRows, listAreaEntries, SEARCH_URL_PATTERN } from "../helpers/details";
import { SUMMIT_NAME } from "../helpers/island";
import { FLAT_MAP_STORES, projectMapPoint } from "../helpers/map";
import { skipMapRendering } from "../helpers/mapPage";
import { SMALL_VIEWPORT } from "../helpers/screenshot";

async function isSummitTileResponse(response: Response): Promise<boolean> {
  return (
    response.url().includes("/tiles/catalog/") && (await response.text()).includes(SUMMIT_NAME)
  );
}

test("the server finds a summit far from the stored area despite a typing error", async ({
  page,
  phone,
}) => {
  await phone.launchApp({ path: "/search", simulator: { position: { lat: 0, lon: 0 } } });

  await page.getByTestId("search-input").fill("grosser valdrun");

  await expect(getSearchRows(page, "server").first()).toContainText(SUMMIT_NAME);
});

test("stored results show while the server does not answer", async ({ page, phone }) => {
  await page.route(SEARCH_URL_PATTERN, () => {});
  await phone.launchApp({ path: "/search" });
  await getSearchRows(page, "nearby").getByText(SUMMIT_NAME).waitFor();

  await page.getByTestId("search-input").fill("piz valdurn");

  await expect(getSearchRows(page, "stored").first()).toContainText("Großer Valdurn (Piz Valdurn)");
});

test("the area that the Map screen has shown is searchable offline", async ({ page, phone }) => {
  await skipMapRendering(page);
  await Promise.all([page.waitForResponse(isSummitTileResponse), phone.launchApp()]);
  await phone.updateState({ isOnline: false });

  await page.getByTestId("map-search").click();
  await getSearchRows(page, "nearby").getByText(SUMMIT_NAME).waitFor();
  await page.getByTestId("search-input").fill("grosser vald");

  await expect(getSearchRows(page, "stored").first()).toContainText("Peak · 3,500 m");
  await expect(page.getByTestId("search-stored-only")).toContainText("You are offline");
});

test("choosing a result centres the map on it", async ({ api, page, phone }) => {
  const [place] = await listAreaEntries(api, "place");
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({ path: "/search", stores: FLAT_MAP_STORES });

  await page.getByTestId("search-input").fill(place!.name);
  await page.getByTestId("search-row").getByText(place!.name, { exact: true }).click();

  await expect(page.getByTestId("place-name")).toHaveText(place!.name);
  expect((await projectMapPoint(page, place!)).x).toBeCloseTo(SMALL_VIEWPORT.width / 2, -1);

  await test.step("the result is a recent search after a restart", async () => {
    await skipMapRendering(page);
    await phone.restartApp();
    await page.getByTestId("map-search").click();

    await expect(getSearchRows(page, "recent")).toContainText([place!.name]);
  });
});
