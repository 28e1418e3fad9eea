import type { FlyoverPoint } from "../api";
import type { LatLon } from "../geo";
import { lerp } from "../math";
import { findSampleIndex, type ElevationSample } from "../route";
import { interpolatePath, measurePaths, resamplePath, type MeasuredPoint } from "../route/path";

const MAX_STEP_COUNT = 1500;
const MIN_SPACING_M = 4;

/** A route or an activity. `samples` must not be empty. */
export interface FlyoverSource {
  samples: ElevationSample[];
  ascentM: number;
}

/**
 * Resamples a source evenly. The gaps between its segments get points too, so that the camera
 * crosses them at its usual speed, but add no distance or ascent.
 */
export function buildLine(
  { samples, ascentM }: FlyoverSource,
  getGroundElevationM: (point: LatLon) => number,
): FlyoverPoint[] {
  const path = measurePaths([samples])[0]!;
  const spacingM = Math.max(MIN_SPACING_M, path.at(-1)!.distanceM / MAX_STEP_COUNT);
  const points = resamplePath(path, spacingM);
  const elevationsM = fillElevations(points, getGroundElevationM);
  const distancesM = points.map((point) => getSourceDistanceM(samples, path, point.distanceM));
  const risesM = accumulateRises(elevationsM, distancesM);
  // The source's total is filtered against noise, so the raw rises only distribute it.
  const ascentScale = ascentM / (risesM.at(-1)! || 1);

  return points.map(({ lat, lon }, index) => ({
    lat,
    lon,
    elevationM: elevationsM[index]!,
    distanceM: distancesM[index]!,
    ascentM: risesM[index]! * ascentScale,
  }));
}

/** A missing elevation comes from the ground, or else from the nearest points that have one. */
function fillElevations(points: MeasuredPoint[], getGroundElevationM: (point: LatLon) => number) {
  const knownPoints = points
    .map((point) => ({ ...point, elevationM: point.elevationM ?? getGroundElevationM(point) }))
    .filter(({ elevationM }) => !Number.isNaN(elevationM));
  return points.map(({ distanceM }) =>
    knownPoints.length > 0 ? interpolatePath(knownPoints, distanceM).elevationM! : 0,
  );
}

function getSourceDistanceM(samples: ElevationSample[], path: MeasuredPoint[], offsetM: number) {
  const endIndex = findSampleIndex(path, offsetM);
  const startIndex = Math.max(0, endIndex - 1);
  const startM = path[startIndex]!.distanceM;
  const fraction = (offsetM - startM) / (path[endIndex]!.distanceM - startM || 1);
  return lerp(samples[startIndex]!.distanceM, samples[endIndex]!.distanceM, fraction);
}

function accumulateRises(elevationsM: number[], distancesM: number[]): number[] {
  let sumM = 0;
  return elevationsM.map((elevationM, index) => {
    const isTravelled = index > 0 && distancesM[index]! > distancesM[index - 1]!;
    if (isTravelled) sumM += Math.max(0, elevationM - elevationsM[index - 1]!);
    return sumM;
  });
}
