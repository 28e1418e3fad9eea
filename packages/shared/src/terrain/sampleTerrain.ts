import type { LatLon } from "../geo";
import { formatTileKey, getTileAt, type TileAddress } from "../tiles";
import { sampleBilinear, toGridPosition, type ElevationGrid } from "./elevationGrid";
import type { ElevationLoader } from "./elevationLoader";
import { getCellSizeM, getDeepestTerrainZoom } from "./resolution";
import { computeGradient, getAspectDeg, getSlopeDeg, loadGradientGrid } from "./slope";

export interface TerrainSample {
  elevationM: number;
  /** Null where terrain within 30 m is missing. */
  slopeDeg: number | null;
  /** The downhill direction, clockwise from north. Null where `slopeDeg` is null or 0. */
  aspectDeg: number | null;
}

/**
 * Samples the deepest terrain tiles. A sample is null where the server has no terrain.
 * Rejects when a point's tile cannot be loaded.
 */
export async function sampleTerrain(
  loader: ElevationLoader,
  points: LatLon[],
): Promise<(TerrainSample | null)[]> {
  const samples = new Array<TerrainSample | null>(points.length).fill(null);
  // Tiles are processed in sequence so that memory does not grow with their count.
  for (const { address, pointIndexes } of groupPointsByTile(points)) {
    const grid = await loadGradientGrid(loader, address);
    if (!grid) continue;
    for (const index of pointIndexes) samples[index] = samplePoint(grid, points[index]!);
  }
  return samples;
}

function groupPointsByTile(points: LatLon[]) {
  const groups = new Map<string, { address: TileAddress; pointIndexes: number[] }>();
  points.forEach((point, index) => {
    const address = getTileAt(point, getDeepestTerrainZoom(point.lat));
    const key = formatTileKey(address);
    const group = groups.get(key) ?? { address, pointIndexes: [] };
    group.pointIndexes.push(index);
    groups.set(key, group);
  });
  return groups.values();
}

function samplePoint(grid: ElevationGrid, point: LatLon): TerrainSample | null {
  const { column, row } = toGridPosition(grid, point);
  const elevationM = sampleBilinear(grid, column, row);
  if (Number.isNaN(elevationM)) return null;

  const gradient = computeGradient(grid, column, row, getCellSizeM(point.lat, grid.z));
  const slopeDeg = getSlopeDeg(gradient);
  const aspectDeg = getAspectDeg(gradient);
  return {
    elevationM,
    slopeDeg: Number.isNaN(slopeDeg) ? null : slopeDeg,
    aspectDeg: Number.isNaN(aspectDeg) ? null : aspectDeg,
  };
}
