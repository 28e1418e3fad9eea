import { expect, type Locator, type Page } from "@playwright/test";
import { readCatalog } from "@toposcope/app/src/data/catalog";
import {
  getCableCar,
  getCoverage,
  listHuts,
  type ApiClient,
  type CableCar,
  type CatalogEntry,
  type Hut,
} from "@toposcope/shared/api";
import { getCircleBbox, type Bbox } from "@toposcope/shared/geo";

export const SEARCH_URL_PATTERN = /\/search\?/;

const AREA_RADIUS_M = 30_000;

async function getAreaBbox(api: ApiClient): Promise<Bbox> {
  const { data: coverage } = await getCoverage({ client: api });
  return getCircleBbox(coverage.firstView!, AREA_RADIUS_M);
}

/** Lists the entries around the first view, most important first. */
export async function listAreaEntries(api: ApiClient, kind: CatalogEntry["kind"]) {
  const entries = await readCatalog(api, await getAreaBbox(api));
  return entries.filter((entry) => entry.kind === kind);
}

export async function listAreaHuts(api: ApiClient): Promise<Hut[]> {
  const { data: huts } = await listHuts({ client: api, query: { bbox: await getAreaBbox(api) } });
  return huts;
}

export async function listAreaCableCars(api: ApiClient): Promise<CableCar[]> {
  const entries = await listAreaEntries(api, "cableCar");
  const responses = await Promise.all(
    entries.map(({ id }) => getCableCar({ client: api, path: { id } })),
  );
  return responses.map((response) => response.data);
}

export function getSearchRows(
  page: Page,
  section: "stored" | "server" | "recent" | "nearby",
): Locator {
  return page.getByTestId(`search-${section}`).getByTestId("search-row");
}

/** Searches from the Map screen and chooses the first result with exactly that name. */
export async function openBySearch(page: Page, name: string): Promise<void> {
  await page.getByTestId("map-search").click();
  await page.getByTestId("search-input").fill(name);
  await getSearchRows(page, "stored")
    .getByText(name, { exact: true })
    .or(getSearchRows(page, "server").getByText(name, { exact: true }))
    .first()
    .click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeInViewport();
}

export async function closeSheet(page: Page): Promise<void> {
  const closeButton = page.getByRole("button", { name: "Close", exact: true });
  await closeButton.click();
  await closeButton.waitFor({ state: "detached" });
}
