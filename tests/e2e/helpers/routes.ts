import { expect, type Page } from "@playwright/test";
import { searchCatalog, type ApiClient } from "@toposcope/shared/api";
import { GPX_MIME_TYPE, writeGpx } from "@toposcope/shared/gpx";
import type { LatLon } from "@toposcope/shared/geo";
import { INITIAL_DRAFT_STATE, type Draft, type Waypoint } from "@toposcope/shared/route";
import type { Fix } from "@toposcope/shared/tracking";

import { SUMMIT_NAME, TOWN_NAME } from "./island";
import { getMapFrame } from "./map";

const GARMISCH_WAYPOINTS = {
  start: { lat: 47.4712, lon: 11.0632 },
  easy: { lat: 47.4525, lon: 11.08032, name: "Kreuzjoch" },
  hard: { lat: 47.4191, lon: 11.0665, name: "Schützensteig" },
};

/** `stores` for a launch with an unsaved draft. Undo restores the last of `earlierDrafts`. */
export function buildDraftStores(draft: Partial<Draft>, ...earlierDrafts: Partial<Draft>[]) {
  const completeDraft = (fields: Partial<Draft>) => ({ ...INITIAL_DRAFT_STATE.draft, ...fields });
  return {
    "toposcope.planner": {
      draft: completeDraft(draft),
      undoStack: earlierDrafts.map(completeDraft),
    },
  };
}

export function buildGpxText(name: string, fixes: (LatLon & Partial<Fix>)[]): string {
  const points = fixes.map(({ lat, lon, ele = null, t = null }) => ({
    lat,
    lon,
    elevationM: ele,
    timeMs: t,
  }));
  return writeGpx({ name, segments: [points] });
}

/** Starts on any tab. */
export async function openRouteList(page: Page): Promise<void> {
  await page.getByTestId("tab-activities").click();
  await page.getByTestId("activities-section-routes").click();
}

export async function pickGpxFile(
  page: Page,
  buttonTestId: "routes-import" | "activities-import",
  text: string,
): Promise<void> {
  const pendingChooser = page.waitForEvent("filechooser");
  await page.getByTestId(buttonTestId).click();
  const file = { name: "tour.gpx", mimeType: GPX_MIME_TYPE, buffer: Buffer.from(text) };
  await (await pendingChooser).setFiles(file);
}

/** Starts on any tab, and ends on the screen of the imported route. */
export async function importRoute(page: Page, gpxText: string): Promise<void> {
  await openRouteList(page);
  await pickGpxFile(page, "routes-import", gpxText);
  await expect(page.getByTestId("route-screen")).toBeVisible();
}

export function getWaypointMarker(page: Page, waypointNumber: number) {
  return getMapFrame(page).getByLabel(`Waypoint ${waypointNumber}`, { exact: true });
}

export async function findWaypoint(client: ApiClient, name: string): Promise<LatLon> {
  const { data } = await searchCatalog({ client, query: { q: name } });
  return { lat: data[0]!.lat, lon: data[0]!.lon };
}

/** A start in the valley and a destination: on the island or, with REGION_DIRECTORY, in Tyrol's data. */
export async function findAscentWaypoints(
  client: ApiClient,
  difficulty: "easy" | "hard" = "easy",
): Promise<[Waypoint, Waypoint]> {
  if (process.env.REGION_DIRECTORY)
    return [GARMISCH_WAYPOINTS.start, GARMISCH_WAYPOINTS[difficulty]];
  const summit = { ...(await findWaypoint(client, SUMMIT_NAME)), name: SUMMIT_NAME };
  return [await findWaypoint(client, TOWN_NAME), summit];
}
