import { createRemoteTileReader, type Endpoint } from "../bridge";
import type { MapAppMethods, MapEvent } from "../mapProtocol";
import { createTileProvider, type TileProvider } from "./tileProvider";

export interface AppTiles extends TileProvider {
  /** The kinds of data of which a read has failed. A retry clears the set. */
  failures: Set<"tiles" | "snow">;
}

/** Creates a tile provider that reads from the app. */
export function createAppTiles(app: Endpoint<MapAppMethods, MapEvent>): AppTiles {
  const readTile = createRemoteTileReader(app);
  const failures: AppTiles["failures"] = new Set();

  const provider = createTileProvider(
    (kind, address) =>
      readTile(kind, address).catch((error: unknown) => {
        failures.add("tiles");
        throw error;
      }),
    (address) =>
      app.request("readSnowTile", address).catch(() => {
        failures.add("snow");
        return null;
      }),
  );
  return { ...provider, failures };
}
