import { expect, type Page } from "@playwright/test";
import { getCoverage, type ApiClient, type Flyover } from "@toposcope/shared/api";
import { getDestination } from "@toposcope/shared/geo";

import { skipMapRendering } from "./mapPage";
import { buildGpxText, importRoute } from "./routes";

export const EXPORT_URL_PATTERN = /\/flyover(\/[0-9a-f-]+)?$/;

/** A straight kilometre from the server's first view. */
export async function buildShortGpx(client: ApiClient, name: string): Promise<string> {
  const start = (await getCoverage({ client })).data.firstView!;
  return buildGpxText(name, [start, getDestination(start, 0, 1000)]);
}

/** A winding line that ends at the server's first view, and starts 4 km from it. */
export async function buildAscentGpx(client: ApiClient, name: string): Promise<string> {
  const end = (await getCoverage({ client })).data.firstView!;
  const points = Array.from({ length: 101 }, (_, index) => {
    const deviationDeg = 12 * Math.sin(index / 9) + 3 * Math.sin(index / 2);
    return getDestination(end, end.bearingDeg + 180 + deviationDeg, 40 * index);
  });
  return buildGpxText(name, points.reverse());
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
  await page.route(EXPORT_URL_PATTERN, (route) => route.fulfill({ json }));
}
