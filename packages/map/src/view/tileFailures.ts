import {
  formatTileKey,
  getTileAt,
  type TileAddress,
  type TileReader,
} from "@toposcope/shared/tiles";

import type { MapCamera } from "../mapProtocol";

const MAX_TILE_ZOOM = 14;
const ZOOM_TOLERANCE = 2;

/** Remembers the tiles whose latest read failed. */
export class TileFailures {
  private readonly addresses = new Map<string, TileAddress>();

  get isEmpty(): boolean {
    return this.addresses.size === 0;
  }

  observeReader(readTile: TileReader): TileReader {
    return (kind, address) => {
      const key = `${kind}/${formatTileKey(address)}`;
      this.addresses.delete(key);
      return readTile(kind, address).catch((error: unknown) => {
        this.addresses.set(key, address);
        throw error;
      });
    };
  }

  /** Ignores failures toward the horizon, which lies outside almost every offline region. */
  affectsCenter({ center, zoom }: MapCamera): boolean {
    return [...this.addresses.values()].some(
      (address) =>
        Math.abs(address.z - Math.min(zoom, MAX_TILE_ZOOM)) <= ZOOM_TOLERANCE &&
        formatTileKey(getTileAt(center, address.z)) === formatTileKey(address),
    );
  }

  clear(): void {
    this.addresses.clear();
  }
}
