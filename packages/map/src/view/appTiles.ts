import type { LatLon } from "@toposcope/shared/geo";
import { decodeTerrarium, type RgbaImage } from "@toposcope/shared/terrain";
import type { TileAddress } from "@toposcope/shared/tiles";

import { createRemoteTileReader, type Endpoint } from "../bridge";
import { decodeImage } from "../image";
import type { MapAppMethods, MapCamera, MapEvent, MapState } from "../mapProtocol";
import { startRasterWorker } from "../rasters/startWorker";
import { getPalette } from "../style/palette";
import type { TileSourceId } from "../style/sources";
import { HeightField } from "./heightField";
import { TileFailures } from "./tileFailures";

/** The map's tiles, which are read from the app or computed from its terrain. */
export interface AppTiles {
  heightField: HeightField;
  /** Resolves to an image, or to an encoded vector tile. */
  loadTile: (
    sourceId: TileSourceId,
    address: TileAddress,
    state: MapState,
  ) => Promise<RgbaImage | ArrayBuffer>;
  /** Samples the terrain that the map shows at `zoom`. Null where it is missing or unavailable. */
  loadElevationM: (point: LatLon, zoom: number) => Promise<number | null>;
  hasFailedTiles: (camera: MapCamera) => boolean;
  /** Forgets every failed read, and returns whether there was one. */
  resetFailures: () => boolean;
}

export function createAppTiles(app: Endpoint<MapAppMethods, MapEvent>): AppTiles {
  const heightField = new HeightField();
  const failures = new TileFailures();
  let hasSnowFailure = false;

  const readTile = failures.observeReader(createRemoteTileReader(app));
  const requestFromWorker = startRasterWorker({
    decodeImage,
    readTile: ({ kind, address }) => readTile(kind, address),
    readSnowTile: (address) =>
      app.request("readSnowTile", address).catch(() => {
        hasSnowFailure = true;
        return null;
      }),
  });

  return {
    heightField,
    async loadTile(sourceId, address, state) {
      const { steepnessFilter, unitSystem } = state;
      if (sourceId === "map" || sourceId === "peaks") {
        return new Uint8Array((await readTile(sourceId, address)) ?? []).buffer;
      }
      if (sourceId === "contours")
        return requestFromWorker("traceContours", { address, unitSystem });

      const request = { sourceId, address, palette: getPalette(state), steepnessFilter };
      const image = await requestFromWorker("renderImage", request);
      if (sourceId === "mesh") heightField.addTile(address, decodeTerrarium(image));
      return image;
    },
    loadElevationM: (point, zoom) => requestFromWorker("loadElevationM", { point, zoom }),
    hasFailedTiles: (camera) => failures.affectsCenter(camera),
    resetFailures() {
      const hadFailures = hasSnowFailure || !failures.isEmpty;
      hasSnowFailure = false;
      failures.clear();
      return hadFailures;
    },
  };
}
