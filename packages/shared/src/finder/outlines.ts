import { normalizeSignedAngle, toDegrees } from "../geo";
import { sampleHorizon, type Panorama, type RidgePoint, type TerrainGap } from "../panorama";
import { splitRidges } from "./ridgePath";

type Terrain = Pick<Panorama, "ridges" | "horizonAltitudesDeg" | "gaps">;

/** Polylines for `buildRidgePath`. */
export interface Outlines {
  skyline: RidgePoint[][];
  innerRidges: RidgePoint[][];
  /** Diagonal strokes above the skyline, where unknown terrain could stand. */
  gapHatching: RidgePoint[][];
}

const SKYLINE_TOLERANCE_DEG = 0.05;
const MAX_GAP_BEARING_DEG = 12;
const HATCH_SPACING_DEG = 0.5;
const HATCH_AZIMUTH_PER_ALTITUDE = 1;
const MIN_HATCH_HEIGHT_DEG = 0.6;
const MAX_HATCH_ALTITUDE_DEG = 12;
/** The hatching reaches the top of a mountain this far above the eye, at the gap's near edge. */
const UNKNOWN_RELIEF_M = 900;

function buildGapHatching(terrain: Terrain): RidgePoint[][] {
  const strokes: RidgePoint[][] = [];
  for (const { startAzimuthDeg, endAzimuthDeg, distanceM } of terrain.gaps) {
    const topDeg = Math.min(
      MAX_HATCH_ALTITUDE_DEG,
      toDegrees(Math.atan2(UNKNOWN_RELIEF_M, distanceM)),
    );
    const firstIndex = Math.ceil(startAzimuthDeg / HATCH_SPACING_DEG);
    for (let index = firstIndex; index * HATCH_SPACING_DEG < endAzimuthDeg; index++) {
      const azimuthDeg = index * HATCH_SPACING_DEG;
      const baseDeg = sampleHorizon(terrain.horizonAltitudesDeg, azimuthDeg);
      const heightDeg = Math.max(MIN_HATCH_HEIGHT_DEG, topDeg - baseDeg);
      strokes.push([
        [azimuthDeg, baseDeg],
        [azimuthDeg + heightDeg * HATCH_AZIMUTH_PER_ALTITUDE, baseDeg + heightDeg],
      ]);
    }
  }
  return strokes;
}

export function buildOutlines(terrain: Terrain): Outlines {
  const isOnSkyline = ([azimuthDeg, altitudeDeg]: RidgePoint) =>
    altitudeDeg > sampleHorizon(terrain.horizonAltitudesDeg, azimuthDeg) - SKYLINE_TOLERANCE_DEG;
  const sections = splitRidges(terrain.ridges);
  return {
    skyline: sections.filter((section) => section.some(isOnSkyline)),
    innerRidges: sections.filter((section) => !section.some(isOnSkyline)),
    gapHatching: buildGapHatching(terrain),
  };
}

/** Returns the index of the least distant gap around `azimuthDeg`, or −1. */
export function findGapIndex(gaps: TerrainGap[], azimuthDeg: number): number {
  "worklet";
  let nearestIndex = -1;
  gaps.forEach(({ startAzimuthDeg, endAzimuthDeg, distanceM }, index) => {
    const halfWidthDeg = (endAzimuthDeg - startAzimuthDeg) / 2;
    const bearingDeg = normalizeSignedAngle(startAzimuthDeg + halfWidthDeg - azimuthDeg);
    if (Math.abs(bearingDeg) > halfWidthDeg + MAX_GAP_BEARING_DEG) return;
    if (distanceM < (gaps[nearestIndex]?.distanceM ?? Infinity)) nearestIndex = index;
  });
  return nearestIndex;
}
