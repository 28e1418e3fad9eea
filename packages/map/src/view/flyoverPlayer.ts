import { FOCAL_LENGTH_PER_WIDTH, getKeyframeAt, getPlaybackTimeS } from "@toposcope/shared/flyover";
import type { FlyoverKeyframe } from "@toposcope/shared/api";
import { toDegrees } from "@toposcope/shared/geo";
import { getCellSizeM } from "@toposcope/shared/terrain";
import type { Map as MapLibreMap } from "maplibre-gl";

import type { Scene } from "../labels/scene";
import type { MapState } from "../mapProtocol";
import { FlyoverLine } from "./flyoverLine";
import { getPaddedRect } from "./projection";
import { readViewport } from "./viewport";

/** A wider view is framed as one of this shape, which keeps an overview clear of the attribution. */
const MAX_WIDTH_PER_HEIGHT = 0.85;

/** Moves the camera along `MapState.flyover`, by the clock that the app shares with the page. */
export class FlyoverPlayer {
  private line: FlyoverLine | null = null;
  private progress = 0;
  private frameRequestId = 0;

  constructor(
    private readonly map: MapLibreMap,
    private readonly getState: () => MapState,
    getScene: () => Scene,
  ) {
    map.on("resize", () => this.showCurrentFrame());
    map.on("render", () => {
      const { flyover } = getState();
      if (!flyover) return;
      this.line ??= new FlyoverLine(map.getCanvas());
      this.line.drawLine(flyover, this.progress, getScene());
    });
  }

  /** Continues with the following frames while the clock runs. */
  showCurrentFrame(): void {
    cancelAnimationFrame(this.frameRequestId);
    const { flyover, flyoverClock } = this.getState();
    if (!flyover || !flyoverClock) return;

    const timeS = getPlaybackTimeS(flyoverClock, flyover.path.durationS, Date.now());
    const keyframe = getKeyframeAt(flyover.path, timeS);
    this.progress = keyframe.progress;
    this.moveCamera(keyframe);
    if (flyoverClock.rate > 0 && timeS < flyover.path.durationS) {
      this.frameRequestId = requestAnimationFrame(() => this.showCurrentFrame());
    }
  }

  private moveCamera({
    lat,
    lon,
    elevationM,
    rangeM,
    bearingDeg,
    pitchDeg,
  }: FlyoverKeyframe): void {
    const viewport = { ...readViewport(this.map), padding: this.getState().padding };
    const { width, height } = getPaddedRect(viewport);
    const focalLength = FOCAL_LENGTH_PER_WIDTH * Math.min(width, MAX_WIDTH_PER_HEIGHT * height);
    if (focalLength <= 0) return;

    this.map.setCenterClampedToGround(false);
    this.map.setVerticalFieldOfView(2 * toDegrees(Math.atan(viewport.height / 2 / focalLength)));
    this.map.jumpTo({
      center: { lat, lon },
      elevation: elevationM,
      zoom: Math.log2((getCellSizeM(lat, 0) * focalLength) / rangeM),
      bearing: bearingDeg,
      pitch: pitchDeg,
      padding: viewport.padding,
    });
  }
}
