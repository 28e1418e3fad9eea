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

/** A ridge this close to the line of sight counts as hiding the centre. */
const MIN_RIDGE_CLEARANCE_DEG = 4;
/** Shows the valley floor between a ridge and the centre. */
const VALLEY_CLEARANCE_DEG = 15;

export function getMaxPitchDeg({ is3d, padding, flyover }: MapState): number {
  if (!is3d) return 0;
  return padding.bottom > padding.top && !flyover ? MAX_PITCH_ABOVE_SHEET_DEG : MAX_PITCH_DEG;
}

/** Returns the viewport's pitch, or a lower one if a ridge hides the centre. */
export function findUnobstructedPitchDeg(
  viewport: Viewport,
  getElevationM: (point: MercatorPoint) => number,
): number {
  const center = toMercator(viewport.camera.center);
  const isCenterHidden = (pitchDeg: number) => {
    const camera = { ...viewport.camera, pitchDeg };
    return createScene({ ...viewport, camera }, getElevationM).isBehindTerrain(center);
  };

  let { pitchDeg } = viewport.camera;
  if (!isCenterHidden(pitchDeg + MIN_RIDGE_CLEARANCE_DEG)) return pitchDeg;
  while (pitchDeg >= 1 && isCenterHidden(pitchDeg + VALLEY_CLEARANCE_DEG)) pitchDeg--;
  return pitchDeg;
}
