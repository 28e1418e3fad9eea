import { Map as MapLibreMap, type MapSourceDataEvent } from "maplibre-gl";

const MAX_REPAINT_DELAY_MS = 2000;

/**
 * A map that draws the tiles of a resting view together. MapLibre draws a frame for each tile that
 * arrives, and in 3D that frame redraws every terrain texture that the tile overlaps.
 */
export class BatchingMap extends MapLibreMap {
  private isFiringTileEvent = false;
  private isGroundDrawn = false;
  private timerId: number | undefined;

  /** Resolves once the ground shows, which can be long before every tile has loaded. */
  async waitUntilDrawn(): Promise<void> {
    do await this.once("render");
    while (!this.isGroundLoaded());
    this.isGroundDrawn = true;
  }

  /** Requests a frame for the last tile of the view, or after a delay for an earlier one. */
  scheduleTileRepaint(): void {
    if (this.areTilesLoaded()) this.requestFrame();
    else if (this.isGroundDrawn || this.isGroundLoaded()) {
      this.timerId ??= window.setTimeout(() => this.requestFrame(), MAX_REPAINT_DELAY_MS);
    }
  }

  override fire(...args: Parameters<MapLibreMap["fire"]>): this {
    const { type, source } = args[0] as Partial<MapSourceDataEvent>;
    // GeoJSON sources hold the user's own lines, which must not wait for other tiles.
    const isUrgent = source?.type === "geojson" && this.isGroundDrawn;
    this.isFiringTileEvent = type === "data" && source !== undefined && !isUrgent;
    super.fire(...args);
    this.isFiringTileEvent = false;
    return this;
  }

  override triggerRepaint(): void {
    if (this.isFiringTileEvent) this.scheduleTileRepaint();
    else this.requestFrame();
  }

  private requestFrame(): void {
    window.clearTimeout(this.timerId);
    this.timerId = undefined;
    super.triggerRepaint();
  }

  private isGroundLoaded(): boolean {
    return Boolean(this.getSource("relief")?.loaded()) && this.isSourceLoaded("relief");
  }
}
