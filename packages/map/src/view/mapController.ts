import { toMercator, type LatLon } from "@toposcope/shared/geo";
import type { GeoJSONSource } from "maplibre-gl";

import type { Endpoint } from "../bridge";
import { LabelOverlay } from "../labels/labelOverlay";
import { createScene, type Scene } from "../labels/scene";
import { toAreaCollection } from "../layers/areas";
import { LINE_SOURCE_IDS, toLineCollection } from "../layers/lines";
import {
  DEFAULT_PITCH_DEG,
  type MapAppMethods,
  type MapCamera,
  type MapEvent,
  type MapSelection,
  type MapState,
  type ScreenPoint,
} from "../mapProtocol";
import { createLayers, createStyle } from "../style/createStyle";
import { getPalette } from "../style/palette";
import { createTileSources } from "../style/sources";
import { createAppTiles, type AppTiles } from "./appTiles";
import type { BatchingMap } from "./batchingMap";
import { CameraController } from "./cameraController";
import { createMap } from "./createMap";
import { findLine } from "./findLine";
import { FlyoverPlayer } from "./flyoverPlayer";
import { listenForCameraChanges, listenForPresses } from "./gestures";
import { MarkerOverlay } from "./markers";
import { registerTileProtocol } from "./tileProtocol";
import { readView, readViewport, toLatLon } from "./viewport";

function applyPageColors(state: MapState): void {
  document.body.dataset.colorScheme = state.colorScheme;
  document.body.style.background = getPalette(state).fog;
}

/** Keeps a MapLibre map, its labels and its markers in line with a `MapState`. */
export class MapController {
  readonly camera: CameraController;
  /** MapLibre drops its style with the context, after which most of its methods throw. */
  isContextLost = false;
  private readonly map: BatchingMap;
  private readonly labels: LabelOverlay;
  private readonly markers: MarkerOverlay;
  private readonly flyoverPlayer: FlyoverPlayer;
  private retryCount = 0;

  static async start(app: Endpoint<MapAppMethods, MapEvent>, state: MapState, camera: MapCamera) {
    const tiles = createAppTiles(app);
    const elevationM = state.is3d ? await tiles.loadElevationM(camera.center, camera.zoom) : null;
    const controller = new MapController(app, tiles, state, camera);
    await controller.map.once("style.load");
    if (elevationM !== null) controller.camera.setInitialElevation(elevationM);
    controller.markers.applyState(state);
    controller.flyoverPlayer.showCurrentFrame();
    return controller;
  }

  private constructor(
    private readonly app: Endpoint<MapAppMethods, MapEvent>,
    private readonly tiles: AppTiles,
    private state: MapState,
    camera: MapCamera,
  ) {
    const getState = () => this.state;
    applyPageColors(state);
    registerTileProtocol(tiles, getState, () => this.handleTileFailure());
    this.map = createMap(state, camera);
    this.camera = new CameraController(this.map, this.tiles, getState);
    this.labels = new LabelOverlay(this.map, getState, () => this.getScene());
    this.markers = new MarkerOverlay(this.map, {
      getScene: () => this.getScene(),
      findGroundPoint: (point) => this.findGroundPoint(point),
      emitEvent: app.emitEvent,
    });
    this.flyoverPlayer = new FlyoverPlayer(this.map, getState, () => this.getScene());
    this.forwardEvents();
  }

  updateState(changes: Partial<MapState>): void {
    const hasChanged = (...keys: (keyof MapState)[]) => keys.some((key) => key in changes);
    const state = (this.state = { ...this.state, ...changes });

    if (hasChanged("colorScheme")) applyPageColors(state);
    for (const id of LINE_SOURCE_IDS) {
      if (hasChanged(id)) this.getSource(id).setData(toLineCollection(state[id]));
    }
    if (hasChanged("areas")) this.getSource("areas").setData(toAreaCollection(state.areas));
    if (hasChanged("markers", "position", "selection")) this.markers.applyState(state);
    if (
      hasChanged("colorScheme", "unitSystem", "is3d", "layers", "steepnessFilter", "selection") ||
      this.hasStaleLayers()
    ) {
      this.applyStyle();
    }
    if (hasChanged("is3d")) this.camera.moveCamera({ pitchDeg: DEFAULT_PITCH_DEG });
    if (state.flyover) this.flyoverPlayer.showCurrentFrame();
    else if (hasChanged("padding")) this.camera.moveCamera({});
    if (hasChanged("unitSystem", "layers", "selection", "coveredRects")) {
      this.labels.invalidateCandidates();
      this.labels.updatePlacement();
    }
    if (hasChanged("markers", "position")) this.labels.schedulePlacement();
  }

  projectPoint(point: LatLon): ScreenPoint | null {
    return this.getScene().projectPoint(toMercator(point));
  }

  retryFailedTiles(): void {
    if (!this.tiles.resetFailures()) return;
    // MapLibre 5.24 throws on drawing a failed raster tile during `refreshTiles`, because the tile
    // has no texture. Raster sources reload through a new URL instead.
    this.retryCount++;
    this.applyStyle();
    for (const [sourceId, { type }] of Object.entries(createTileSources(this.state))) {
      if (type !== "raster") this.map.refreshTiles(sourceId);
    }
  }

  private forwardEvents(): void {
    const { map, app } = this;
    const pressTargets = {
      findGroundPoint: (point: ScreenPoint) => this.findGroundPoint(point),
      findTapTarget: (point: ScreenPoint) => this.findTapTarget(point),
    };
    listenForPresses(map, pressTargets, app.emitEvent);
    listenForCameraChanges(map, (event) => {
      // Each frame of a flyover is a complete move, and the app already knows them all.
      if (!this.state.flyover) app.emitEvent(event);
    });
    map.on("render", () => document.body.setAttribute("aria-busy", "true"));
    map.on("webglcontextlost", () => this.handleContextLoss());
    void map.waitUntilDrawn().then(() => app.emitEvent({ type: "drawn" }));
    map.on("idle", () => void this.reportIdle());
    map.on("error", (event) => {
      // A vector tile fails in a worker, possibly after the frame that the tile protocol requested.
      if ("tile" in event) this.handleTileFailure();
      else console.error(event.error);
    });
    map.on("pitchend", () => {
      if (!this.state.is3d && map.getTerrain()) this.applyStyle();
    });
  }

  /** A failed tile schedules no frame, and MapLibre reports idle only after a frame. */
  private handleTileFailure(): void {
    if (!this.isContextLost) this.map.scheduleTileRepaint();
  }

  /** Stops everything that uses the map, until the app has replaced the page. */
  private handleContextLoss(): void {
    this.isContextLost = true;
    this.labels.cancelPlacement();
    this.map.getCanvasContainer().remove();
    this.app.emitEvent({ type: "contextLost" });
  }

  private async reportIdle(): Promise<void> {
    this.labels.updatePlacement();
    document.body.setAttribute("aria-busy", "false");
    const view = readView(this.map);
    const elevationM = await this.tiles.loadElevationM(view.camera.center, view.camera.zoom);
    const status = {
      hasFailedTiles: this.tiles.hasFailedTiles(view.camera),
      hasTerrainAtCenter: elevationM !== null,
    };
    this.app.emitEvent({ type: "idle", view, status });
  }

  /** The terrain stays raised until a switch to 2D has levelled the camera. */
  private applyStyle(): void {
    const is3d = this.state.is3d || this.map.getPitch() > 0;
    const style = createStyle({ ...this.state, is3d }, this.retryCount);
    // The style diff of MapLibre 5.24 throws when the terrain is among the differences.
    if (is3d !== Boolean(this.map.getTerrain())) this.map.setTerrain(style.terrain ?? null);
    this.map.setStyle(style, { validate: false });
  }

  private hasStaleLayers(): boolean {
    const layerIds = createLayers(this.state).map(({ id }) => id);
    return layerIds.join() !== this.map.getLayersOrder().join();
  }

  private getSource(sourceId: "lines" | "liveLines" | "areas"): GeoJSONSource {
    return this.map.getSource<GeoJSONSource>(sourceId)!;
  }

  private getScene(): Scene {
    const hasTerrain = Boolean(this.map.getTerrain());
    return createScene(readViewport(this.map), (point) =>
      hasTerrain ? this.tiles.heightField.getElevationM(point) : 0,
    );
  }

  /** For a point in the sky, `unproject` returns ground behind the camera. */
  private findGroundPoint({ x, y }: ScreenPoint): LatLon | null {
    const point = toLatLon(this.map.unproject([x, y]));
    return this.projectPoint(point) && point;
  }

  private findTapTarget(point: ScreenPoint): MapSelection | null {
    return (
      this.labels.findFeature(point) ??
      findLine(this.map, this.getScene(), this.state.layers, point)
    );
  }
}
