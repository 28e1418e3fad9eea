import { lerp } from "../math/interpolation";
import { HORIZON_STEP_DEG } from "./types";

/** Interpolates `Panorama.horizonAltitudesDeg`. `azimuthDeg` may lie outside [0, 360). */
export function sampleHorizon(horizonAltitudesDeg: number[], azimuthDeg: number): number {
  const count = horizonAltitudesDeg.length;
  const position = azimuthDeg / HORIZON_STEP_DEG;
  const unwrappedIndex = Math.floor(position);
  const index = unwrappedIndex - count * Math.floor(unwrappedIndex / count);
  return lerp(
    horizonAltitudesDeg[index]!,
    horizonAltitudesDeg[index + 1 < count ? index + 1 : 0]!,
    position - unwrappedIndex,
  );
}
