import { getDistanceM } from "../geo";
import { getSmoothingWeight, interpolateFix, type Fix } from "./fix";

const SMOOTHING_TIME_MS = 1500;
const MIN_STEP_M = 5;
/** A displacement below this multiple of the fix's accuracy can be drift. */
const STEP_ACCURACY_RATIO = 1.5;
/** A path longer than this multiple of its chord is noise, and the chord counts instead. */
const MAX_PATH_CHORD_RATIO = 1.2;

/** Measures horizontal distance in steps that are longer than the position's uncertainty. */
export interface Odometer {
  smoothedFix: Fix;
  stepStart: Fix;
  /** The length of the smoothed path from `stepStart` to `smoothedFix`. */
  pathM: number;
}

export function createOdometer(fix: Fix): Odometer {
  return { smoothedFix: fix, stepStart: fix, pathM: 0 };
}

/** `stepM` is the length of the step that `fix` completes, or 0. */
export function advanceOdometer(
  odometer: Odometer,
  fix: Fix,
  intervalMs: number,
): { odometer: Odometer; stepM: number } {
  const weight = getSmoothingWeight(intervalMs, SMOOTHING_TIME_MS);
  const smoothedFix = interpolateFix(odometer.smoothedFix, fix, weight);
  const pathM = odometer.pathM + getDistanceM(odometer.smoothedFix, smoothedFix);
  const chordM = getDistanceM(odometer.stepStart, smoothedFix);

  if (chordM < Math.max(MIN_STEP_M, fix.acc * STEP_ACCURACY_RATIO)) {
    return { odometer: { ...odometer, smoothedFix, pathM }, stepM: 0 };
  }
  const stepM = pathM <= chordM * MAX_PATH_CHORD_RATIO ? pathM : chordM;
  return { odometer: createOdometer(smoothedFix), stepM };
}
