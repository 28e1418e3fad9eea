import { DEFAULT_ROUTING_PROFILE, type Route } from "@toposcope/shared/route";

/** A route that runs 1 km north and climbs 100 m. */
export function buildRoute(fields: Partial<Route> = {}): Route {
  return {
    id: "route-1",
    name: "Serles",
    waypoints: [
      { lat: 47, lon: 11 },
      { lat: 47.009, lon: 11 },
    ],
    geometry: [
      [47, 11, 1000],
      [47.009, 11, 1100],
    ],
    offTrailIndexes: [],
    profile: DEFAULT_ROUTING_PROFILE,
    distanceM: 1000,
    ascentM: 100,
    descentM: 0,
    estMinutes: 20,
    maxSlopeDeg: 6,
    samples: [],
    sections: [],
    avalancheTerrainM: 0,
    extremeTerrainM: 0,
    unknownSlopeM: 0,
    createdAt: "2027-01-15T12:00:00.000Z",
    updatedAt: "2027-01-15T12:00:00.000Z",
    ...fields,
  };
}
