import { STEEP_GRADIENT, type Effort, type PathPoint } from "../route";
import { getPointAt, type RoutingTile } from "./routingTile";
import { describeWay } from "./wayFlags";

const MIN_PENALIZED_SLOPE_DEG = 30;
const SLOPE_WEIGHT_STEP_DEG = 5;

/** A directed part of one edge, between two positions as `getPointAt` takes them. */
export interface Stretch {
  tile: RoutingTile;
  flags: number;
  from: number;
  to: number;
}

export interface StretchMeasures extends Effort {
  /** The distance in terrain from 30°, counted twice at 35°, three times at 40°, and so on. */
  weightedSteepTerrainM: number;
}

export function measureStretch({ tile, from, to }: Stretch): StretchMeasures {
  const { segmentLengthsM, elevationsM, slopesDeg } = tile;
  const start = Math.min(from, to);
  const end = Math.max(from, to);
  const direction = Math.sign(to - from);
  let distanceM = 0;
  let ascentM = 0;
  let steepDescentM = 0;
  let weightedSteepTerrainM = 0;
  for (let vertex = Math.floor(start); vertex < end; vertex++) {
    const share = Math.min(end, vertex + 1) - Math.max(start, vertex);
    const lengthM = share * segmentLengthsM[vertex]!;
    // Where terrain is missing the rise is NaN, which fails both comparisons.
    const riseM = share * direction * (elevationsM[vertex + 1]! - elevationsM[vertex]!);
    const excessDeg =
      Math.max(slopesDeg[vertex]!, slopesDeg[vertex + 1]!) - MIN_PENALIZED_SLOPE_DEG;
    distanceM += lengthM;
    if (riseM > 0) ascentM += riseM;
    if (-riseM > STEEP_GRADIENT * lengthM) steepDescentM -= riseM;
    if (excessDeg >= 0) weightedSteepTerrainM += lengthM * (1 + excessDeg / SLOPE_WEIGHT_STEP_DEG);
  }
  return { distanceM, ascentM, steepDescentM, weightedSteepTerrainM };
}

/** Lists the points of a stretch in travel order, without its first one. */
export function listStretchPoints({ tile, flags, from, to }: Stretch): PathPoint[] {
  const way = describeWay(flags);
  const points: PathPoint[] = [];
  for (let position = from; position !== to;) {
    position =
      from < to ? Math.min(to, Math.floor(position) + 1) : Math.max(to, Math.ceil(position) - 1);
    const { lat, lon, elevationM } = getPointAt(tile, position);
    points.push({ lat, lon, elevationM, way });
  }
  return points;
}
