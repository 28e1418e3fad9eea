import type { ActivityType, Fix, TrackFix } from "./fix";
import { filterFix, INITIAL_FIX_FILTER, type FixFilter } from "./fixFilter";
import type { RouteIndex } from "./routeIndex";
import { advanceRouteProgress, type RouteProgress } from "./routeProgress";
import {
  addFix,
  closeSegment,
  createStatistics,
  openSegment,
  type Statistics,
  type TrackTotals,
} from "./statistics";

/**
 * Everything needed to continue a recording. It is stored as JSON with each fix, so a change to
 * its shape, or to that of its parts, needs a migration.
 */
export interface RecordingState {
  /** A fix up to this time is a duplicate, or precedes the open segment. */
  processedUntilMs: number;
  fixCount: number;
  lastFix: Fix | null;
  segmentIndex: number;
  filter: FixFilter;
  statistics: Statistics;
  routeProgress: RouteProgress | null;
}

export function createRecordingState(type: ActivityType, timeMs: number): RecordingState {
  return {
    processedUntilMs: timeMs - 1,
    fixCount: 0,
    lastFix: null,
    segmentIndex: 0,
    filter: INITIAL_FIX_FILTER,
    statistics: openSegment(createStatistics(type), timeMs),
    routeProgress: null,
  };
}

export function pauseRecordingState(state: RecordingState, timeMs: number): RecordingState {
  return { ...state, statistics: closeSegment(state.statistics, timeMs) };
}

/** Returns the totals that a recording has if it ends at `timeMs`. */
export function getFinalTotals(state: RecordingState, timeMs: number): TrackTotals {
  return closeSegment(state.statistics, timeMs).totals;
}

export function resumeRecordingState(state: RecordingState, timeMs: number): RecordingState {
  return {
    ...state,
    processedUntilMs: timeMs - 1,
    segmentIndex: state.segmentIndex + 1,
    filter: INITIAL_FIX_FILTER,
    statistics: openSegment(state.statistics, timeMs),
  };
}

/** `fixes` can be unordered and repeat earlier ones. `trackFixes` are those to append. */
export function applyFixes(
  initialState: RecordingState,
  fixes: readonly Fix[],
  route: RouteIndex | null,
): { state: RecordingState; trackFixes: TrackFix[] } {
  const trackFixes: TrackFix[] = [];
  let state = initialState;
  // A fix that cannot be stored would fail every later write together with it.
  const validFixes = fixes.filter(({ lat, lon, t }) => [lat, lon, t].every(Number.isFinite));

  for (const { lat, lon, ele, t, acc } of validFixes.sort((first, second) => first.t - second.t)) {
    if (t <= state.processedUntilMs) continue;
    const result = filterFix(state.filter, { lat, lon, ele, t, acc }, state.statistics.type);
    state = { ...state, processedUntilMs: t, filter: result.filter };
    if (result.isDisconnected) state = endSegmentAtLastFix(state);
    for (const fix of result.acceptedFixes) {
      state = acceptFix(state, fix, route);
      trackFixes.push({ ...fix, segmentIndex: state.segmentIndex });
    }
  }
  return { state, trackFixes };
}

function endSegmentAtLastFix(state: RecordingState): RecordingState {
  return { ...pauseRecordingState(state, state.lastFix!.t), segmentIndex: state.segmentIndex + 1 };
}

function acceptFix(state: RecordingState, fix: Fix, route: RouteIndex | null): RecordingState {
  return {
    ...state,
    fixCount: state.fixCount + 1,
    lastFix: fix,
    statistics: addFix(state.statistics, fix),
    routeProgress: route && advanceRouteProgress(route, state.routeProgress, fix),
  };
}
