import { expect, type Page } from "@playwright/test";
import { searchCatalog, type ApiClient } from "@toposcope/shared/api";
import { writeGpx } from "@toposcope/shared/gpx";
import type { LatLon } from "@toposcope/shared/geo";
import { INITIAL_DRAFT_STATE, type Draft } from "@toposcope/shared/route";

import { getMapFrame } from "./map";

/** `stores` for a launch with an unsaved draft. */
export function buildDraftStores(draft: Partial<Draft>) {
  return { "toposcope.planner": { draft: { ...INITIAL_DRAFT_STATE.draft, ...draft } } };
}

export function buildGpxText(name: string, points: LatLon[]): string {
  return writeGpx({
    name,
    segments: [points.map((point) => ({ elevationM: null, timeMs: null, ...point }))],
  });
}

/** Starts on any tab. */
export async function openRouteList(page: Page): Promise<void> {
  await page.getByTestId("tab-activities").click();
  await page.getByTestId("activities-section-routes").click();
}

/** Starts on the list of routes. */
export async function chooseGpxFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByTestId("routes-import").click();
  await (
    await fileChooser
  ).setFiles({ name: "route.gpx", mimeType: "text/xml", buffer: Buffer.from(text) });
}

/** Starts on any tab, and ends on the screen of the imported route. */
export async function importRoute(page: Page, gpxText: string): Promise<void> {
  await openRouteList(page);
  await chooseGpxFile(page, gpxText);
  await expect(page.getByTestId("route-screen")).toBeVisible();
}

export function getWaypointMarker(page: Page, waypointNumber: number) {
  return getMapFrame(page).getByLabel(`Waypoint ${waypointNumber}`, { exact: true });
}

export async function findWaypoint(client: ApiClient, name: string): Promise<LatLon> {
  const { data } = await searchCatalog({ client, query: { q: name } });
  return { lat: data[0]!.lat, lon: data[0]!.lon };
}
