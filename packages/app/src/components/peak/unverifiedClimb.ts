import dayjs from "dayjs";
import { randomUUID } from "expo-crypto";

import type { ClimbedPeak } from "../../db/user/climbs";
import type { PeakSummary } from "./peakSummary";

export function createUnverifiedClimb(peak: PeakSummary, climbedAt: Date): ClimbedPeak {
  return {
    id: randomUUID(),
    peakId: peak.id,
    peakName: peak.name,
    elevationM: peak.elevationM ?? null,
    lat: peak.lat,
    lon: peak.lon,
    date: dayjs(climbedAt).format("YYYY-MM-DD"),
    climbedAt: climbedAt.toISOString(),
    activityId: null,
    verified: false,
  };
}
