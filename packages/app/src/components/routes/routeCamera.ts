import type { FitOptions, MapCamera } from "@toposcope/map/mapProtocol";
import { getAzimuthDeg, normalizeAzimuth } from "@toposcope/shared/geo";
import type { ElevationSample, RouteSection } from "@toposcope/shared/route";

import { useMapStore } from "../../stores/mapStore";
import type { TerrainMapHandle } from "../map";

/** Nearer to vertical than the Map screen's view, so that ridges hide less of a route. */
const ROUTE_PITCH_DEG = 40;

export function limitPitch(camera: MapCamera): MapCamera {
  const maxPitchDeg = useMapStore.getState().is3d ? ROUTE_PITCH_DEG : 0;
  return { ...camera, pitchDeg: Math.min(camera.pitchDeg, maxPitchDeg) };
}

/** Shows the whole route, looking from its lowest point toward its highest. */
export function frameRoute(map: TerrainMapHandle, samples: ElevationSample[]): void {
  const isLower = (a: ElevationSample, b: ElevationSample) =>
    (a.elevationM ?? 0) < (b.elevationM ?? 0);
  const lowest = samples.reduce((a, b) => (isLower(b, a) ? b : a));
  const highest = samples.reduce((a, b) => (isLower(b, a) ? a : b));
  map.fitPoints(samples, getUphillView(map, getAzimuthDeg(lowest, highest)));
}

export function frameSection(map: TerrainMapHandle, { points, aspectDeg }: RouteSection): void {
  map.fitPoints(
    points,
    aspectDeg === null ? {} : getUphillView(map, normalizeAzimuth(aspectDeg + 180)),
  );
}

/** A tilted camera sees a slope only from below. A map that is seen from above has north up. */
function getUphillView(map: TerrainMapHandle, uphillDeg: number): FitOptions {
  return map.getCamera().pitchDeg > 0
    ? { bearingDeg: uphillDeg, pitchDeg: ROUTE_PITCH_DEG }
    : { bearingDeg: 0 };
}
