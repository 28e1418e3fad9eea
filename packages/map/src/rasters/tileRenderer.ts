import type { LatLon } from "@toposcope/shared/geo";
import { clamp } from "@toposcope/shared/math";
import {
  createElevationLoader,
  encodeTerrarium,
  getDeepestTerrainZoom,
  getTileWindow,
  TERRAIN_TILE_SIZE,
  toGridPosition,
  type ImageDecoder,
  type RgbaImage,
} from "@toposcope/shared/terrain";
import { getTileAt, type TileAddress, type TileReader } from "@toposcope/shared/tiles";
import type { UnitSystem } from "@toposcope/shared/units";

import type { SendRequest, TileRequest } from "../bridge";
import type { SteepnessFilter } from "../mapProtocol";
import type { Palette } from "../style/palette";
import { traceContours } from "./contours";
import { sampleClamped } from "./raster";
import { paintRelief } from "./relief";
import { smoothForShading } from "./smoothing";
import { paintSnowDepth, type SnowTileReader } from "./snowDepth";
import { createSteepnessLoader, paintSteepness } from "./steepness";
import { createSurfaceLoader } from "./surface";

interface ImageRequest {
  sourceId: "mesh" | "hillshade" | "relief" | "steepness" | "snowDepth";
  address: TileAddress;
  palette: Palette;
  steepnessFilter: SteepnessFilter | null;
}

/** The methods that the raster worker serves to the page. */
export interface TileRenderer {
  renderImage: (request: ImageRequest) => Promise<RgbaImage>;
  traceContours: (request: {
    address: TileAddress;
    unitSystem: UnitSystem;
  }) => Promise<ArrayBuffer>;
  loadElevationM: (request: { point: LatLon; zoom: number }) => Promise<number | null>;
}

/** The methods that the page serves to the raster worker. */
export interface TileInputs {
  readTile: (request: TileRequest) => ReturnType<TileReader>;
  readSnowTile: SnowTileReader;
  /** A worker has no canvas on iOS 15. */
  decodeImage: ImageDecoder;
}

export function createTileRenderer(requestInput: SendRequest<TileInputs>): TileRenderer {
  const elevationLoader = createElevationLoader({
    readTile: (kind, address) => requestInput("readTile", { kind, address }),
    decodeImage: (bytes) => requestInput("decodeImage", bytes),
  });
  const loadSurface = createSurfaceLoader(elevationLoader);
  const loadSteepness = createSteepnessLoader(elevationLoader);

  async function loadSmoothSurface(address: TileAddress) {
    const { elevationsM, haze } = await loadSurface(address);
    return { elevationsM: smoothForShading(elevationsM, address), haze };
  }

  return {
    async renderImage({ sourceId, address, palette, steepnessFilter }) {
      switch (sourceId) {
        case "mesh":
          return encodeTerrarium((await loadSurface(address)).elevationsM, TERRAIN_TILE_SIZE);
        case "hillshade":
          return encodeTerrarium((await loadSmoothSurface(address)).elevationsM, TERRAIN_TILE_SIZE);
        case "relief":
          return paintRelief(await loadSmoothSurface(address), address, palette);
        case "steepness":
          return paintSteepness(await loadSteepness(address, steepnessFilter));
        case "snowDepth":
          return paintSnowDepth((tile) => requestInput("readSnowTile", tile), address);
      }
    },

    traceContours: ({ address, unitSystem }) => traceContours(elevationLoader, address, unitSystem),

    async loadElevationM({ point, zoom }) {
      const z = clamp(Math.floor(zoom) - 1, 0, getDeepestTerrainZoom(point.lat));
      const address = getTileAt(point, z);
      const elevationsM = await elevationLoader.loadTile(address).catch(() => null);
      if (!elevationsM) return null;

      const { column, row } = toGridPosition(getTileWindow(address, 0), point);
      const elevationM = sampleClamped(elevationsM, TERRAIN_TILE_SIZE, column, row);
      return Number.isNaN(elevationM) ? null : elevationM;
    },
  };
}
