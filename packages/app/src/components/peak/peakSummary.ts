import type { MapFeature } from "@toposcope/map/mapProtocol";

/** The fields of a peak that a map label, a Finder label and a search result all have. */
export type PeakSummary = Omit<MapFeature, "kind">;
