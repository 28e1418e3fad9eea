import { getDistanceM, toMercator, type LatLon } from "@toposcope/shared/geo";
import type { Map as MapLibreMap } from "maplibre-gl";

import type { CameraMove, FitOptions, MapState } from "../mapProtocol";
import type { AppTiles } from "./appTiles";
import { findFittingZoom, getPointsCenter } from "./fitCamera";
import { findUnobstructedPitchDeg, getMaxPitchDeg } from "./pitchLimit";
import { readViewport } from "./viewport";

const EASE_DURATION_MS = 700;
const MAX_FIT_ZOOM = 15;
const CENTER_ELEVATION_TOLERANCE_M = 10;
const MAX_CENTERED_POSITION_OFFSET_M = 100;

export class CameraController {
  /** The target of the running move, which a further move completes rather than abandons. */
  private target: CameraMove = {};
  private isCommanded = true;

  constructor(
    private readonly map: MapLibreMap,
    private readonly tiles: AppTiles,
    private readonly getState: () => MapState,
  ) {
    map.on("movestart", ({ originalEvent }) => {
      if (originalEvent) this.isCommanded = false;
    });
    map.on("idle", () => this.adjustToMesh());
    map.on("pitchend", () => this.applyPitchLimit());
    map.on("sourcedata", ({ sourceId, isSourceLoaded }) => {
      if (sourceId === "mesh" && isSourceLoaded) this.adjustToMesh();
    });
  }

  /** Holds the centre on the ground until the mesh has loaded; at sea level it sees other tiles. */
  setInitialElevation(elevationM: number): void {
    this.map.setCenterClampedToGround(false);
    this.map.setCenterElevation(elevationM);
  }

  moveCamera({ durationMs = EASE_DURATION_MS, ...move }: CameraMove): void {
    const state = this.getState();
    this.applyPitchLimit();
    this.target = this.isCommanded && this.map.isMoving() ? { ...this.target, ...move } : move;
    this.isCommanded = true;

    const { center, zoom, bearingDeg, pitchDeg } = {
      ...readViewport(this.map).camera,
      ...this.target,
    };
    const pitch = Math.min(pitchDeg, getMaxPitchDeg(state));
    const options = { center, zoom, bearing: bearingDeg, pitch, padding: state.padding };
    // Easing to a place off screen would load every tile on the way.
    const isJump = durationMs === 0 || !this.map.getBounds().contains(center);
    if (isJump) this.map.jumpTo({ ...options, elevation: this.estimateElevationM(center) });
    else this.map.easeTo({ ...options, duration: durationMs });
  }

  async fitPoints(points: LatLon[], options: FitOptions): Promise<void> {
    if (points.length === 0) return;
    const { maxZoom = MAX_FIT_ZOOM, durationMs, ...orientation } = options;
    const center = getPointsCenter(points);

    const findZoom = (centerElevationM: number, elevationsM: number[]) => {
      const viewport = readViewport(this.map);
      const { is3d, padding } = this.getState();
      const camera = { ...viewport.camera, ...orientation, center, zoom: maxZoom };
      if (!is3d) camera.pitchDeg = 0;
      return findFittingZoom(
        { ...viewport, camera, centerElevationM, padding },
        points.map((point, index) => ({
          ...toMercator(point),
          elevationM: elevationsM[index] ?? 0,
        })),
      );
    };

    let zoom = findZoom(0, []);
    if (this.getState().is3d) {
      const [centerElevationM = 0, ...elevationsM] = await Promise.all(
        [center, ...points].map(
          async (point) => (await this.tiles.loadElevationM(point, zoom)) ?? 0,
        ),
      );
      zoom = findZoom(centerElevationM, elevationsM);
    }
    this.moveCamera({ ...orientation, center, zoom, durationMs });
  }

  /** At a fractional zoom, `jumpTo` alone puts the centre at sea level. */
  private estimateElevationM(center: LatLon): number {
    if (!this.map.getTerrain()) return 0;
    return (
      this.tiles.heightField.getElevationM(toMercator(center)) || this.map.getCenterElevation()
    );
  }

  /** A lower limit takes effect once the camera has eased down to it. */
  private applyPitchLimit(): void {
    const maxPitchDeg = Math.max(getMaxPitchDeg(this.getState()), this.map.getPitch());
    if (maxPitchDeg !== this.map.getMaxPitch()) this.map.setMaxPitch(maxPitchDeg);
  }

  private adjustToMesh(): void {
    if (this.getState().flyover || !this.map.getTerrain()) return;
    this.map.setCenterClampedToGround(true);
    if (!this.isCommanded || this.map.isMoving()) return;
    this.clampCenterToGround();
    this.revealPosition();
  }

  /** After `easeTo`, MapLibre keeps the centre at the elevation that it knew during the move. */
  private clampCenterToGround(): void {
    const elevationM = this.map.queryTerrainElevation(this.map.getCenter()) ?? 0;
    if (Math.abs(elevationM - this.map.getCenterElevation()) > CENTER_ELEVATION_TOLERANCE_M) {
      this.map.setCenterElevation(elevationM);
    }
  }

  /** Lowers the pitch of a view that is centred on a position in a valley. */
  private revealPosition(): void {
    const { position } = this.getState();
    const viewport = readViewport(this.map);
    const { camera } = viewport;
    if (!position || getDistanceM(position, camera.center) > MAX_CENTERED_POSITION_OFFSET_M) return;

    const { heightField } = this.tiles;
    const pitchDeg = findUnobstructedPitchDeg(viewport, (point) =>
      heightField.getElevationM(point),
    );
    if (pitchDeg < camera.pitchDeg) this.moveCamera({ pitchDeg });
  }
}
