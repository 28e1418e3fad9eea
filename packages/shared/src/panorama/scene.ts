import {
  fromMercator,
  getCircleBbox,
  getDistanceM,
  normalizeAzimuth,
  toMercator,
  type LatLon,
} from "../geo";
import { clamp } from "../math/interpolation";
import {
  copyTileToGrid,
  createEmptyGrid,
  listWindowTiles,
  sampleBilinear,
  TERRAIN_TILE_SIZE,
  toGridPosition,
  type ElevationGrid,
  type ElevationLoader,
  type PixelWindow,
  type WindowTile,
} from "../terrain";
import { listDistanceBands, type DistanceBand } from "./distanceBands";
import type { TerrainGapCause } from "./types";

const EYE_HEIGHT_M = 10;
/** Interpolation and shading read this far beyond a band's end. */
const PADDING_CELLS = 8;
/** Nearer to a pole, the panorama's radius leaves the Web Mercator square. */
const MAX_VIEWPOINT_LAT = 84;

export interface SceneBand extends DistanceBand {
  /** Covers the whole disc up to `endDistanceM`, the nearer bands included. */
  grid: ElevationGrid;
  /** The viewpoint's position in `grid`. */
  originColumn: number;
  originRow: number;
  /** The width of the world in pixels. */
  worldSize: number;
  unloadedTiles: WindowTile[];
}

/** The terrain around one viewpoint. */
export interface Scene {
  viewpoint: LatLon;
  /** NaN when terrain is missing at the viewpoint. */
  eyeElevationM: number;
  bands: SceneBand[];
}

/** Never rejects: a tile that fails to load is missing terrain, and is listed in its band. */
export async function loadScene(loader: ElevationLoader, viewpoint: LatLon): Promise<Scene> {
  const distanceBands =
    Math.abs(viewpoint.lat) <= MAX_VIEWPOINT_LAT ? listDistanceBands(viewpoint.lat) : [];
  const bands = await Promise.all(distanceBands.map((band) => loadBand(loader, viewpoint, band)));
  const [nearest] = bands;
  const groundElevationM = nearest
    ? sampleBilinear(nearest.grid, nearest.originColumn, nearest.originRow)
    : NaN;
  return { viewpoint, eyeElevationM: groundElevationM + EYE_HEIGHT_M, bands };
}

/** Returns the reason why the bilinear sample at a grid position is missing. */
export function getGapCause(band: SceneBand, column: number, row: number): TerrainGapCause {
  const isInsideTile = (offset: number) => offset >= -1 && offset < TERRAIN_TILE_SIZE;
  const isUnloaded = band.unloadedTiles.some(
    (tile) => isInsideTile(column - tile.column) && isInsideTile(row - tile.row),
  );
  return isUnloaded ? "notLoaded" : "notCovered";
}

async function loadBand(
  loader: ElevationLoader,
  viewpoint: LatLon,
  { z, cellSizeM, endDistanceM }: DistanceBand,
): Promise<SceneBand> {
  const radiusM = endDistanceM + PADDING_CELLS * cellSizeM;
  const grid = createEmptyGrid(getCircleWindow(viewpoint, radiusM, z));
  const { column: originColumn, row: originRow } = toGridPosition(grid, viewpoint);
  const worldSize = TERRAIN_TILE_SIZE * 2 ** z;
  const unloadedTiles: WindowTile[] = [];

  function isWithinRadius({ column, row }: WindowTile): boolean {
    const nearestPoint = fromMercator({
      x: (grid.left + clamp(originColumn, column, column + TERRAIN_TILE_SIZE)) / worldSize,
      y: (grid.top + clamp(originRow, row, row + TERRAIN_TILE_SIZE)) / worldSize,
    });
    return getDistanceM(viewpoint, nearestPoint) <= radiusM;
  }

  async function loadTile(tile: WindowTile): Promise<void> {
    try {
      const elevationsM = await loader.loadTile(tile.address);
      if (elevationsM) copyTileToGrid(elevationsM, tile, grid);
    } catch {
      unloadedTiles.push(tile);
    }
  }

  await Promise.all(listWindowTiles(grid).filter(isWithinRadius).map(loadTile));
  return { z, cellSizeM, endDistanceM, grid, originColumn, originRow, worldSize, unloadedTiles };
}

function getCircleWindow(center: LatLon, radiusM: number, z: number): PixelWindow {
  const worldSize = TERRAIN_TILE_SIZE * 2 ** z;
  const [west, south, east, north] = getCircleBbox(center, radiusM);
  // Longitudes stay unwrapped, so that the window is contiguous across the antimeridian.
  const halfWidthDeg = normalizeAzimuth(east - west) / 2;
  const northWest = toMercator({ lat: north, lon: center.lon - halfWidthDeg });
  const southEast = toMercator({ lat: south, lon: center.lon + halfWidthDeg });
  const left = Math.floor(northWest.x * worldSize);
  const top = Math.floor(northWest.y * worldSize);
  const width = Math.ceil(southEast.x * worldSize) - left;
  return { z, left, top, width, height: Math.ceil(southEast.y * worldSize) - top };
}
