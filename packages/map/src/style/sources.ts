import type { SourceSpecification } from "maplibre-gl";

import type { MapState } from "../mapProtocol";
import { MAX_CONTOUR_ZOOM, MIN_CONTOUR_ZOOM } from "../layers/contours";

export const TILE_PROTOCOL = "tile";

export type TileSourceId = keyof ReturnType<typeof createTileSources>;

/** MapLibre reloads a source when its URL changes, so the URL holds the tiles' `dependencies`. */
function createTileUrls(sourceId: string, ...dependencies: unknown[]): string[] {
  const query = encodeURIComponent(JSON.stringify(dependencies));
  return [`${TILE_PROTOCOL}://${sourceId}/{z}/{x}/{y}?${query}`];
}

export function createTileSources(
  { colorScheme, layers, steepnessFilter, unitSystem }: MapState,
  retryCount = 0,
) {
  const elevationSource = { type: "raster-dem", encoding: "terrarium" } as const;

  return {
    // Half of the real tile size doubles the density of the mesh, which keeps ridges sharp.
    mesh: { ...elevationSource, tiles: createTileUrls("mesh"), tileSize: 256, maxzoom: 12 },
    hillshade: { ...elevationSource, tiles: createTileUrls("hillshade"), maxzoom: 12 },
    relief: {
      type: "raster",
      tiles: createTileUrls("relief", colorScheme, layers.winter, retryCount),
      maxzoom: 12,
    },
    steepness: {
      type: "raster",
      tiles: createTileUrls("steepness", steepnessFilter, retryCount),
      maxzoom: 15,
    },
    snowDepth: { type: "raster", tiles: createTileUrls("snowDepth", retryCount), maxzoom: 10 },
    contours: {
      type: "vector",
      tiles: createTileUrls("contours", unitSystem),
      minzoom: MIN_CONTOUR_ZOOM,
      maxzoom: MAX_CONTOUR_ZOOM,
    },
    map: { type: "vector", tiles: createTileUrls("map"), maxzoom: 14 },
    peaks: { type: "vector", tiles: createTileUrls("peaks"), maxzoom: 14 },
  } satisfies Record<string, SourceSpecification>;
}
