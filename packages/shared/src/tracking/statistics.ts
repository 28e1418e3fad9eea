import { getDistanceM } from "../geo";
import { clamp } from "../math";
import { advanceAltimeter, createAltimeter, getPendingRiseM, type Altimeter } from "./altimeter";
import type { ActivityType, Fix } from "./fix";
import {
  advanceMotion,
  AUTO_PAUSE_DELAY_MS,
  createMotion,
  getRecentSpeedMps,
  isStationary,
  type Motion,
} from "./motion";
import { advanceOdometer, createOdometer, type Odometer } from "./odometer";
import { advanceSkiDetector, INITIAL_SKI_DETECTOR, type SkiDetector } from "./skiing";

export interface TrackTotals {
  distanceM: number;
  /** Excludes manual and automatic pauses. */
  durationS: number;
  /** Excludes `liftAscentM`. */
  ascentM: number;
  descentM: number;
  maxElevationM: number | null;
  /** This and `runCount` are 0 unless the activity type is "ski". */
  liftAscentM: number;
  runCount: number;
}

interface SegmentState {
  lastFix: Fix;
  isAutoPaused: boolean;
  odometer: Odometer;
  motion: Motion;
  altimeter: Altimeter | null;
  skiDetector: SkiDetector;
}

/** An immutable JSON value whose size does not depend on the number of fixes. */
export interface Statistics {
  type: ActivityType;
  /** Lags behind the last fix while a segment is open. Display `getLiveTotals`. */
  totals: TrackTotals;
  /** The time up to which `totals.durationS` is counted. Null between segments. */
  countedUntilMs: number | null;
  /** Null until the first fix of a segment. */
  segment: SegmentState | null;
}

const ZERO_TOTALS: TrackTotals = {
  distanceM: 0,
  durationS: 0,
  ascentM: 0,
  descentM: 0,
  maxElevationM: null,
  liftAscentM: 0,
  runCount: 0,
};

export function createStatistics(type: ActivityType): Statistics {
  return { type, totals: ZERO_TOTALS, countedUntilMs: null, segment: null };
}

/** Starts the clock before the segment's first fix, which otherwise starts it. */
export function openSegment(statistics: Statistics, timeMs: number): Statistics {
  return { ...statistics, countedUntilMs: timeMs };
}

export function closeSegment(statistics: Statistics, timeMs: number): Statistics {
  const altimeter = statistics.segment?.altimeter;
  let totals = getLiveTotals(statistics, timeMs);
  if (altimeter) {
    // The filters have not yet passed the last sample, which can be the summit.
    const maxElevationM = Math.max(totals.maxElevationM!, altimeter.samplesM[1]);
    totals = { ...addRise(totals, getPendingRiseM(altimeter)), maxElevationM };
  }
  return { ...statistics, totals, countedUntilMs: null, segment: null };
}

/** `fix.t` must not precede the previous fix or the start of the segment. */
export function addFix(statistics: Statistics, fix: Fix): Statistics {
  const previous = statistics.segment ?? createSegmentState(fix);
  const intervalMs = fix.t - previous.lastFix.t;
  const { odometer, stepM } = advanceOdometer(previous.odometer, fix, intervalMs);
  const motion = advanceMotion(previous.motion, fix, intervalMs);
  const isAutoPaused = isStationary(motion);
  const countedMs = isAutoPaused
    ? getPendingDurationMs(statistics, fix.t)
    : fix.t - (statistics.countedUntilMs ?? fix.t);

  const segment = { ...previous, lastFix: fix, isAutoPaused, odometer, motion };
  const totals = {
    ...statistics.totals,
    distanceM: statistics.totals.distanceM + stepM,
    durationS: statistics.totals.durationS + countedMs / 1000,
  };
  const { type } = statistics;
  return { type, countedUntilMs: fix.t, ...addElevation(type, totals, segment) };
}

/** Returns the totals including the unfinished step and the time since the last fix. */
export function getLiveTotals(statistics: Statistics, nowMs: number): TrackTotals {
  const { totals, segment } = statistics;
  const isMoving = segment !== null && !segment.isAutoPaused;
  const pendingStepM = isMoving ? getDistanceM(segment.odometer.stepStart, segment.lastFix) : 0;
  return {
    ...totals,
    distanceM: totals.distanceM + pendingStepM,
    durationS: totals.durationS + getPendingDurationMs(statistics, nowMs) / 1000,
  };
}

/** Returns the totals of a complete track. No segment may be empty. */
export function computeTotals(type: ActivityType, segments: readonly Fix[][]): TrackTotals {
  let statistics = createStatistics(type);
  for (const fixes of segments) {
    statistics = closeSegment(fixes.reduce(addFix, statistics), fixes.at(-1)!.t);
  }
  return statistics.totals;
}

function createSegmentState(fix: Fix): SegmentState {
  return {
    lastFix: fix,
    isAutoPaused: false,
    odometer: createOdometer(fix),
    motion: createMotion(fix),
    altimeter: null,
    skiDetector: INITIAL_SKI_DETECTOR,
  };
}

/** Without a fix that shows movement, the clock runs for at most the auto-pause delay. */
function getPendingDurationMs({ countedUntilMs, segment }: Statistics, nowMs: number): number {
  if (countedUntilMs === null || segment?.isAutoPaused) return 0;
  return clamp(nowMs - countedUntilMs, 0, AUTO_PAUSE_DELAY_MS);
}

function addElevation(type: ActivityType, previousTotals: TrackTotals, segment: SegmentState) {
  const { ele, t } = segment.lastFix;
  if (ele === null) return { totals: previousTotals, segment };

  const previousAltimeter = segment.altimeter ?? createAltimeter(ele, t);
  const { altimeter, riseM } = advanceAltimeter(previousAltimeter, ele, t);
  const maxElevationM = Math.max(previousTotals.maxElevationM ?? -Infinity, altimeter.medianM);
  const totals = { ...addRise(previousTotals, riseM), maxElevationM };
  if (type !== "ski") return { totals, segment: { ...segment, altimeter } };

  const { detector, liftAscentM, startsRun } = advanceSkiDetector(segment.skiDetector, {
    timeMs: t,
    elevationM: altimeter.smoothedM,
    riseM,
    speedMps: getRecentSpeedMps(segment.motion),
  });
  return {
    totals: {
      ...totals,
      ascentM: Math.max(0, totals.ascentM - liftAscentM),
      liftAscentM: totals.liftAscentM + liftAscentM,
      runCount: totals.runCount + Number(startsRun),
    },
    segment: { ...segment, altimeter, skiDetector: detector },
  };
}

function addRise(totals: TrackTotals, riseM: number): TrackTotals {
  return riseM > 0
    ? { ...totals, ascentM: totals.ascentM + riseM }
    : { ...totals, descentM: totals.descentM - riseM };
}
