import type { FlyoverPath } from "../api";
import { toMercator, type LatLon } from "../geo";
import {
  getCellSizeM,
  getDeepestTerrainZoom,
  listWindowTiles,
  sampleBilinear,
  TERRAIN_TILE_SIZE,
  toGridPosition,
  type ElevationLoader,
  type PixelWindow,
} from "../terrain";
import { clamp } from "../math";
import { computeFlyoverPath, MIN_OVERVIEW_RANGE_M } from "./cameraPath";
import type { FlyoverSource } from "./line";
import { createPlane, type Plane } from "./plane";

const MAX_WINDOW_SIZE = 1536;
/** A camera that is farther from the line is also higher than any mountain. */
const MAX_MARGIN_M = 20_000;

export interface FlyoverPlanRequest extends FlyoverSource {
  /**
   * Rejects when a tile cannot be loaded, as a video needs. Otherwise its terrain counts as no
   * obstacle, since the map cannot show it either.
   */
  requiresCompleteTerrain?: boolean;
}

export async function planFlyover(
  loader: ElevationLoader,
  { requiresCompleteTerrain, ...source }: FlyoverPlanRequest,
): Promise<FlyoverPath> {
  const plane = createPlane(source.samples[Math.floor(source.samples.length / 2)]!);
  const window = getTerrainWindow(plane, source.samples);
  if (requiresCompleteTerrain)
    await Promise.all(listWindowTiles(window).map((tile) => loader.loadTile(tile.address)));
  const grid = await loader.loadWindow(window);
  const cellSizeM = getCellSizeM(plane.origin.lat, grid.z);
  const origin = toGridPosition(grid, plane.origin);

  return computeFlyoverPath(source, plane, (x, y) => {
    const column = origin.column + x / cellSizeM;
    const row = origin.row - y / cellSizeM;
    const isInside = column >= 0 && row >= 0 && column < grid.width - 1 && row < grid.height - 1;
    return isInside ? sampleBilinear(grid, column, row) : NaN;
  });
}

/** Returns the ground over which the camera can fly, at the deepest zoom that fits the limit. */
function getTerrainWindow({ origin, projectPoint }: Plane, samples: LatLon[]): PixelWindow {
  let [westM, southM, eastM, northM] = [0, 0, 0, 0];
  for (const { x, y } of samples.map(projectPoint)) {
    [westM, eastM] = [Math.min(westM, x), Math.max(eastM, x)];
    [southM, northM] = [Math.min(southM, y), Math.max(northM, y)];
  }
  const extentM = Math.max(eastM - westM, northM - southM);
  const marginM = Math.min(MAX_MARGIN_M, MIN_OVERVIEW_RANGE_M + 2 * extentM);
  const minCellSizeM = (extentM + 2 * marginM) / MAX_WINDOW_SIZE;
  const fittingZoom = Math.floor(Math.log2(getCellSizeM(origin.lat, 0) / minCellSizeM));
  const z = clamp(fittingZoom, 0, getDeepestTerrainZoom(origin.lat));

  const cellSizeM = getCellSizeM(origin.lat, z);
  const center = toMercator(origin);
  const worldSize = TERRAIN_TILE_SIZE * 2 ** z;
  return {
    z,
    left: Math.floor(center.x * worldSize + (westM - marginM) / cellSizeM),
    top: Math.floor(center.y * worldSize - (northM + marginM) / cellSizeM),
    width: Math.ceil((eastM - westM + 2 * marginM) / cellSizeM),
    height: Math.ceil((northM - southM + 2 * marginM) / cellSizeM),
  };
}
