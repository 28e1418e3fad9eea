import { MINUTE_MS } from "@toposcope/shared/units";

import type { ClimbedPeak } from "../../db/user/climbs";
import type { Recording } from "../../tracking/recording";
import { useActivityClimbs } from "../activities/useClimbLog";

/** The screen is usually locked at the moment of arrival. */
const ANNOUNCEMENT_DURATION_MS = 15 * MINUTE_MS;

/** Returns the recording's latest climb while it is recent. */
export function useReachedSummit({ activityId, state }: Recording): ClimbedPeak | null {
  const climb = useActivityClimbs(activityId).at(-1);
  if (!climb || !state.lastFix) return null;
  return state.lastFix.t - Date.parse(climb.climbedAt) < ANNOUNCEMENT_DURATION_MS ? climb : null;
}
