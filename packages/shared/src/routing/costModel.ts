import {
  ASCENT_MINUTES_PER_M,
  computeWalkingMinutes,
  WALKING_MINUTES_PER_M,
  type RoutingProfile,
} from "../route";
import { measureStretch, type Stretch, type StretchMeasures } from "./stretch";
import { getSacGrade, getWayClass, hasFlag, WAY_FLAGS, type WayClass } from "./wayFlags";

/** Keeps walkers off a main road where a path runs beside it. */
const MAJOR_ROAD_FACTOR = 1.3;

const MAX_SKI_SAC_GRADE = 3;
const OFF_SKI_TOUR_FACTOR = 1.6;
const STEEP_TERRAIN_MINUTES_PER_M = 3 * WALKING_MINUTES_PER_M;

/** 15 km/h. */
const CYCLING_MINUTES_PER_M = 4 / 1000;
const CYCLING_FACTORS: Partial<Record<WayClass, number>> = {
  majorRoad: MAJOR_ROAD_FACTOR,
  track: 1.25,
  footway: 1.5,
  path: 1.5,
};

/** What a profile may use, and at what cost. Costs are minutes, weighted by preference. */
export interface CostModel {
  /** Equal for models that give equal costs. */
  key: string;
  /** No metre costs less, which makes the search's heuristic admissible. */
  minCostPerM: number;
  allowsWay: (flags: number, isForward: boolean) => boolean;
  computeCost: (flags: number, measures: StretchMeasures) => number;
}

const SKI_TOUR_MODEL: CostModel = {
  key: "skiTour",
  minCostPerM: WALKING_MINUTES_PER_M,
  allowsWay: (flags) =>
    hasFlag(flags, WAY_FLAGS.skiAccess) &&
    (hasFlag(flags, WAY_FLAGS.skiTour) || getSacGrade(flags) <= MAX_SKI_SAC_GRADE),
  computeCost: (flags, measures) =>
    computeWalkingMinutes(measures) *
      (hasFlag(flags, WAY_FLAGS.skiTour) ? 1 : OFF_SKI_TOUR_FACTOR) +
    measures.weightedSteepTerrainM * STEEP_TERRAIN_MINUTES_PER_M,
};

const BIKE_MODEL: CostModel = {
  key: "bike",
  minCostPerM: CYCLING_MINUTES_PER_M,
  allowsWay: (flags, isForward) =>
    hasFlag(flags, isForward ? WAY_FLAGS.bikeForwardAccess : WAY_FLAGS.bikeBackwardAccess),
  computeCost: (flags, { distanceM, ascentM }) =>
    distanceM * CYCLING_MINUTES_PER_M * (CYCLING_FACTORS[getWayClass(flags)] ?? 1) +
    ascentM * ASCENT_MINUTES_PER_M,
};

export function getCostModel({ mode, maxSacGrade, allowsViaFerrata }: RoutingProfile): CostModel {
  if (mode === "skiTour") return SKI_TOUR_MODEL;
  if (mode === "bike") return BIKE_MODEL;
  return {
    key: `hike/${maxSacGrade}/${allowsViaFerrata}`,
    minCostPerM: WALKING_MINUTES_PER_M,
    allowsWay: (flags) =>
      hasFlag(flags, WAY_FLAGS.footAccess) &&
      getSacGrade(flags) <= maxSacGrade &&
      (allowsViaFerrata || getWayClass(flags) !== "viaFerrata"),
    computeCost: computeHikingCost,
  };
}

function computeHikingCost(flags: number, measures: StretchMeasures): number {
  const factor = getWayClass(flags) === "majorRoad" ? MAJOR_ROAD_FACTOR : 1;
  return factor * computeWalkingMinutes(measures);
}

/** Returns Infinity where `model` does not allow the stretch in its direction. */
export function computeStretchCost(model: CostModel, stretch: Stretch): number {
  const { flags, from, to } = stretch;
  if (from === to) return 0;
  if (!model.allowsWay(flags, from < to)) return Infinity;
  return model.computeCost(flags, measureStretch(stretch));
}
