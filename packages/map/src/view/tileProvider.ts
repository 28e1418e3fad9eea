import type { LatLon } from "@toposcope/shared/geo";
import { clamp } from "@toposcope/shared/math";
import {
  createElevationLoader,
  getDeepestTerrainZoom,
  getTileWindow,
  TERRAIN_TILE_SIZE,
  encodeTerrarium,
  toGridPosition,
  type RgbaImage,
} from "@toposcope/shared/terrain";
import { getTileAt, type TileAddress, type TileReader } from "@toposcope/shared/tiles";

import { decodeImage } from "../image";
import type { MapState } from "../mapProtocol";
import { traceContours } from "../rasters/contours";
import { sampleClamped } from "../rasters/raster";
import { paintRelief } from "../rasters/relief";
import { smoothForShading } from "../rasters/smoothing";
import { paintSnowDepth, type SnowTileReader } from "../rasters/snowDepth";
import { createSteepnessLoader, paintSteepness } from "../rasters/steepness";
import { createSurfaceLoader } from "../rasters/surface";
import { getPalette } from "../style/palette";
import type { TileSourceId } from "../style/sources";
import { HeightField } from "./heightField";

export interface TileProvider {
  heightField: HeightField;
  /** Resolves to an image, or to an encoded vector tile. */
  loadTile: (
    sourceId: TileSourceId,
    address: TileAddress,
    state: MapState,
  ) => Promise<RgbaImage | ArrayBuffer>;
  /** Samples the terrain that the map shows at `zoom`. Null where it is missing or unavailable. */
  loadElevationM: (point: LatLon, zoom: number) => Promise<number | null>;
}

export function createTileProvider(
  readTile: TileReader,
  readSnowTile: SnowTileReader,
): TileProvider {
  const elevationLoader = createElevationLoader({ readTile, decodeImage });
  const loadSurface = createSurfaceLoader(elevationLoader);
  const loadSteepness = createSteepnessLoader(elevationLoader);
  const heightField = new HeightField();

  async function loadSmoothSurface(address: TileAddress) {
    const { elevationsM, haze } = await loadSurface(address);
    return { elevationsM: smoothForShading(elevationsM, address), haze };
  }

  async function loadTile(sourceId: TileSourceId, address: TileAddress, state: MapState) {
    switch (sourceId) {
      case "map":
      case "peaks":
        return new Uint8Array((await readTile(sourceId, address)) ?? []).buffer;
      case "contours":
        return traceContours(elevationLoader, address, state.unitSystem);
      case "mesh": {
        const { elevationsM } = await loadSurface(address);
        heightField.addTile(address, elevationsM);
        return encodeTerrarium(elevationsM, TERRAIN_TILE_SIZE);
      }
      case "hillshade":
        return encodeTerrarium((await loadSmoothSurface(address)).elevationsM, TERRAIN_TILE_SIZE);
      case "relief":
        return paintRelief(await loadSmoothSurface(address), address, getPalette(state));
      case "steepness":
        return paintSteepness(await loadSteepness(address, state.steepnessFilter));
      case "snowDepth":
        return paintSnowDepth(readSnowTile, address);
    }
  }

  async function loadElevationM(point: LatLon, zoom: number) {
    const z = clamp(Math.floor(zoom) - 1, 0, getDeepestTerrainZoom(point.lat));
    const address = getTileAt(point, z);
    const elevationsM = await elevationLoader.loadTile(address).catch(() => null);
    if (!elevationsM) return null;

    const { column, row } = toGridPosition(getTileWindow(address, 0), point);
    const elevationM = sampleClamped(elevationsM, TERRAIN_TILE_SIZE, column, row);
    return Number.isNaN(elevationM) ? null : elevationM;
  }

  return { heightField, loadTile, loadElevationM };
}
