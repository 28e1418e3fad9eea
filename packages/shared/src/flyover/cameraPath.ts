import type { FlyoverPath, FlyoverPoint } from "../api";
import { toRadians } from "../geo";
import { clamp, lerp } from "../math";
import { chooseBearings } from "./bearings";
import { buildLine, type FlyoverSource } from "./line";
import { buildVector, type Ground, type Plane, type Vector } from "./plane";
import { getLinePointAt } from "./playback";
import { findInterval, smoothBelowLimits, smoothSeries } from "./series";
import { findFittingRangeM, findMaxPitchDeg, type Shot } from "./sight";
import {
  getDurationS,
  getOverviewTimeS,
  getOverviewWeight,
  getProgress,
  KEYFRAMES_PER_SECOND,
} from "./timeline";

export const MIN_OVERVIEW_RANGE_M = 3000;
const MIN_CHASE_RANGE_M = 1400;
const CHASE_RANGE_PER_LENGTH = 0.11;
const CHASE_PITCH_DEG = 65;
const OVERVIEW_PITCH_DEG = 61;
const OVERVIEW_ORBIT_DEG_PER_S = 3;
const KEYFRAMES_PER_BEARING = 5;
/** In keyframes. */
const SMOOTHING_RADII = { target: 12, direction: 20, bearing: 18, pitch: 14 };
/** A shot that has to be steeper by this angle costs as much as one across the travel direction. */
const PITCH_LOSS_PER_COST_DEG = 7;

type Framing = Pick<Shot, "target" | "rangeM">;

/** Computes an overview, a chase of the marker along the line, and a closing overview. */
export function computeFlyoverPath(
  source: FlyoverSource,
  plane: Plane,
  ground: Ground,
): FlyoverPath {
  function placeOnGround(point: FlyoverPoint): Vector {
    const { x, y } = plane.projectPoint(point);
    const groundM = ground(x, y);
    return { x, y, z: Number.isNaN(groundM) ? point.elevationM : groundM };
  }

  const line = buildLine(source, (point) => {
    const { x, y } = plane.projectPoint(point);
    return ground(x, y);
  });
  const durationS = getDurationS(line.at(-1)!.distanceM);
  const progresses = Array.from({ length: durationS * KEYFRAMES_PER_SECOND + 1 }, (_, index) =>
    getProgress(index / KEYFRAMES_PER_SECOND, durationS),
  );
  const markers = progresses.map((progress) => placeOnGround(getLinePointAt(line, progress)));
  const keyframes = planShots(line.map(placeOnGround), markers, ground).map(
    ({ target, ...camera }, index) => ({
      ...plane.unprojectPoint(target.x, target.y),
      ...camera,
      elevationM: target.z,
      progress: progresses[index]!,
    }),
  );
  return { durationS, line, keyframes };
}

/** Returns a shot for each of `markers`, the marker's positions at the keyframes. */
function planShots(points: Vector[], markers: Vector[], ground: Ground): Shot[] {
  const durationS = (markers.length - 1) / KEYFRAMES_PER_SECOND;
  const chase = planChase(points, markers);
  const bearingsDeg = planBearings(chase, markers, ground, durationS);
  const opening = frameOverview(points, bearingsDeg[0]!, markers[0]!, ground);
  const closing = frameOverview(points, bearingsDeg.at(-1)!, markers.at(-1)!, ground);

  const shots = chase.map(({ target, rangeM }, index): Shot => {
    const overview = index < chase.length / 2 ? opening : closing;
    const weight = getOverviewWeight(index / KEYFRAMES_PER_SECOND, durationS);
    // Squaring slows the move near the ground, where the same speed appears faster.
    const share = weight ** 2;
    return {
      target: buildVector((axis) => lerp(target[axis], overview.target[axis], share)),
      rangeM: lerp(rangeM, overview.rangeM, share),
      bearingDeg: bearingsDeg[index]!,
      pitchDeg: lerp(CHASE_PITCH_DEG, OVERVIEW_PITCH_DEG, weight),
    };
  });
  const pitchesDeg = smoothBelowLimits(
    shots.map((shot, index) => findMaxPitchDeg(shot, markers[index]!, ground)),
    SMOOTHING_RADII.pitch,
  );
  return shots.map((shot, index) => ({ ...shot, pitchDeg: pitchesDeg[index]! }));
}

/** Follows the marker's average position, which passes straight through switchbacks. */
function planChase(points: Vector[], markers: Vector[]): Framing[] {
  const getOffsetM = (from: Vector, to: Vector) => Math.hypot(to.x - from.x, to.y - from.y);
  const lengthM = points
    .slice(1)
    .reduce((sumM, point, index) => sumM + getOffsetM(points[index]!, point), 0);
  // Laps are long but cover little ground.
  const extentM = Math.max(...points.map((point) => getOffsetM(points[0]!, point)));
  const rangeM = MIN_CHASE_RANGE_M + Math.min(CHASE_RANGE_PER_LENGTH * lengthM, 3 * extentM);

  const smoothAxis = (axis: keyof Vector) =>
    smoothSeries(
      markers.map((marker) => marker[axis]),
      SMOOTHING_RADII.target,
    );
  const axes = { x: smoothAxis("x"), y: smoothAxis("y"), z: smoothAxis("z") };
  return markers.map((_, index) => ({ target: buildVector((axis) => axes[axis][index]!), rangeM }));
}

/** Prefers to look along the line, and turns aside where the terrain would hide the marker. */
function planBearings(chase: Framing[], markers: Vector[], ground: Ground, durationS: number) {
  const lastIndex = chase.length - 1;

  function getCost(index: number, bearingDeg: number): number {
    const before = chase[clamp(index - SMOOTHING_RADII.direction, 0, lastIndex)]!.target;
    const after = chase[clamp(index + SMOOTHING_RADII.direction, 0, lastIndex)]!.target;
    const deviationRad = toRadians(bearingDeg) - Math.atan2(after.x - before.x, after.y - before.y);
    const shot = { ...chase[index]!, bearingDeg, pitchDeg: CHASE_PITCH_DEG };
    const pitchLossDeg = CHASE_PITCH_DEG - findMaxPitchDeg(shot, markers[index]!, ground);
    return 1 - Math.cos(deviationRad) + pitchLossDeg / PITCH_LOSS_PER_COST_DEG;
  }

  const choicesDeg = chooseBearings(lastIndex / KEYFRAMES_PER_BEARING + 1, (index, bearingDeg) =>
    getCost(index * KEYFRAMES_PER_BEARING, bearingDeg),
  );
  const bearingsDeg = chase.map((_, index) => {
    const { start, end, fraction } = findInterval(choicesDeg, index / lastIndex);
    const orbitTimeS = getOverviewTimeS(index / KEYFRAMES_PER_SECOND, durationS);
    return lerp(start, end, fraction) + OVERVIEW_ORBIT_DEG_PER_S * orbitTimeS;
  });
  return smoothSeries(bearingsDeg, SMOOTHING_RADII.bearing);
}

function frameOverview(
  points: Vector[],
  bearingDeg: number,
  marker: Vector,
  ground: Ground,
): Framing {
  const target = buildVector((axis) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  const fitShot = (pitchDeg: number): Shot => {
    const shot = { target, bearingDeg, pitchDeg };
    return { ...shot, rangeM: Math.max(MIN_OVERVIEW_RANGE_M, findFittingRangeM(shot, points)) };
  };
  // A steeper shot, which the terrain can require, shows the line longer.
  return fitShot(findMaxPitchDeg(fitShot(OVERVIEW_PITCH_DEG), marker, ground));
}
