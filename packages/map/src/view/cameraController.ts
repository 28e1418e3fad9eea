import { toMercator, type LatLon } from "@toposcope/shared/geo";
import type { Map as MapLibreMap } from "maplibre-gl";

import { DEFAULT_PITCH_DEG, type CameraMove, type FitOptions, type MapState } from "../mapProtocol";
import { findFittingZoom, getPointsCenter } from "./fitCamera";
import type { TileProvider } from "./tileProvider";
import { readViewport } from "./viewport";

const EASE_DURATION_MS = 700;
const MAX_FIT_ZOOM = 15;
const MAX_FIT_POINT_COUNT = 200;
const CENTER_ELEVATION_TOLERANCE_M = 10;
export const MAX_PITCH_DEG = 80;

export class CameraController {
  /** The target of the running move, which a further move completes rather than abandons. */
  private target: CameraMove = {};
  private isCommanded = true;

  constructor(
    private readonly map: MapLibreMap,
    private readonly tiles: TileProvider,
    private readonly getState: () => MapState,
  ) {
    map.on("movestart", ({ originalEvent }) => {
      if (originalEvent) this.isCommanded = false;
    });
    map.on("sourcedata", ({ sourceId, isSourceLoaded }) => {
      if (sourceId === "mesh" && isSourceLoaded) this.clampCenterToGround();
    });
  }

  /** Holds the centre on the ground until the mesh has loaded; at sea level it sees other tiles. */
  setInitialElevation(elevationM: number): void {
    this.map.setCenterClampedToGround(false);
    this.map.setCenterElevation(elevationM);
  }

  moveCamera({ durationMs = EASE_DURATION_MS, ...move }: CameraMove): void {
    const { is3d, padding } = this.getState();
    this.target = this.isCommanded && this.map.isMoving() ? { ...this.target, ...move } : move;
    this.isCommanded = true;

    const { center, zoom, bearingDeg, pitchDeg } = {
      ...readViewport(this.map).camera,
      ...this.target,
    };
    const options = { center, zoom, bearing: bearingDeg, pitch: is3d ? pitchDeg : 0, padding };
    // Easing to a place off screen would load every tile on the way.
    const isJump = durationMs === 0 || !this.map.getBounds().contains(center);
    if (isJump) this.map.jumpTo(options);
    else this.map.easeTo({ ...options, duration: durationMs });
  }

  applyViewMode(): void {
    this.map.setMaxPitch(MAX_PITCH_DEG);
    this.moveCamera({ pitchDeg: DEFAULT_PITCH_DEG });
  }

  async fitPoints(points: LatLon[], options: FitOptions): Promise<void> {
    if (points.length === 0) return;
    const { maxZoom = MAX_FIT_ZOOM, durationMs, ...orientation } = options;
    const stride = Math.ceil(points.length / MAX_FIT_POINT_COUNT);
    const samples = points.filter(
      (_, index) => index % stride === 0 || index === points.length - 1,
    );
    const center = getPointsCenter(samples);

    const findZoom = (centerElevationM: number, elevationsM: number[]) => {
      const viewport = readViewport(this.map);
      const { is3d, padding } = this.getState();
      const camera = { ...viewport.camera, ...orientation, center, zoom: maxZoom };
      if (!is3d) camera.pitchDeg = 0;
      return findFittingZoom(
        { ...viewport, camera, centerElevationM, padding },
        samples.map((point, index) => ({
          ...toMercator(point),
          elevationM: elevationsM[index] ?? 0,
        })),
      );
    };

    let zoom = findZoom(0, []);
    if (this.getState().is3d) {
      const [centerElevationM = 0, ...elevationsM] = await Promise.all(
        [center, ...samples].map(
          async (point) => (await this.tiles.loadElevationM(point, zoom)) ?? 0,
        ),
      );
      zoom = findZoom(centerElevationM, elevationsM);
    }
    this.moveCamera({ ...orientation, center, zoom, durationMs });
  }

  /** After `easeTo`, MapLibre keeps the centre at the elevation that it knew during the move. */
  private clampCenterToGround(): void {
    if (this.getState().flyover) return;
    this.map.setCenterClampedToGround(true);
    if (!this.isCommanded || this.map.isMoving()) return;
    const elevationM = this.map.queryTerrainElevation(this.map.getCenter()) ?? 0;
    if (Math.abs(elevationM - this.map.getCenterElevation()) > CENTER_ELEVATION_TOLERANCE_M) {
      this.map.setCenterElevation(elevationM);
    }
  }
}
