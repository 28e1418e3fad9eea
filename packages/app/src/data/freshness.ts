import { HOUR_MS, MINUTE_MS } from "@toposcope/shared/units";

import type { StoredResponse } from "../db/map/responses";

/** Tiles change only when the operator imports data. */
const TILE_MAX_AGE_MS = 24 * HOUR_MS;
/** Shorter, so that a newly imported area appears soon. */
const EMPTY_TILE_MAX_AGE_MS = HOUR_MS;
const DEFAULT_MAX_AGE_MS = MINUTE_MS;

/** A stale response is still served, and revalidated in the background. */
export function isResponseStale(response: StoredResponse, nowMs: number): boolean {
  // The age is negative after the phone's clock has been set back.
  return Math.abs(nowMs - response.fetchedAtMs) > getMaxAgeMs(response);
}

function getMaxAgeMs({ path, body }: StoredResponse): number {
  if (!path.startsWith("/tiles/")) return DEFAULT_MAX_AGE_MS;
  return body ? TILE_MAX_AGE_MS : EMPTY_TILE_MAX_AGE_MS;
}
