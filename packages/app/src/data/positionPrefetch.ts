import { getForecast } from "@toposcope/shared/api";
import { FREE_VIEW_RADIUS_M } from "@toposcope/shared/entitlement";
import { getForecastCell } from "@toposcope/shared/forecast";
import { getCircleBbox, type LatLon } from "@toposcope/shared/geo";
import { getDeepestTerrainZoom } from "@toposcope/shared/terrain";
import {
  listTilesInBbox,
  ROUTING_TILE_ZOOM,
  type TileAddress,
  type TileKind,
} from "@toposcope/shared/tiles";

import type { AppData } from "./appData";

const MAP_RADIUS_M = 2500;
const MAP_ZOOMS = [10, 11, 12, 13, 14];
/** Nearer to a pole, tiles are so small that the radius spans hundreds of them. */
const MAX_LATITUDE_DEG = 80;

/** Lists what the map, the planner and the Finder read near `center`, most useful first. */
function listSurroundingTiles(center: LatLon): [TileKind, TileAddress][] {
  const deepestZoom = getDeepestTerrainZoom(center.lat);
  const listTiles = (kind: TileKind, radiusM: number, zooms: number[]) =>
    zooms
      .flatMap((zoom) => listTilesInBbox(getCircleBbox(center, radiusM), zoom))
      .map((address): [TileKind, TileAddress] => [kind, address]);

  return [
    ...listTiles("terrain", FREE_VIEW_RADIUS_M, [deepestZoom, deepestZoom - 1]),
    ...listTiles("map", MAP_RADIUS_M, MAP_ZOOMS),
    ...listTiles("peaks", MAP_RADIUS_M, MAP_ZOOMS),
    ...listTiles("routing", MAP_RADIUS_M, [ROUTING_TILE_ZOOM]),
  ];
}

/** Reads one tile at a time into the cache, so that the visible map keeps the connection. */
export async function prefetchSurroundings(appData: AppData, center: LatLon): Promise<void> {
  if (Math.abs(center.lat) > MAX_LATITUDE_DEG) return;
  for (const [kind, address] of listSurroundingTiles(center)) await appData.readTile(kind, address);
  await getForecast({ client: appData.cachedApi, query: getForecastCell(center) });
}
