import { getSlopeDistanceM, getSmoothingWeight, interpolateFix, type Fix } from "./fix";

export const AUTO_PAUSE_DELAY_MS = 120_000;
const AUTO_PAUSE_SPEED_MPS = 0.5 / 3.6;
const SMOOTHING_TIME_MS = 8000;
const SAMPLE_INTERVAL_MS = 10_000;

/** Recent smoothed positions. Their times are smoothed alike, so the delay does not bias speeds. */
export interface Motion {
  current: Fix;
  /** Oldest first, at least SAMPLE_INTERVAL_MS apart. Only the first can precede the window. */
  samples: Fix[];
}

export function createMotion(fix: Fix): Motion {
  return { current: fix, samples: [fix] };
}

export function advanceMotion(motion: Motion, fix: Fix, intervalMs: number): Motion {
  const weight = getSmoothingWeight(intervalMs, SMOOTHING_TIME_MS);
  const current = interpolateFix(motion.current, fix, weight);
  const isSampleDue = current.t - motion.samples.at(-1)!.t >= SAMPLE_INTERVAL_MS;
  const samples = isSampleDue ? [...motion.samples, current] : motion.samples;
  const windowStartIndex = samples.findIndex(({ t }) => current.t - t < AUTO_PAUSE_DELAY_MS);
  return { current, samples: samples.slice(Math.max(0, windowStartIndex - 1)) };
}

/** True when the speed over the last two minutes, vertical movement included, is below 0.5 km/h. */
export function isStationary({ current, samples }: Motion): boolean {
  if (current.t - samples[0]!.t < AUTO_PAUSE_DELAY_MS) return false;
  return samples.every((sample) => {
    const durationS = Math.max(AUTO_PAUSE_DELAY_MS, current.t - sample.t) / 1000;
    return getSlopeDistanceM(sample, current) < AUTO_PAUSE_SPEED_MPS * durationS;
  });
}

/** Returns the speed over the last one to two sample intervals. */
export function getRecentSpeedMps({ current, samples }: Motion): number {
  const start = samples.at(-2);
  return start ? (getSlopeDistanceM(start, current) * 1000) / (current.t - start.t) : 0;
}
