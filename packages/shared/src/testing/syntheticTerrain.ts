import type { CatalogEntry } from "../api";
import { EARTH_RADIUS_M, fromMercator, normalizeSignedAngle, toRadians, type LatLon } from "../geo";
import { encodeTerrarium, TERRAIN_TILE_SIZE } from "../terrain";
import type { TerrainServiceOptions } from "../terrainService";
import { formatTileKey, getTileAt, type TileAddress } from "../tiles";

export interface SyntheticTerrain {
  origin: LatLon;
  /** Takes the offset from `origin`. NaN is missing data. */
  getElevationM: (eastM: number, northM: number) => number;
  /** The deepest stored zoom. By default every zoom is stored. */
  maxZoom?: number;
  catalog?: CatalogEntry[];
}

/** Serves tiles of a mathematical surface, for tests. Its image format is raw RGBA. */
export function createSyntheticSource(terrain: SyntheticTerrain): TerrainServiceOptions {
  return {
    readTile: (kind, address) =>
      Promise.resolve(
        kind === "terrain"
          ? renderTerrainTile(terrain, address)
          : renderCatalogTile(terrain, address),
      ),
    decodeImage: (bytes) =>
      Promise.resolve({
        width: TERRAIN_TILE_SIZE,
        height: TERRAIN_TILE_SIZE,
        data: new Uint8ClampedArray(bytes),
      }),
    encodeImage: ({ data }) =>
      Promise.resolve(
        `data:application/octet-stream;base64,${Buffer.from(data.buffer).toString("base64")}`,
      ),
  };
}

function renderTerrainTile(terrain: SyntheticTerrain, { z, x, y }: TileAddress): Uint8Array | null {
  const { origin, getElevationM, maxZoom = Infinity } = terrain;
  if (z > maxZoom) return null;

  const diagonal = Array.from({ length: TERRAIN_TILE_SIZE }, (_, index) => {
    const offset = (index + 0.5) / TERRAIN_TILE_SIZE;
    return fromMercator({ x: (x + offset) / 2 ** z, y: (y + offset) / 2 ** z });
  });
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(origin.lat));
  const eastOffsetsM = diagonal.map(
    ({ lon }) => toRadians(normalizeSignedAngle(lon - origin.lon)) * parallelRadiusM,
  );

  const elevationsM = new Float32Array(TERRAIN_TILE_SIZE ** 2);
  let index = 0;
  for (const { lat } of diagonal) {
    const northM = toRadians(lat - origin.lat) * EARTH_RADIUS_M;
    for (const eastM of eastOffsetsM) elevationsM[index++] = getElevationM(eastM, northM);
  }
  return new Uint8Array(encodeTerrarium(elevationsM, TERRAIN_TILE_SIZE).data.buffer);
}

function renderCatalogTile({ catalog = [] }: SyntheticTerrain, address: TileAddress): Uint8Array {
  const entries = catalog.filter(
    (entry) => formatTileKey(getTileAt(entry, address.z)) === formatTileKey(address),
  );
  return new TextEncoder().encode(JSON.stringify(entries));
}
