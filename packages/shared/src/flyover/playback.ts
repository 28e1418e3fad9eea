import type { FlyoverKeyframe, FlyoverPath, FlyoverPoint } from "../api";
import { interpolatePosition } from "../geo";
import { lerp } from "../math";
import { findInterval } from "./series";

/** The lens of the exported video: a vertical field of view of 66° at 9:16. */
export const FOCAL_LENGTH_PER_WIDTH = 1.369;

/** Lets the app and the map page derive the same time without a message per frame. */
export interface PlaybackClock {
  /** The playback time at `epochMs`. */
  timeS: number;
  epochMs: number;
  /** 0 while paused. */
  rate: number;
}

export function getPlaybackTimeS(clock: PlaybackClock, durationS: number, nowMs: number): number {
  const elapsedS = Math.max(0, nowMs - clock.epochMs) / 1000;
  return Math.min(durationS, clock.timeS + elapsedS * clock.rate);
}

export function getKeyframeAt(path: FlyoverPath, timeS: number): FlyoverKeyframe {
  const { start, end, fraction } = findInterval(path.keyframes, timeS / path.durationS);
  return {
    ...interpolatePosition(start, end, fraction),
    elevationM: lerp(start.elevationM, end.elevationM, fraction),
    rangeM: lerp(start.rangeM, end.rangeM, fraction),
    bearingDeg: lerp(start.bearingDeg, end.bearingDeg, fraction),
    pitchDeg: lerp(start.pitchDeg, end.pitchDeg, fraction),
    progress: lerp(start.progress, end.progress, fraction),
  };
}

export function getLinePointAt(line: FlyoverPoint[], progress: number): FlyoverPoint {
  const { start, end, fraction } = findInterval(line, progress);
  return {
    ...interpolatePosition(start, end, fraction),
    elevationM: lerp(start.elevationM, end.elevationM, fraction),
    distanceM: lerp(start.distanceM, end.distanceM, fraction),
    ascentM: lerp(start.ascentM, end.ascentM, fraction),
  };
}
