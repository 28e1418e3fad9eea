import type { Challenge } from "@toposcope/shared/api";

/** January 2027, with the targets osm-node-1 and osm-node-2. */
export function buildChallenge(): Challenge {
  return {
    id: "2027-01",
    month: "2027-01",
    title: "Around Serles",
    peakIds: ["osm-node-1", "osm-node-2"],
    peaks: [
      { id: "osm-node-1", name: "Serles", lat: 47.124, lon: 11.381, elevationM: 2717 },
      { id: "osm-node-2", name: "Habicht", lat: 47.044, lon: 11.29, elevationM: 3277 },
    ],
    startsAt: "2027-01-01T00:00:00Z",
    endsAt: "2027-02-01T00:00:00Z",
  };
}
