import { DEFAULT_PITCH_DEG, type MapCamera } from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";

import type { TerrainMapHandle } from "./MapContext";

const DEFAULT_ZOOM = 12.3;
const MAX_OVERVIEW_ZOOM = 11.5;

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

/** Centres on a point, and zooms in when the map is too far out to show its surroundings. */
export function centerMap(map: TerrainMapHandle, { lat, lon }: LatLon): void {
  const { zoom, bearingDeg } = map.getCamera();
  if (zoom < MAX_OVERVIEW_ZOOM) map.easeTo(createCamera({ lat, lon }, bearingDeg));
  else map.easeTo({ center: { lat, lon } });
}
