import { toRadians } from "../geo";
import { advanceHysteresis, createHysteresis } from "../tracking/hysteresis";
import { STEEP_GRADIENT } from "./estimatedTime";
import type { ElevationSample } from "./route";

const MIN_HYSTERESIS_M = 3;
/** A level trail that is mapped 5 m to either side appears to rise and fall on a slope. */
const LATERAL_ERROR_RANGE_M = 10;

type ProfilePoint = Pick<ElevationSample, "distanceM" | "elevationM" | "slopeDeg">;
type KnownPoint = ProfilePoint & { elevationM: number };

export interface ElevationChange {
  ascentM: number;
  descentM: number;
  steepDescentM: number;
}

/** Sums the climbs and descents of a smoothed profile, skipping points without an elevation. */
export function countAscent(profile: ProfilePoint[]): ElevationChange {
  const points = profile.filter((point): point is KnownPoint => point.elevationM !== null);
  const change = { ascentM: 0, descentM: 0, steepDescentM: 0 };
  if (points.length === 0) return change;

  let startIndex = 0;
  for (const endIndex of [...findTurningIndexes(points), points.length - 1]) {
    const riseM = points[endIndex]!.elevationM - points[startIndex]!.elevationM;
    if (riseM >= 0) {
      change.ascentM += riseM;
    } else {
      change.descentM -= riseM;
      change.steepDescentM += Math.min(
        -riseM,
        sumSteepDrops(points.slice(startIndex, endIndex + 1)),
      );
    }
    startIndex = endIndex;
  }
  return change;
}

/** Finds the highest and lowest points from which the profile turns by more than the hysteresis. */
function findTurningIndexes(points: KnownPoint[]): number[] {
  const turningIndexes: number[] = [];
  let hysteresis = createHysteresis(points[0]!.elevationM);
  let extremeIndex = 0;
  points.forEach((point, index) => {
    const next = advanceHysteresis(hysteresis, point.elevationM, getHysteresisM(point));
    if (next.direction !== hysteresis.direction) turningIndexes.push(extremeIndex);
    if (next.extremeM !== hysteresis.extremeM) extremeIndex = index;
    hysteresis = next;
  });
  return turningIndexes;
}

function getHysteresisM({ slopeDeg }: KnownPoint): number {
  return Math.max(MIN_HYSTERESIS_M, LATERAL_ERROR_RANGE_M * Math.tan(toRadians(slopeDeg ?? 0)));
}

function sumSteepDrops(points: KnownPoint[]): number {
  return points.slice(1).reduce((sumM, point, previousIndex) => {
    const previous = points[previousIndex]!;
    const dropM = previous.elevationM - point.elevationM;
    return dropM > STEEP_GRADIENT * (point.distanceM - previous.distanceM) ? sumM + dropM : sumM;
  }, 0);
}
