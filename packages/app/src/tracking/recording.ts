import { getGuidance, type Guidance, type RouteIndex } from "@toposcope/shared/tracking";

import type { StoredRecording } from "../db/user/recordings";

const GPS_TIMEOUT_MS = 30_000;

export interface Recording extends StoredRecording {
  route: RouteIndex | null;
}

export type RecordingStatus = "recording" | "waitingForGps" | "autoPaused" | "paused";

export function getRecordingStatus({ isPaused, state }: Recording, nowMs: number): RecordingStatus {
  if (isPaused) return "paused";
  if (!state.lastFix || nowMs - state.lastFix.t > GPS_TIMEOUT_MS) return "waitingForGps";
  return state.statistics.segment?.isAutoPaused ? "autoPaused" : "recording";
}

/** True when the last fix is the current position. */
export function hasSignal(status: RecordingStatus): boolean {
  return status === "recording" || status === "autoPaused";
}

/** Null without a route, until the first fix, and beyond the end of a completed route. */
export function getRecordingGuidance({ route, state }: Recording): Guidance | null {
  if (!route || !state.routeProgress || !state.lastFix) return null;
  return getGuidance(route, state.routeProgress, state.lastFix, state.statistics.totals);
}
