import type { MapLine } from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";

export function toTrackLine(points: LatLon[]): MapLine {
  return { style: "track", points };
}
