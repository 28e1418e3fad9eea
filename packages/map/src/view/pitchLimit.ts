import type { MapState } from "../mapProtocol";

const MAX_PITCH_DEG = 80;

/**
 * MapLibre places the horizon and the far plane as if there were no padding, which slices distant
 * mountains off above a sheet. At this pitch its horizon is just off the screen.
 */
const MAX_PITCH_ABOVE_SHEET_DEG = 68;

export function getMaxPitchDeg({ is3d, padding, flyover }: MapState): number {
  if (!is3d) return 0;
  return padding.bottom > padding.top && !flyover ? MAX_PITCH_ABOVE_SHEET_DEG : MAX_PITCH_DEG;
}
