import type { ClimbedPeak } from "../src/db/user/climbs";

export function buildClimb(fields: Partial<ClimbedPeak> = {}): ClimbedPeak {
  return {
    id: "climb-1",
    peakId: "osm-node-1",
    peakName: "Serles",
    elevationM: 2717,
    lat: 47.124,
    lon: 11.381,
    date: "2027-01-15",
    climbedAt: "2027-01-15T12:00:00.000Z",
    activityId: null,
    verified: false,
    ...fields,
  };
}
