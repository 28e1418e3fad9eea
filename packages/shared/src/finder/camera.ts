import { normalizeAzimuth, normalizeSignedAngle, toDegrees, toRadians } from "../geo";
import type { Pose } from "./pose";

// Screen coordinates start at the top left; x runs right and y down.
// Level coordinates start at the screen's centre and turn with the horizon: x runs along it and
// y toward the ground. Both are in density-independent pixels.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Direction {
  /** Clockwise from true north. */
  azimuthDeg: number;
  /** Above the horizontal. */
  altitudeDeg: number;
}

export interface Lens extends Size {
  focalPx: number;
  /** A camera feed is perspective; panorama images are linear in azimuth and altitude. */
  projection: "perspective" | "equirectangular";
}

const FILM_4_BY_3_LONG_SIDE_MM = 34.6;
/** Directions more than about 80° off the optical axis are not projected. */
const MIN_DEPTH = 0.17;

/** Returns the focal length of a 4:3 camera stream that is centre-cropped to fill `size`. */
export function getFocalPx(size: Size, focalLength35mm: number): number {
  const longSidePx = Math.max(size.width, size.height);
  const shortSidePx = Math.min(size.width, size.height);
  return (Math.max(longSidePx, (shortSidePx * 4) / 3) * focalLength35mm) / FILM_4_BY_3_LONG_SIDE_MM;
}

/** Returns the scale at the centre of the screen. */
export function getPxPerDeg(lens: Lens): number {
  "worklet";
  return lens.focalPx * toRadians(1);
}

/** Returns level coordinates, or null for a direction beside or behind a perspective camera. */
export function projectToLevel(direction: Direction, pose: Pose, lens: Lens): Point | null {
  "worklet";
  const bearingRad = toRadians(normalizeSignedAngle(direction.azimuthDeg - pose.azimuthDeg));
  const altitudeRad = toRadians(direction.altitudeDeg);
  const pitchRad = toRadians(pose.pitchDeg);
  if (lens.projection === "equirectangular") {
    return { x: lens.focalPx * bearingRad, y: lens.focalPx * (pitchRad - altitudeRad) };
  }

  const right = Math.cos(altitudeRad) * Math.sin(bearingRad);
  const ahead = Math.cos(altitudeRad) * Math.cos(bearingRad);
  const up = Math.sin(altitudeRad);
  const depth = ahead * Math.cos(pitchRad) + up * Math.sin(pitchRad);
  if (depth < MIN_DEPTH) return null;

  const down = ahead * Math.sin(pitchRad) - up * Math.cos(pitchRad);
  return { x: (lens.focalPx * right) / depth, y: (lens.focalPx * down) / depth };
}

/** A clockwise roll of the phone turns the scene counterclockwise on its screen. */
export function convertLevelToScreen({ x, y }: Point, rollDeg: number, size: Size): Point {
  "worklet";
  const cosRoll = Math.cos(toRadians(rollDeg));
  const sinRoll = Math.sin(toRadians(rollDeg));
  return {
    x: size.width / 2 + x * cosRoll + y * sinRoll,
    y: size.height / 2 - x * sinRoll + y * cosRoll,
  };
}

/** Returns screen coordinates, or null for a direction beside or behind a perspective camera. */
export function projectToScreen(direction: Direction, pose: Pose, lens: Lens): Point | null {
  "worklet";
  const point = projectToLevel(direction, pose, lens);
  return point && convertLevelToScreen(point, pose.rollDeg, lens);
}

/** The inverse of `projectToScreen`. */
export function unprojectFromScreen(point: Point, pose: Pose, lens: Lens): Direction {
  "worklet";
  const rollRad = toRadians(pose.rollDeg);
  const offsetX = (point.x - lens.width / 2) / lens.focalPx;
  const offsetY = (point.y - lens.height / 2) / lens.focalPx;
  const right = offsetX * Math.cos(rollRad) - offsetY * Math.sin(rollRad);
  const down = offsetX * Math.sin(rollRad) + offsetY * Math.cos(rollRad);
  if (lens.projection === "equirectangular") {
    return {
      azimuthDeg: normalizeAzimuth(pose.azimuthDeg + toDegrees(right)),
      altitudeDeg: pose.pitchDeg - toDegrees(down),
    };
  }

  const pitchRad = toRadians(pose.pitchDeg);
  const ahead = Math.cos(pitchRad) + down * Math.sin(pitchRad);
  const up = Math.sin(pitchRad) - down * Math.cos(pitchRad);
  return {
    azimuthDeg: normalizeAzimuth(pose.azimuthDeg + toDegrees(Math.atan2(right, ahead))),
    altitudeDeg: toDegrees(Math.atan2(up, Math.hypot(right, ahead))),
  };
}

export function getHorizontalFovDeg(size: Size, focalLength35mm: number): number {
  return 2 * toDegrees(Math.atan2(size.width / 2, getFocalPx(size, focalLength35mm)));
}
