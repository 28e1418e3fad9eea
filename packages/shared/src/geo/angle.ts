// The "worklet" directives let Reanimated call these functions on the UI thread.

export function toRadians(angleDeg: number): number {
  "worklet";
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  "worklet";
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeAzimuth(angleDeg: number): number {
  "worklet";
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [−180, 180). */
export function normalizeSignedAngle(angleDeg: number): number {
  "worklet";
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}
