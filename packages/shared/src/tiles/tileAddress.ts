import { getCircleBbox, fromMercator, toMercator, type Bbox, type LatLon } from "../geo";

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function formatTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

export function getTileAt(point: LatLon, z: number): TileAddress {
  const tileCount = 2 ** z;
  const { x, y } = toMercator(point);
  return { z, x: Math.min(tileCount - 1, Math.floor(x * tileCount)), y: Math.floor(y * tileCount) };
}

export function getTileBbox({ z, x, y }: TileAddress): Bbox {
  const tileCount = 2 ** z;
  const northWest = fromMercator({ x: x / tileCount, y: y / tileCount });
  const southEast = fromMercator({ x: (x + 1) / tileCount, y: (y + 1) / tileCount });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Lists the tiles that intersect `bbox`, row by row from the north-west. */
export function listTilesInBbox([west, south, east, north]: Bbox, z: number): TileAddress[] {
  const tileCount = 2 ** z;
  const first = getTileAt({ lat: north, lon: west }, z);
  const last = getTileAt({ lat: south, lon: east }, z);
  const columnCount = Math.min(tileCount, last.x - first.x + 1 + (west > east ? tileCount : 0));

  const tiles: TileAddress[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let column = 0; column < columnCount; column++) {
      tiles.push({ z, x: (first.x + column) % tileCount, y });
    }
  }
  return tiles;
}

/** Lists each tile within about `radiusM` of any of `points` once. */
export function listTilesAround(points: LatLon[], radiusM: number, z: number): TileAddress[] {
  const addresses = points.flatMap((point) => listTilesInBbox(getCircleBbox(point, radiusM), z));
  return [...new Map(addresses.map((address) => [formatTileKey(address), address])).values()];
}
