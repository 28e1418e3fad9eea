import type { TileAddress, TileKind, TileReader } from "@toposcope/shared/tiles";
import { fromByteArray, toByteArray } from "base64-js";

export interface TileRequest {
  kind: TileKind;
  address: TileAddress;
}

/** The methods that the app serves to every page. */
export interface TileMethods {
  /** A `TileReader` whose result is base64 text. */
  readTile: (request: TileRequest) => Promise<string | null>;
}

/** App side: serves `readTile` to a page. */
export function createTileMethods(readTile: TileReader): TileMethods {
  return {
    async readTile({ kind, address }) {
      const body = await readTile(kind, address);
      return body && fromByteArray(body);
    },
  };
}

/** Page side: reads tiles from the app. */
export function createRemoteTileReader(app: {
  request: (method: "readTile", request: TileRequest) => Promise<string | null>;
}): TileReader {
  return async (kind, address) => {
    const body = await app.request("readTile", { kind, address });
    return body === null ? null : toByteArray(body);
  };
}
