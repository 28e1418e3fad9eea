import { toDegrees } from "../geo";

/** A rotation, of unit length. */
export interface Quaternion {
  w: number;
  x: number;
  y: number;
  z: number;
}

export function createRotation(axis: "x" | "y" | "z", angleRad: number): Quaternion {
  "worklet";
  return { w: Math.cos(angleRad / 2), x: 0, y: 0, z: 0, [axis]: Math.sin(angleRad / 2) };
}

export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  "worklet";
  return {
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  };
}

function getDotProduct(a: Quaternion, b: Quaternion): number {
  "worklet";
  return a.w * b.w + a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Returns the angle of the shortest rotation from `from` to `to`. */
export function getRotationAngleDeg(from: Quaternion, to: Quaternion): number {
  "worklet";
  return toDegrees(2 * Math.acos(Math.min(1, Math.abs(getDotProduct(from, to)))));
}

/** Interpolates linearly along the shortest rotation and normalizes the result. */
export function interpolateQuaternions(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  "worklet";
  const fromWeight = 1 - fraction;
  const toWeight = getDotProduct(from, to) < 0 ? -fraction : fraction;
  const w = from.w * fromWeight + to.w * toWeight;
  const x = from.x * fromWeight + to.x * toWeight;
  const y = from.y * fromWeight + to.y * toWeight;
  const z = from.z * fromWeight + to.z * toWeight;
  const length = Math.hypot(w, x, y, z);
  return { w: w / length, x: x / length, y: y / length, z: z / length };
}
