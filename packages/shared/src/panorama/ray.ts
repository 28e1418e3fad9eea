import {
  EARTH_RADIUS_M,
  getDestination,
  normalizeSignedAngle,
  toDegrees,
  toMercator,
  type LatLon,
} from "../geo";
import { lerp, smoothstep } from "../math/interpolation";
import { sampleBilinear } from "../terrain";
import { sampleBicubic } from "./bicubic";
import type { Scene, SceneBand } from "./scene";
import { PANORAMA_RADIUS_M } from "./types";

// A "tangent" is the tangent of an altitude angle. Tangents order like angles and cost less.

/** Terrain this close to either end of a line of sight does not block it. */
export const IGNORED_END_DISTANCE_M = 60;
/** Hidden terrain is skipped on the assumption that no sustained slope is steeper: 63°. */
export const MAX_TERRAIN_GRADIENT = 2;

const REFRACTION_COEFFICIENT = 0.13;
const DROP_PER_SQUARE_METRE = (1 - REFRACTION_COEFFICIENT) / (2 * EARTH_RADIUS_M);
/** From this fraction of its end distance, a band blends into the next. */
const BAND_BLEND_START = 0.88;

/**
 * A great circle from the viewpoint. Its Web Mercator offset at distance d is
 * linear × d + quadratic × d², which is within 2 m of the exact path at latitude 60°.
 */
export interface Ray {
  linearX: number;
  linearY: number;
  quadraticX: number;
  quadraticY: number;
}

export function createRay(viewpoint: LatLon, azimuthDeg: number): Ray {
  const middle = getMercatorOffset(viewpoint, azimuthDeg, PANORAMA_RADIUS_M / 2);
  const end = getMercatorOffset(viewpoint, azimuthDeg, PANORAMA_RADIUS_M);
  return {
    linearX: (4 * middle.x - end.x) / PANORAMA_RADIUS_M,
    linearY: (4 * middle.y - end.y) / PANORAMA_RADIUS_M,
    quadraticX: (2 * end.x - 4 * middle.x) / PANORAMA_RADIUS_M ** 2,
    quadraticY: (2 * end.y - 4 * middle.y) / PANORAMA_RADIUS_M ** 2,
  };
}

function getMercatorOffset(origin: LatLon, azimuthDeg: number, distanceM: number) {
  const destination = getDestination(origin, azimuthDeg, distanceM);
  return {
    x: normalizeSignedAngle(destination.lon - origin.lon) / 360,
    y: toMercator(destination).y - toMercator(origin).y,
  };
}

export function getRayColumn(band: SceneBand, ray: Ray, distanceM: number): number {
  return (
    band.originColumn + band.worldSize * distanceM * (ray.linearX + ray.quadraticX * distanceM)
  );
}

export function getRayRow(band: SceneBand, ray: Ray, distanceM: number): number {
  return band.originRow + band.worldSize * distanceM * (ray.linearY + ray.quadraticY * distanceM);
}

/** Returns the elevation that appears at altitude 0°, given curvature and refraction. */
export function getEyeLevelM(scene: Scene, distanceM: number): number {
  return scene.eyeElevationM + DROP_PER_SQUARE_METRE * distanceM * distanceM;
}

export function getTangent(scene: Scene, elevationM: number, distanceM: number): number {
  return (elevationM - getEyeLevelM(scene, distanceM)) / distanceM;
}

export function toAltitudeDeg(tangent: number): number {
  return toDegrees(Math.atan(tangent));
}

/** Rounds to 0.001°, which shortens the JSON form of a panorama to a third. */
export function roundAngle(angleDeg: number): number {
  return Math.round(angleDeg * 1000) / 1000;
}

export function findBandIndex({ bands }: Scene, distanceM: number): number {
  let index = 0;
  while (index < bands.length - 1 && distanceM > bands[index]!.endDistanceM) index++;
  return index;
}

/** Returns the weight, from 0 to 1, of the band after `band`. */
export function getNextBandWeight({ endDistanceM }: SceneBand, distanceM: number): number {
  if (distanceM < BAND_BLEND_START * endDistanceM || endDistanceM === PANORAMA_RADIUS_M) return 0;
  return smoothstep(BAND_BLEND_START * endDistanceM, endDistanceM, distanceM);
}

/** Returns the elevation of the surface as it is drawn: smooth, and continuous between bands. */
export function sampleSurface(scene: Scene, ray: Ray, distanceM: number): number {
  const bandIndex = findBandIndex(scene, distanceM);
  const band = scene.bands[bandIndex]!;
  const elevationM = sampleBand(band, ray, distanceM);
  const nextWeight = getNextBandWeight(band, distanceM);
  if (nextWeight === 0) return elevationM;

  const nextElevationM = sampleBand(scene.bands[bandIndex + 1]!, ray, distanceM);
  return Number.isNaN(nextElevationM) ? elevationM : lerp(elevationM, nextElevationM, nextWeight);
}

function sampleBand(band: SceneBand, ray: Ray, distanceM: number): number {
  const column = getRayColumn(band, ray, distanceM);
  const row = getRayRow(band, ray, distanceM);
  const elevationM = sampleBicubic(band.grid, column, row);
  return Number.isNaN(elevationM) ? sampleBilinear(band.grid, column, row) : elevationM;
}
