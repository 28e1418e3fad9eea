import type { MapFeature } from "@toposcope/map/mapProtocol";

/** What a map label, a Finder label or a search result knows of a peak. */
export type PeakSummary = Omit<MapFeature, "kind">;
