import { TERRAIN_TILE_SIZE, type ElevationLoader } from "@toposcope/shared/terrain";
import type { TileAddress } from "@toposcope/shared/tiles";
import { METERS_PER_FOOT, type UnitSystem } from "@toposcope/shared/units";
import mlcontour from "maplibre-contour";

/** Intervals of contours and of index contours by zoom, in metres or feet. */
const INTERVALS: Record<UnitSystem, Record<number, number[]>> = {
  metric: { 12: [100, 500], 13: [50, 200], 14: [20, 100] },
  imperial: { 12: [400, 2000], 13: [200, 1000], 14: [80, 400] },
};

const MAX_ELEVATION_ZOOM = 11;
const MISSING_ELEVATIONS_M = new Float32Array(TERRAIN_TILE_SIZE ** 2).fill(NaN);

/** Resolves to a vector tile with the layer `contours`. Index contours have `level` 1. */
export async function traceContours(
  elevationLoader: ElevationLoader,
  address: TileAddress,
  unitSystem: UnitSystem,
): Promise<ArrayBuffer> {
  const manager = new mlcontour.LocalDemManager({
    demUrlPattern: "",
    encoding: "terrarium",
    maxzoom: MAX_ELEVATION_ZOOM,
    cacheSize: 1,
    timeoutMs: 0,
  });
  // `elevationLoader` replaces the library's fetching, decoding and caching.
  manager.fetchAndParseTile = async (z, x, y) => ({
    width: TERRAIN_TILE_SIZE,
    height: TERRAIN_TILE_SIZE,
    data: (await elevationLoader.loadTile({ z, x, y }).catch(() => null)) ?? MISSING_ELEVATIONS_M,
  });

  const { z, x, y } = address;
  const options = {
    levels: INTERVALS[unitSystem][z] ?? [],
    multiplier: unitSystem === "metric" ? 1 : 1 / METERS_PER_FOOT,
    subsampleBelow: 200,
  };
  const tile = await manager.fetchContourTile(z, x, y, options, new AbortController());
  return tile.arrayBuffer;
}
