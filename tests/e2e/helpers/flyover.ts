import { expect, type Page } from "@playwright/test";
import type { ApiClient, Flyover } from "@toposcope/shared/api";
import { getDestination } from "@toposcope/shared/geo";

import { skipMapRendering } from "./mapPage";
import { buildGpxText, findWaypoint, importRoute } from "./routes";

/** A straight kilometre from the island's town. */
export async function buildShortGpx(client: ApiClient, name: string): Promise<string> {
  const start = await findWaypoint(client, "Sankt Aurin");
  return buildGpxText(name, [start, getDestination(start, 0, 1000)]);
}

/** Starts on any tab. The route's own screen draws no map, and the flyover only with `drawsMap`. */
export async function openFlyover(
  page: Page,
  gpxText: string,
  { drawsMap = false } = {},
): Promise<void> {
  await skipMapRendering(page);
  await importRoute(page, gpxText);
  if (drawsMap) await page.unrouteAll({ behavior: "wait" });
  await page.getByTestId("flyover-open").click();
  await expect(page.getByTestId("flyover-screen")).toBeVisible();
}

/** Answers in the server's stead, for states that pass too quickly or that cost a rendering. */
export async function stubExportState(page: Page, state: Partial<Flyover>): Promise<void> {
  const json = { id: "stub", progress: 0, expiresAt: "2100-01-01T00:00:00Z", ...state };
  await page.route(/\/flyover(\/[0-9a-f-]+)?$/, (route) => route.fulfill({ json }));
}
