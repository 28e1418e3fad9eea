import { toByteArray } from "base64-js";

import type { FlyoverPath } from "../api";
import { planFlyover, type FlyoverPlanRequest } from "../flyover";
import type { LatLon } from "../geo";
import { createGpxReader, type GpxReader } from "../gpx";
import {
  computeHorizons,
  computePanorama,
  loadPeakCatalog,
  loadScene,
  renderAerialView,
  renderImage,
  type AerialView,
  type Panorama,
  type PanoramaImage,
  type PanoramaImageRequest,
  type Scene,
  type Summit,
} from "../panorama";
import {
  completeAnalysis,
  readRouteGpx,
  type ImportedRoute,
  type PlannedRoute,
  type RoutePlan,
  type RouteRequest,
  type SnapRequest,
  type TerrainSampler,
  type Waypoint,
} from "../route";
import { Router } from "../routing";
import {
  ALIGNMENT_VISIBILITIES_M,
  alignSkyline,
  type Alignment,
  type FrameGeometry,
} from "../skyline";
import {
  createElevationLoader,
  sampleTerrain,
  type ElevationLoader,
  type ImageDecoder,
  type RgbaImage,
  type TerrainSample,
} from "../terrain";
import type { TileReader } from "../tiles";
import { readTrackGpx, type ImportedTrack } from "../tracking";

export interface AlignmentRequest extends FrameGeometry {
  viewpoint: LatLon;
  /** A JPEG or PNG file without EXIF rotation. */
  imageBase64: string;
}

/** The computations that run in the terrain page. Each takes and returns one JSON value. */
export type TerrainService = {
  /** Tiles that cannot be loaded are reported in the result, and retried by the next call. */
  computePanorama: (viewpoint: LatLon) => Promise<Panorama>;
  renderPanoramaImage: (request: PanoramaImageRequest) => Promise<PanoramaImage>;
  alignSkyline: (request: AlignmentRequest) => Promise<Alignment>;
  /** Resolves to null where the server has no terrain. */
  renderAerialView: (summits: Summit[]) => Promise<AerialView | null>;
  /** A sample is null where the server has no terrain. Rejects when a tile cannot be loaded. */
  sampleTerrain: (points: LatLon[]) => Promise<(TerrainSample | null)[]>;
  /** Rejects with a `RoutingError`. Legs that the previous request had are not recomputed. */
  planRoute: (request: RouteRequest) => Promise<PlannedRoute>;
  /** Moves a waypoint onto the trail network as `planRoute` would. */
  snapWaypoint: (request: SnapRequest) => Promise<Waypoint>;
  readRouteGpx: GpxReader<ImportedRoute>;
  readTrackGpx: GpxReader<ImportedTrack>;
  /** Resolves to null when none of the terrain that `plan` lacks is available. */
  completeAnalysis: (plan: RoutePlan) => Promise<RoutePlan | null>;
  planFlyover: (request: FlyoverPlanRequest) => Promise<FlyoverPath>;
};

export interface TerrainServiceOptions {
  readTile: TileReader;
  decodeImage: ImageDecoder;
  /** Resolves to a `data:` URI in a format that keeps transparency. */
  encodeImage: (image: RgbaImage) => Promise<string>;
}

export function createTerrainService({
  readTile,
  decodeImage,
  encodeImage,
}: TerrainServiceOptions): TerrainService {
  const loader = createElevationLoader({ readTile, decodeImage });
  const sampleAvailableTerrain = createTolerantSampler(loader);
  const router = new Router(readTile, sampleAvailableTerrain);
  let latestScene: { viewpoint: LatLon; scene: Promise<Scene> } | null = null;

  function reloadScene({ lat, lon }: LatLon): Promise<Scene> {
    latestScene = { viewpoint: { lat, lon }, scene: loadScene(loader, { lat, lon }) };
    return latestScene.scene;
  }

  function getScene(viewpoint: LatLon): Promise<Scene> {
    if (
      latestScene?.viewpoint.lat !== viewpoint.lat ||
      latestScene.viewpoint.lon !== viewpoint.lon
    ) {
      return reloadScene(viewpoint);
    }
    return latestScene.scene;
  }

  return {
    async computePanorama(viewpoint) {
      const [scene, catalog] = await Promise.all([
        reloadScene(viewpoint),
        loadPeakCatalog(readTile, viewpoint),
      ]);
      return computePanorama(scene, catalog);
    },
    async renderPanoramaImage({ viewpoint, bounds, magnification }) {
      const image = renderImage(await getScene(viewpoint), bounds, magnification);
      return { bounds, uri: await encodeImage(image) };
    },
    async alignSkyline({ viewpoint, imageBase64, ...geometry }) {
      const image = await decodeImage(toByteArray(imageBase64));
      const horizons = computeHorizons(await getScene(viewpoint), ALIGNMENT_VISIBILITIES_M);
      return alignSkyline(image, geometry, horizons);
    },
    renderAerialView: (summits) => renderAerialView(loader, summits, encodeImage),
    sampleTerrain: (points) => sampleTerrain(loader, points),
    planRoute: (request) => router.planRoute(request),
    snapWaypoint: (request) => router.snapWaypoint(request),
    readRouteGpx: createGpxReader((text) => readRouteGpx(text, sampleAvailableTerrain)),
    readTrackGpx: createGpxReader(readTrackGpx),
    completeAnalysis: (plan) => completeAnalysis(plan, sampleAvailableTerrain),
    planFlyover: (request) => planFlyover(loader, request),
  };
}

/** Treats a tile that cannot be loaded as missing terrain, which a route reports by its length. */
function createTolerantSampler(loader: ElevationLoader): TerrainSampler {
  const tolerantLoader: ElevationLoader = {
    ...loader,
    loadPaddedTile: (address, padding) => loader.loadPaddedTile(address, padding).catch(() => null),
  };
  return (points) => sampleTerrain(tolerantLoader, points);
}
