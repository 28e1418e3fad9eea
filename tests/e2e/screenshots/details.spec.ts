import type { Page } from "@playwright/test";
import { getPeak, type CableCar } from "@toposcope/shared/api";
import { getCableCarDay, getLocalDate, getLocalNoon } from "@toposcope/shared/schedule";
import { HOUR_MS } from "@toposcope/shared/units";

import { expect, test } from "../fixtures";
import {
  closeSheet,
  listAreaCableCars,
  listAreaEntries,
  listAreaHuts,
  openBySearch,
} from "../helpers/details";
import { FLAT_MAP_STORES } from "../helpers/map";
import { captureMap, captureScreen, SMALL_VIEWPORT } from "../helpers/screenshot";

const DETAILS_URL_PATTERN = /\/(peaks|huts|cable-cars)\/osm-|\/forecast/;

function getSheetTitle(page: Page) {
  return page.getByTestId(/^(peak|hut|cable-car|place|point)-name$/);
}

async function waitForSheet(page: Page): Promise<void> {
  await expect(page.getByTestId(/-sheet$/).getByLabel("Loading")).toHaveCount(0);
  await getSheetTitle(page).click({ trial: true });
}

async function expandSheet(page: Page): Promise<void> {
  await waitForSheet(page);
  const { y } = (await getSheetTitle(page).boundingBox())!;
  await page.mouse.move(160, y - 14);
  await page.mouse.down();
  await page.mouse.move(160, 40, { steps: 5 });
  await page.mouse.up();
}

async function captureLoadedSheet(page: Page, screenshotName: string): Promise<void> {
  await waitForSheet(page);
  await captureMap(page, screenshotName);
}

async function captureSheet(page: Page, name: string, screenshotName: string): Promise<void> {
  await openBySearch(page, name);
  await expandSheet(page);
  await captureLoadedSheet(page, screenshotName);
  await closeSheet(page);
}

function getTimetableState(cableCar: CableCar, now: Date): string {
  const day = getCableCarDay(cableCar, "up", now);
  return day.state === "operating" && day.intervals.length > 0 ? "interval" : day.state;
}

test("peak above the map", async ({ api, page, phone }) => {
  const peaks = await listAreaEntries(api, "peak");
  await phone.launchApp();
  await page.getByTestId("map-weather").waitFor();
  await captureMap(page, "details-map");

  await openBySearch(page, peaks[40]!.name);
  await captureLoadedSheet(page, "details-peak-above-map");

  for (const kind of ["hut", "cableCar", "place"] as const) {
    const [entry] = await listAreaEntries(api, kind);
    await closeSheet(page);
    await openBySearch(page, entry!.name);
    await captureLoadedSheet(page, `details-${kind}-above-map`);
  }
});

test("earlier climb on a small phone", async ({ api, page, phone }) => {
  const [peak] = await listAreaEntries(api, "peak");
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({ stores: FLAT_MAP_STORES });
  await openBySearch(page, peak!.name);
  await expandSheet(page);
  await captureLoadedSheet(page, "details-peak-expanded-small");

  await page.getByTestId("peak-add-earlier-climb").click();
  await page.getByRole("button", { name: "Previous month" }).click();
  await captureMap(page, "details-peak-climb-date");
});

test("peak", async ({ api, page, phone }) => {
  const [peak] = await listAreaEntries(api, "peak");
  await phone.launchApp();
  await openBySearch(page, peak!.name);
  await captureLoadedSheet(page, "details-peak");

  await page.getByTestId("peak-mark-climbed").click();
  await expandSheet(page);
  await captureLoadedSheet(page, "details-peak-climbed");

  await page.getByTestId("peak-sheet").evaluate((sheet) => sheet.scrollIntoView({ block: "end" }));
  await captureMap(page, "details-peak-article");
});

test("peak photo", async ({ api, page, phone }) => {
  const [entry] = await listAreaEntries(api, "peak");
  const { data: peak } = await getPeak({ client: api, path: { id: entry!.id } });
  test.skip(peak.photos.length === 0, "The region has no imported photos.");
  await phone.launchApp({ stores: FLAT_MAP_STORES });
  await openBySearch(page, peak.name);
  await expandSheet(page);

  await page.getByTestId("peak-photo").first().click();
  await page.getByTestId("photo-viewer").locator("img").first().waitFor();
  await captureScreen(page, "details-peak-photo");
});

test("peak on a failing connection", async ({ api, page, phone }) => {
  const [savedPeak, slowPeak, unsavedPeak] = await listAreaEntries(api, "peak");
  await phone.launchApp({ stores: FLAT_MAP_STORES });
  await openBySearch(page, savedPeak!.name);
  await waitForSheet(page);
  await closeSheet(page);

  await page.route(DETAILS_URL_PATTERN, () => {});
  await openBySearch(page, slowPeak!.name);
  await captureMap(page, "details-peak-loading");
  await closeSheet(page);

  await phone.updateState({ isOnline: false, clockOffsetMs: 50 * HOUR_MS });
  await captureSheet(page, savedPeak!.name, "details-peak-outdated");
  await captureSheet(page, unsavedPeak!.name, "details-peak-offline");
});

test("huts, cable cars and places", async ({ api, page, phone }) => {
  const huts = await listAreaHuts(api);
  const cableCars = await listAreaCableCars(api);
  const [place] = await listAreaEntries(api, "place");
  const { timeZone } = huts[0]!;
  const noon = getLocalNoon(getLocalDate(new Date(), timeZone), timeZone);
  await phone.launchApp({
    stores: FLAT_MAP_STORES,
    simulator: { clockOffsetMs: noon.getTime() - Date.now() },
  });

  await page.getByTestId("map-weather").click();
  await page.getByTestId("point-band").waitFor();
  await captureLoadedSheet(page, "details-point");
  await closeSheet(page);
  await captureSheet(page, place!.name, "details-place");

  for (const [status, hut] of new Map(huts.map((hut) => [hut.status, hut]))) {
    await captureSheet(page, hut.name, `details-hut-${status}`);
  }
  const cableCarsByState = new Map(
    cableCars.map((cableCar) => [getTimetableState(cableCar, noon), cableCar]),
  );
  for (const [state, cableCar] of cableCarsByState) {
    await captureSheet(page, cableCar.name, `details-cable-car-${state}`);
  }
});

test("longest names on a small phone in imperial units", async ({ api, page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.launchApp({
    stores: { ...FLAT_MAP_STORES, "toposcope.settings": { unitSystem: "imperial" } },
  });

  for (const kind of ["peak", "hut", "cableCar"] as const) {
    const names = (await listAreaEntries(api, kind)).map((entry) => entry.name);
    names.sort((first, second) => second.length - first.length);
    await captureSheet(page, names[0]!, `details-small-${kind}`);
  }
});
