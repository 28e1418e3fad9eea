import { normalizeAzimuth, toDegrees, toRadians } from "../geo";
import { isAvalancheTerrain, MAX_AVALANCHE_SLOPE_DEG } from "../terrain";
import type { ProfileSample } from "./elevationProfile";
import { slicePath, type MeasuredPoint, type PathWay } from "./path";
import { SAC_GRADES, type RouteSection, type SacGrade, type SectionKind } from "./route";
import { findSampleIndex, thinPoints } from "./samples";

/** Stretches of one kind that are nearer to each other than this are listed as one section. */
const MAX_INTERRUPTION_M = 100;
const DIFFICULT_GRADES = SAC_GRADES.filter((grade) => grade >= 3);
/** An ungraded path on gentler ground than this is not a mountain path. */
const MIN_MOUNTAIN_SLOPE_DEG = 20;

interface Interval {
  startM: number;
  endM: number;
}

export const isInAvalancheTerrain = ({ slopeDeg }: ProfileSample) =>
  isAvalancheTerrain(slopeDeg ?? 0);
export const isInExtremeTerrain = ({ slopeDeg }: ProfileSample) =>
  (slopeDeg ?? 0) > MAX_AVALANCHE_SLOPE_DEG;

/** Lists the sections of one continuous path. */
export function listSections(path: MeasuredPoint[], profile: ProfileSample[]): RouteSection[] {
  function describeAll(kind: SectionKind, intervals: Interval[], sacGrade: SacGrade | null = null) {
    return intervals.map((interval) => ({
      kind,
      sacGrade,
      ...describeInterval(path, profile, interval),
    }));
  }
  function findWays(isMatch: (way: PathWay) => boolean) {
    return findIntervals(path, ({ way }) => way !== undefined && isMatch(way));
  }
  const ungradedPaths = findWays(({ kind, sacGrade }) => kind === "path" && sacGrade === null);

  return [
    ...describeAll(
      "offTrail",
      findWays(({ kind }) => kind === "offTrail"),
    ),
    ...describeAll(
      "viaFerrata",
      findWays(({ kind }) => kind === "viaFerrata"),
    ),
    ...DIFFICULT_GRADES.flatMap((grade) =>
      describeAll(
        "difficultTrail",
        findWays(({ sacGrade }) => sacGrade === grade),
        grade,
      ),
    ),
    ...describeAll("unknownDifficulty", ungradedPaths).filter(
      ({ maxSlopeDeg }) => maxSlopeDeg === null || maxSlopeDeg >= MIN_MOUNTAIN_SLOPE_DEG,
    ),
    ...describeAll("avalancheTerrain", findIntervals(profile, isInAvalancheTerrain)),
    ...describeAll("extremeTerrain", findIntervals(profile, isInExtremeTerrain)),
  ];
}

/** A point that matches stands for the stretch from the previous point to it. */
function findIntervals<Point extends MeasuredPoint>(
  points: Point[],
  isMatch: (point: Point) => boolean,
): Interval[] {
  const intervals: Interval[] = [];
  points.forEach((point, index) => {
    if (index === 0 || !isMatch(point)) return;
    const startM = points[index - 1]!.distanceM;
    const previous = intervals.at(-1);
    if (previous && startM - previous.endM < MAX_INTERRUPTION_M) previous.endM = point.distanceM;
    else intervals.push({ startM, endM: point.distanceM });
  });
  return intervals;
}

export function describeInterval(
  path: MeasuredPoint[],
  profile: ProfileSample[],
  { startM, endM }: Interval,
) {
  const lastIndex = findSampleIndex(profile, endM);
  const firstIndex = Math.min(lastIndex, findSampleIndex(profile, startM) + 1);
  const samples = profile.slice(firstIndex, lastIndex + 1);
  const elevationsM = samples.map(({ elevationM }) => elevationM);
  return {
    startM,
    lengthM: endM - startM,
    points: thinPoints(slicePath(path, startM, endM)).map(({ lat, lon }) => ({ lat, lon })),
    minElevationM: findExtreme(elevationsM, Math.min),
    maxElevationM: findExtreme(elevationsM, Math.max),
    maxSlopeDeg: findMaxSlope(samples),
    aspectDeg: averageAspect(samples),
  };
}

/** Leaves tunnels out, whose 0° would stand for a route whose other terrain is unknown. */
export function findMaxSlope(samples: ProfileSample[]): number | null {
  const openSamples = samples.filter(({ way }) => way?.structure !== "tunnel");
  return findExtreme(
    openSamples.map(({ slopeDeg }) => slopeDeg),
    Math.max,
  );
}

function findExtreme(values: (number | null)[], pick: (a: number, b: number) => number) {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? knownValues.reduce((a, b) => pick(a, b)) : null;
}

function averageAspect(samples: ProfileSample[]): number | null {
  let east = 0;
  let north = 0;
  for (const { aspectDeg } of samples) {
    if (aspectDeg === null) continue;
    east += Math.sin(toRadians(aspectDeg));
    north += Math.cos(toRadians(aspectDeg));
  }
  return east === 0 && north === 0 ? null : normalizeAzimuth(toDegrees(Math.atan2(east, north)));
}
