import type { MapLine } from "@toposcope/map/mapProtocol";
import { splitGeometry, thinPoints, toLatLon, type RoutePlan } from "@toposcope/shared/route";

export function buildRouteLines(plan: RoutePlan | null | undefined): MapLine[] {
  if (!plan) return [];

  const { parts, offTrailLines } = splitGeometry(plan);
  const lines: MapLine[] = [
    ...parts.map((part): MapLine => ({ style: "route", points: thinPoints(part.map(toLatLon)) })),
    ...offTrailLines.map((line): MapLine => ({ style: "offTrail", points: line.map(toLatLon) })),
  ];
  return lines.filter(({ points }) => points.length > 1);
}
