import type { LatLon } from "../geo";
import type { Panorama, PanoramaImage, PanoramaImageRequest } from "../panorama";
import type { TerrainSample } from "../terrain";

/** The computations that run in the terrain page. Each takes and returns one JSON value. */
export type TerrainService = {
  computePanorama: (viewpoint: LatLon) => Promise<Panorama>;
  renderPanoramaImage: (request: PanoramaImageRequest) => Promise<PanoramaImage>;
  /** A sample is null where the server has no terrain. Rejects when a tile cannot be loaded. */
  sampleTerrain: (points: LatLon[]) => Promise<(TerrainSample | null)[]>;
};
