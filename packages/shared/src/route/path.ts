import { getDistanceM, interpolatePosition, type LatLon } from "../geo";
import { clamp, lerp } from "../math";
import type { SacGrade } from "./route";
import { findSampleIndex } from "./samples";

export interface PathWay {
  kind: "path" | "viaFerrata" | "offTrail" | "other";
  sacGrade: SacGrade | null;
  structure: "bridge" | "tunnel" | null;
}

export interface PathPoint extends LatLon {
  elevationM: number | null;
  /** The way from the previous point to this one. An imported point has none. */
  way?: PathWay;
}

export interface MeasuredPoint extends PathPoint {
  /** From the start of the route. */
  distanceM: number;
}

/** Adds distances, which continue from one path to the next without the gap between them. */
export function measurePaths(paths: PathPoint[][]): MeasuredPoint[][] {
  let distanceM = 0;
  return paths.map((path) =>
    path.map((point, index) => {
      distanceM += getDistanceM(path[index - 1] ?? point, point);
      const { lat, lon, elevationM, way } = point;
      return { lat, lon, elevationM, way, distanceM };
    }),
  );
}

/** Returns the point of a non-empty path at `distanceM`, clamped to its ends. */
export function interpolatePath(path: MeasuredPoint[], distanceM: number): MeasuredPoint {
  const index = Math.min(path.length - 1, Math.max(1, findSampleIndex(path, distanceM)));
  const end = path[index]!;
  const start = path[index - 1] ?? end;
  const offset = (distanceM - start.distanceM) / (end.distanceM - start.distanceM || 1);
  const fraction = clamp(offset, 0, 1);
  const { lat, lon } = interpolatePosition(start, end, fraction);
  return {
    lat,
    lon,
    elevationM:
      start.elevationM === null || end.elevationM === null
        ? null
        : lerp(start.elevationM, end.elevationM, fraction),
    way: end.way,
    distanceM,
  };
}

/** Returns evenly spaced points, at most `maxSpacingM` apart, including both ends. */
export function resamplePath(path: MeasuredPoint[], maxSpacingM: number): MeasuredPoint[] {
  const startM = path[0]!.distanceM;
  const lengthM = path.at(-1)!.distanceM - startM;
  const stepCount = Math.max(1, Math.ceil(lengthM / maxSpacingM));
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    interpolatePath(path, startM + (lengthM * step) / stepCount),
  );
}

export function slicePath(path: MeasuredPoint[], startM: number, endM: number): MeasuredPoint[] {
  const innerPoints = path
    .slice(findSampleIndex(path, startM), findSampleIndex(path, endM))
    .filter(({ distanceM }) => distanceM > startM);
  return [interpolatePath(path, startM), ...innerPoints, interpolatePath(path, endM)];
}
