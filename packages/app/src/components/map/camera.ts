import { DEFAULT_PITCH_DEG, type MapCamera, type MapSelection } from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";

import type { TerrainMapHandle } from "./MapContext";

const DEFAULT_ZOOM = 12.3;
const MAX_OVERVIEW_ZOOM = 11.5;
/** A line of sight 40° above the horizontal clears the sides of most valleys. */
const MAX_VALLEY_PITCH_DEG = 50;

export const WORLD_CAMERA: MapCamera = {
  center: { lat: 30, lon: 10 },
  zoom: 1,
  bearingDeg: 0,
  pitchDeg: 0,
};

/** Looks across a point at its surroundings, with the horizon in view. */
export function createCamera({ lat, lon }: LatLon, bearingDeg = 0): MapCamera {
  return { center: { lat, lon }, zoom: DEFAULT_ZOOM, bearingDeg, pitchDeg: DEFAULT_PITCH_DEG };
}

/** Centres on a target, and zooms in when the map is too far out to show its surroundings. */
export function centerMap(
  map: Pick<TerrainMapHandle, "easeTo" | "getCamera">,
  { lat, lon, kind }: LatLon & Partial<Pick<MapSelection, "kind">>,
): void {
  const currentCamera = map.getCamera();
  const camera =
    currentCamera.zoom < MAX_OVERVIEW_ZOOM
      ? createCamera({ lat, lon }, currentCamera.bearingDeg)
      : { center: { lat, lon }, pitchDeg: currentCamera.pitchDeg };
  const maxPitchDeg = kind === "peak" ? Infinity : MAX_VALLEY_PITCH_DEG;
  map.easeTo({ ...camera, pitchDeg: Math.min(camera.pitchDeg, maxPitchDeg) });
}
