import type { LatLon } from "@toposcope/shared/geo";
import type { Panorama } from "@toposcope/shared/panorama";
import type { TerrainService } from "@toposcope/shared/terrainService";

import { API_URL } from "./session";

/** Rejects without terrain at the viewpoint, and warns of tiles that failed to load. */
export async function requirePanorama(
  terrainService: TerrainService,
  { lat, lon }: LatLon,
): Promise<Panorama> {
  const panorama = await terrainService.computePanorama({ lat, lon });
  const { eyeElevationM, gaps, isCatalogComplete } = panorama;

  const isTerrainLoaded = gaps.every((gap) => gap.cause !== "notLoaded");
  if (eyeElevationM === null) {
    throw new Error(
      isTerrainLoaded
        ? `The server has no terrain at ${lat}, ${lon}.`
        : `Cannot load the terrain at ${lat}, ${lon}: check that the server runs at API_URL ${API_URL}.`,
    );
  }
  if (!isTerrainLoaded || !isCatalogComplete) {
    console.error("warning: some tiles could not be loaded, so peaks may be missing.");
  }
  return panorama;
}
