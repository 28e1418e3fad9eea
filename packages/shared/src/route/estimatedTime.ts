import { toRadians } from "../geo";

export const WALKING_MINUTES_PER_M = 12 / 1000;
export const ASCENT_MINUTES_PER_M = 1 / 10;
const STEEP_DESCENT_MINUTES_PER_M = 1 / 20;
const ROUNDING_MINUTES = 5;

/** A descent is steep when it drops by more than this per metre of distance: 12°. */
export const STEEP_GRADIENT = Math.tan(toRadians(12));

export interface Effort {
  distanceM: number;
  ascentM: number;
  steepDescentM: number;
}

/** Naismith's rule with steep descent, unrounded. */
export function computeWalkingMinutes({ distanceM, ascentM, steepDescentM }: Effort): number {
  return (
    distanceM * WALKING_MINUTES_PER_M +
    ascentM * ASCENT_MINUTES_PER_M +
    steepDescentM * STEEP_DESCENT_MINUTES_PER_M
  );
}

/** Returns the walking time rounded to 5 minutes. */
export function estimateMinutes(effort: Effort): number {
  return Math.round(computeWalkingMinutes(effort) / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}
