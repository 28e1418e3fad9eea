import { fromMercator, normalizeSignedAngle, toMercator, type LatLon } from "../geo";
import { getCellSizeM, TERRAIN_TILE_SIZE } from "../terrain";

/** Metres east and north of a plane's origin, and above sea level. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Returns the elevation at plane coordinates, or NaN where it is unknown. */
export type Ground = (x: number, y: number) => number;

export type Plane = ReturnType<typeof createPlane>;

/** Web Mercator, scaled to metres at `origin` and continuous across the antimeridian. */
export function createPlane(origin: LatLon) {
  const center = toMercator(origin);
  const worldSizeM = getCellSizeM(origin.lat, 0) * TERRAIN_TILE_SIZE;

  return {
    origin,
    projectPoint: (point: LatLon) => {
      const x = (normalizeSignedAngle(point.lon - origin.lon) / 360) * worldSizeM;
      return { x, y: (center.y - toMercator(point).y) * worldSizeM };
    },
    unprojectPoint: (x: number, y: number): LatLon => {
      const point = fromMercator({ x: center.x + x / worldSizeM, y: center.y - y / worldSizeM });
      return { lat: point.lat, lon: normalizeSignedAngle(point.lon) };
    },
  };
}

export function buildVector(getComponent: (axis: keyof Vector) => number): Vector {
  return { x: getComponent("x"), y: getComponent("y"), z: getComponent("z") };
}
