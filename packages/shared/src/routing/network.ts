import { getCircleBbox, type LatLon } from "../geo";
import { RoutingError } from "../route";
import {
  formatTileKey,
  getTileAt,
  listTilesInBbox,
  ROUTING_TILE_ZOOM,
  type TileReader,
} from "../tiles";
import type { CostModel } from "./costModel";
import { EdgeIndex, type EdgeFilter, type NetworkPoint } from "./edgeIndex";
import { RoutingGraph } from "./graph";
import { decodeRoutingTile, getTileAddress, getTileId } from "./routingTile";

/** A lookup widens in these steps, so that a point near a trail reads few tiles and edges. */
const LOOKUP_RADII_M = [250, 2000];

/** The trail network, which loads its tiles on demand. */
export class RoutingNetwork {
  readonly graph = new RoutingGraph();
  /** Null for a tile without edges. */
  private readonly edgeIndexes = new Map<number, EdgeIndex | null>();
  private readonly tileErrors = new Map<number, unknown>();

  constructor(private readonly readTile: TileReader) {}

  get tileCount(): number {
    return this.edgeIndexes.size;
  }

  /** Lets `loadTiles` read the tiles that failed again. */
  clearTileErrors(): void {
    this.tileErrors.clear();
  }

  /** Reads the tiles that are neither loaded nor failed. Resolves to false when there are none. */
  async loadTiles(tileIds: Iterable<number>): Promise<boolean> {
    const newTileIds = [...new Set(tileIds)].filter(
      (tileId) => !this.edgeIndexes.has(tileId) && !this.tileErrors.has(tileId),
    );
    const results = await Promise.allSettled(
      newTileIds.map((tileId) => this.readTile("routing", getTileAddress(tileId))),
    );
    results.forEach((result, index) => {
      if (result.status === "fulfilled") this.addTile(newTileIds[index]!, result.value);
      else this.tileErrors.set(newTileIds[index]!, result.reason);
    });
    return newTileIds.length > 0;
  }

  /** Throws a `RoutingError` when one of the tiles failed to load. */
  assertTilesReadable(tileIds: Iterable<number>): void {
    const tileId = [...tileIds].find((id) => this.tileErrors.has(id));
    if (tileId === undefined) return;
    const tileKey = formatTileKey(getTileAddress(tileId));
    const message = `Cannot read routing tile ${tileKey}: ${String(this.tileErrors.get(tileId))}`;
    throw new RoutingError("TileUnavailableError", message);
  }

  /** Finds the nearest point within 2 km on an edge that `model` allows in some direction. */
  async findNearestPoint(
    center: LatLon,
    model: CostModel,
    acceptsEdge: EdgeFilter = () => true,
  ): Promise<NetworkPoint | null> {
    const isCandidate = (edge: number) => {
      const { flags } = this.graph.getArcStretch(2 * edge);
      return (model.allowsWay(flags, true) || model.allowsWay(flags, false)) && acceptsEdge(edge);
    };
    for (const radiusM of LOOKUP_RADII_M) {
      const tileIds = listTileIdsAround(center, radiusM);
      await this.loadTiles(tileIds);
      this.assertTilesReadable([getTileId(getTileAt(center, ROUTING_TILE_ZOOM))]);
      const [nearest] = tileIds
        .flatMap(
          (id) => this.edgeIndexes.get(id)?.listNearbyPoints(center, radiusM, isCandidate) ?? [],
        )
        .sort((a, b) => a.distanceM - b.distanceM);
      if (nearest) return nearest;
    }
    return null;
  }

  private addTile(tileId: number, bytes: Uint8Array | null): void {
    const tile = bytes && decodeRoutingTile(tileId, bytes);
    this.edgeIndexes.set(tileId, tile && new EdgeIndex(tile, this.graph.addTile(tile)));
  }
}

export function listTileIdsAround(center: LatLon, radiusM: number): number[] {
  return listTilesInBbox(getCircleBbox(center, radiusM), ROUTING_TILE_ZOOM).map(getTileId);
}
