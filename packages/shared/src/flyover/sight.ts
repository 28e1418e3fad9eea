import { toRadians } from "../geo";
import type { Ground, Vector } from "./plane";

const MIN_PITCH_DEG = 12;
const PITCH_STEP_DEG = 3;
const RAY_SAMPLE_COUNT = 40;
/** The line of sight clears the ground by this share of its distance from the marker. */
const CLEARANCE_RATIO = 0.08;
const MARKER_HEIGHT_M = 5;
/** Tangents of the half angles that the title and the statistics leave free on every screen. */
const FIT_TANGENTS = { horizontal: 0.31, vertical: 0.33 };

export interface Shot {
  target: Vector;
  rangeM: number;
  bearingDeg: number;
  /** 0 looks straight down. */
  pitchDeg: number;
}

export function getEye({ target, rangeM, bearingDeg, pitchDeg }: Shot): Vector {
  const setbackM = rangeM * Math.sin(toRadians(pitchDeg));
  return {
    x: target.x - setbackM * Math.sin(toRadians(bearingDeg)),
    y: target.y - setbackM * Math.cos(toRadians(bearingDeg)),
    z: target.z + rangeM * Math.cos(toRadians(pitchDeg)),
  };
}

/** The last sample is the eye itself, so a clear line also keeps the camera above the ground. */
function isSightClear(shot: Shot, marker: Vector, ground: Ground): boolean {
  const eye = getEye(shot);
  const riseM = eye.z - marker.z - CLEARANCE_RATIO * shot.rangeM;
  for (let step = 1; step <= RAY_SAMPLE_COUNT; step++) {
    // Samples are densest near the marker, where the line is lowest.
    const fraction = (step / RAY_SAMPLE_COUNT) ** 2;
    const x = marker.x + (eye.x - marker.x) * fraction;
    const y = marker.y + (eye.y - marker.y) * fraction;
    if (ground(x, y) > marker.z + MARKER_HEIGHT_M + riseM * fraction) return false;
  }
  return true;
}

/** Returns the highest pitch, at most the shot's, up to which the marker stays in sight. */
export function findMaxPitchDeg(shot: Shot, marker: Vector, ground: Ground): number {
  let clearPitchDeg = MIN_PITCH_DEG;
  while (clearPitchDeg < shot.pitchDeg) {
    const pitchDeg = Math.min(shot.pitchDeg, clearPitchDeg + PITCH_STEP_DEG);
    if (!isSightClear({ ...shot, pitchDeg }, marker, ground)) break;
    clearPitchDeg = pitchDeg;
  }
  return clearPitchDeg;
}

/** Returns the shortest range from which every point is in the picture. */
export function findFittingRangeM(shot: Omit<Shot, "rangeM">, points: Vector[]): number {
  const { target } = shot;
  const sinBearing = Math.sin(toRadians(shot.bearingDeg));
  const cosBearing = Math.cos(toRadians(shot.bearingDeg));
  const sinPitch = Math.sin(toRadians(shot.pitchDeg));
  const cosPitch = Math.cos(toRadians(shot.pitchDeg));

  return points.reduce((rangeM, { x, y, z }) => {
    const rightM = (x - target.x) * cosBearing - (y - target.y) * sinBearing;
    const forwardM = (x - target.x) * sinBearing + (y - target.y) * cosBearing;
    const upM = forwardM * cosPitch + (z - target.z) * sinPitch;
    const depthM = forwardM * sinPitch - (z - target.z) * cosPitch;
    return Math.max(
      rangeM,
      Math.abs(rightM) / FIT_TANGENTS.horizontal - depthM,
      Math.abs(upM) / FIT_TANGENTS.vertical - depthM,
    );
  }, 0);
}
