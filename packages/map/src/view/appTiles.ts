import { createRemoteTileReader, type Endpoint } from "../bridge";
import type { MapAppMethods, MapCamera, MapEvent } from "../mapProtocol";
import { TileFailures } from "./tileFailures";
import { createTileProvider, type TileProvider } from "./tileProvider";

export interface AppTiles extends TileProvider {
  hasFailedTiles: (camera: MapCamera) => boolean;
  /** Forgets every failed read, and returns whether there was one. */
  resetFailures: () => boolean;
}

/** Creates a tile provider that reads from the app. */
export function createAppTiles(app: Endpoint<MapAppMethods, MapEvent>): AppTiles {
  const failures = new TileFailures();
  let hasSnowFailure = false;

  const provider = createTileProvider(
    failures.observeReader(createRemoteTileReader(app)),
    (address) =>
      app.request("readSnowTile", address).catch(() => {
        hasSnowFailure = true;
        return null;
      }),
  );

  return {
    ...provider,
    hasFailedTiles: (camera) => failures.affectsCenter(camera),
    resetFailures() {
      const hadFailures = hasSnowFailure || !failures.isEmpty;
      hasSnowFailure = false;
      failures.clear();
      return hadFailures;
    },
  };
}
