import { getSmoothingWeight } from "./fix";
import { advanceHysteresis, createHysteresis, type Hysteresis } from "./hysteresis";

const ASCENT_THRESHOLD_M = 3;
const SMOOTHING_TIME_MS = 8000;
/** Between samples further apart, a single high one is a summit and not a spike. */
const MAX_SPIKE_INTERVAL_MS = 60_000;
/** A faster lasting change is the receiver correcting its altitude. */
const MAX_VERTICAL_SPEED_MPS = 25;

/** Filters elevations: a median of three, a moving average, then hysteresis. */
export interface Altimeter {
  timeMs: number;
  /** The last two unfiltered elevations, oldest first. */
  samplesM: [number, number];
  medianM: number;
  smoothedM: number;
  hysteresis: Hysteresis;
}

export function createAltimeter(elevationM: number, timeMs: number): Altimeter {
  return {
    timeMs,
    samplesM: [elevationM, elevationM],
    medianM: elevationM,
    smoothedM: elevationM,
    hysteresis: createHysteresis(elevationM),
  };
}

/** `riseM` is the ascent that the sample adds, or the descent when it is negative. */
export function advanceAltimeter(
  altimeter: Altimeter,
  elevationM: number,
  timeMs: number,
): { altimeter: Altimeter; riseM: number } {
  const intervalMs = timeMs - altimeter.timeMs;
  const [olderM, newerM] =
    intervalMs > MAX_SPIKE_INTERVAL_MS ? [elevationM, elevationM] : altimeter.samplesM;
  const medianM = getMedian(olderM, newerM, elevationM);
  const maxChangeM = MAX_VERTICAL_SPEED_MPS * Math.max(1, intervalMs / 1000);
  if (Math.abs(medianM - altimeter.medianM) > maxChangeM) {
    return { altimeter: createAltimeter(medianM, timeMs), riseM: 0 };
  }

  const weight = getSmoothingWeight(intervalMs, SMOOTHING_TIME_MS);
  const smoothedM = altimeter.smoothedM + (medianM - altimeter.smoothedM) * weight;
  const hysteresis = advanceHysteresis(altimeter.hysteresis, smoothedM, ASCENT_THRESHOLD_M);
  return {
    altimeter: { timeMs, samplesM: [newerM, elevationM], medianM, smoothedM, hysteresis },
    riseM: hysteresis.extremeM - altimeter.hysteresis.extremeM,
  };
}

/** Returns the rise up to the last sample that the filters' delay has not yet reported. */
export function getPendingRiseM({ hysteresis, samplesM }: Altimeter): number {
  const { extremeM } = advanceHysteresis(hysteresis, samplesM[1], ASCENT_THRESHOLD_M);
  return extremeM - hysteresis.extremeM;
}

function getMedian(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}
