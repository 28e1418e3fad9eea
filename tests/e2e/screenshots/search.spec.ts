import { expect, test } from "../fixtures";
import { getSearchRows, listAreaEntries, SEARCH_URL_PATTERN } from "../helpers/details";
import { captureScreen, captureWithKeyboard, SMALL_VIEWPORT } from "../helpers/screenshot";

test("search", async ({ api, page, phone }) => {
  const kinds = ["hut", "cableCar", "place"] as const;
  const entries = await Promise.all(
    kinds.map(async (kind) => (await listAreaEntries(api, kind))[0]),
  );
  const input = page.getByTestId("search-input");
  await phone.launchApp({ path: "/search", stores: { "toposcope.recentSearches": { entries } } });
  await getSearchRows(page, "nearby").first().waitFor();
  await captureScreen(page, "search-suggestions");

  await input.fill("gr");
  await getSearchRows(page, "stored").first().waitFor();
  await expect(page.getByTestId("list-skeleton")).toBeHidden();
  await captureWithKeyboard(page, "search-results");

  await input.fill("qqqq");
  await page.getByTestId("search-no-results").waitFor();
  await captureWithKeyboard(page, "search-no-results");

  await page.route(SEARCH_URL_PATTERN, () => {});
  await input.fill("everest");
  await captureScreen(page, "search-loading");

  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.updateState({ isOnline: false });
  await input.fill(entries[0]!.name.slice(0, 6));
  await page.getByTestId("search-stored-only").waitFor();
  await captureScreen(page, "search-offline-small");
});

test("search with nothing stored", async ({ page, phone }) => {
  await phone.launchApp({ path: "/search", simulator: { isOnline: false } });
  await page.getByTestId("search-start").waitFor();
  await captureScreen(page, "search-start");
});
