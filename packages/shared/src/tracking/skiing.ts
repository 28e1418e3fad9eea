import { advanceHysteresis, createHysteresis, type Hysteresis } from "./hysteresis";

const MIN_RUN_DESCENT_M = 30;
/** Slow surface lifts move at 2 m/s. Ski tourers ascend at about 1 m/s. */
const MIN_LIFT_SPEED_MPS = 1.8;
/** The smoothed elevation keeps rising for this long after a lift ride. */
const LIFT_EXIT_DELAY_MS = 30_000;
/** A lift gains less than this before the smoothed speed identifies it. */
const MAX_BOARDING_ASCENT_M = 25;

export interface SkiDetector {
  runHysteresis: Hysteresis | null;
  /** The last time at which the speed was that of a lift. */
  liftSpeedTimeMs: number;
  /** The ascent counted as the skier's own since the last descent or lift ride. */
  ownAscentM: number;
}

export const INITIAL_SKI_DETECTOR: SkiDetector = {
  runHysteresis: null,
  liftSpeedTimeMs: 0,
  ownAscentM: 0,
};

interface SkiSample {
  timeMs: number;
  elevationM: number;
  riseM: number;
  speedMps: number;
}

/** `liftAscentM` can exceed `riseM`: it includes the start of the ride, once that is identified. */
export function advanceSkiDetector(
  detector: SkiDetector,
  { timeMs, elevationM, riseM, speedMps }: SkiSample,
): { detector: SkiDetector; liftAscentM: number; startsRun: boolean } {
  const previousHysteresis = detector.runHysteresis ?? createHysteresis(elevationM);
  const runHysteresis = advanceHysteresis(previousHysteresis, elevationM, MIN_RUN_DESCENT_M);
  const liftSpeedTimeMs = speedMps >= MIN_LIFT_SPEED_MPS ? timeMs : detector.liftSpeedTimeMs;
  const isOnLift = riseM > 0 && timeMs - liftSpeedTimeMs <= LIFT_EXIT_DELAY_MS;
  const boardingAscentM = detector.ownAscentM < MAX_BOARDING_ASCENT_M ? detector.ownAscentM : 0;
  const ownAscentM = isOnLift || riseM < 0 ? 0 : detector.ownAscentM + riseM;

  return {
    detector: { runHysteresis, liftSpeedTimeMs, ownAscentM },
    liftAscentM: isOnLift ? riseM + boardingAscentM : 0,
    startsRun: runHysteresis.direction < 0 && previousHysteresis.direction >= 0,
  };
}
