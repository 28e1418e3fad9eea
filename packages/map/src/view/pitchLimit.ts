import { toMercator, type MercatorPoint } from "@toposcope/shared/geo";

import { createScene } from "../labels/scene";
import type { MapState } from "../mapProtocol";
import type { Viewport } from "./projection";

const MAX_PITCH_DEG = 80;

/**
 * MapLibre places the horizon and the far plane as if there were no padding, which slices distant
 * mountains off above a sheet. At this pitch its horizon is just off the screen.
 */
const MAX_PITCH_ABOVE_SHEET_DEG = 68;

/** Shows some ground between a ridge and the centre behind it. */
const RIDGE_CLEARANCE_DEG = 4;

export function getMaxPitchDeg({ is3d, padding, flyover }: MapState): number {
  if (!is3d) return 0;
  return padding.bottom > padding.top && !flyover ? MAX_PITCH_ABOVE_SHEET_DEG : MAX_PITCH_DEG;
}

/** Returns the highest pitch, up to the viewport's own, at which no ridge hides the centre. */
export function findUnobstructedPitchDeg(
  viewport: Viewport,
  getElevationM: (point: MercatorPoint) => number,
): number {
  const center = toMercator(viewport.camera.center);
  for (let pitchDeg = viewport.camera.pitchDeg; pitchDeg > 0; pitchDeg--) {
    const camera = { ...viewport.camera, pitchDeg: pitchDeg + RIDGE_CLEARANCE_DEG };
    if (!createScene({ ...viewport, camera }, getElevationM).isBehindTerrain(center))
      return pitchDeg;
  }
  return 0;
}
