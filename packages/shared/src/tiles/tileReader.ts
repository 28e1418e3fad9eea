import type { TileAddress } from "./tileAddress";

/** The second segment of a tile's API path: `/tiles/{kind}/{z}/{x}/{y}`. */
export type TileKind = "terrain" | "map" | "peaks" | "catalog" | "routing";

export const CATALOG_TILE_ZOOM = 9;
export const ROUTING_TILE_ZOOM = 12;

/**
 * Resolves to a tile's response body, or to null when the server has no tile at that address.
 * Rejects when the tile is not stored on the phone and the server cannot be reached.
 */
export type TileReader = (kind: TileKind, address: TileAddress) => Promise<Uint8Array | null>;
