import type { MapLine, MapMarker } from "@toposcope/map/mapProtocol";
import {
  findSampleAt,
  splitGeometry,
  toLatLon,
  type ElevationSample,
  type RoutePlan,
  type RouteSection,
} from "@toposcope/shared/route";
import { useMemo, useState, type RefObject } from "react";

import type { TerrainMapHandle } from "../map";
import { frameRoute, frameSection } from "./routeCamera";

export type RouteView = ReturnType<typeof useRouteView>;

/** Links a route's map with its chart cursor and its sections. */
export function useRouteView(plan: RoutePlan | null, mapRef: RefObject<TerrainMapHandle | null>) {
  const [storedCursor, setCursor] = useState<ElevationSample | null>(null);
  const [storedSection, setSection] = useState<RouteSection | null>(null);
  const [isSectionListOpen, setIsSectionListOpen] = useState(false);
  // Both belong to one plan, and lapse when another replaces it.
  const cursor = plan?.samples.find((sample) => sample === storedCursor) ?? null;
  const section = plan?.sections.find((candidate) => candidate === storedSection) ?? null;
  const lines = useMemo(() => (plan ? buildLines(plan, section) : []), [plan, section]);
  const cursorMarkers: MapMarker[] = cursor
    ? [{ id: "cursor", style: "cursor", lat: cursor.lat, lon: cursor.lon }]
    : [];

  /** Null returns to the whole route. */
  function showSection(nextSection: RouteSection | null) {
    setSection(nextSection);
    setIsSectionListOpen(false);
    if (!plan || !mapRef.current) return;
    setCursor(nextSection && findSampleAt(plan.samples, nextSection.startM)!);
    if (nextSection) frameSection(mapRef.current, nextSection);
    else frameRoute(mapRef.current, plan);
  }

  return {
    lines,
    cursor,
    cursorMarkers,
    setCursor,
    section,
    showSection,
    isSectionListOpen,
    setIsSectionListOpen,
  };
}

function buildLines(plan: RoutePlan, section: RouteSection | null): MapLine[] {
  const { parts, offTrailLines } = splitGeometry(plan);
  const lines: MapLine[] = [
    { style: "highlight", points: section?.points ?? [] },
    ...parts.map((part): MapLine => ({ style: "route", points: part.map(toLatLon) })),
    ...offTrailLines.map((line): MapLine => ({ style: "offTrail", points: line.map(toLatLon) })),
  ];
  return lines.filter(({ points }) => points.length > 1);
}
