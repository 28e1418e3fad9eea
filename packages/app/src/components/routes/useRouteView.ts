import type { MapLine, MapMarker } from "@toposcope/map/mapProtocol";
import {
  splitGeometry,
  toLatLon,
  type ElevationSample,
  type RoutePlan,
  type RouteSection,
} from "@toposcope/shared/route";
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from "react";

import type { TerrainMapHandle } from "../map";

/** Steeper than the Map screen's view, so that ridges hide less of a route. */
export const ROUTE_PITCH_DEG = 45;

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
    mapRef.current?.fitPoints(nextSection?.points ?? plan?.geometry.map(toLatLon) ?? []);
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

/**
 * Frames a route when it appears, and again while the sheet settles. Returns a function that hands
 * the camera over to the user until the next route appears.
 */
export function useRouteFraming(
  plan: RoutePlan | null,
  mapRef: RefObject<TerrainMapHandle | null>,
  sheetHeight: number,
) {
  const isFramingRef = useRef(true);
  const geometry = plan?.geometry;
  const frameRoute = useEffectEvent(() => {
    if (!geometry) isFramingRef.current = true;
    else if (isFramingRef.current && sheetHeight > 0)
      mapRef.current?.fitPoints(geometry.map(toLatLon));
  });

  useEffect(() => frameRoute(), [geometry, sheetHeight]);

  return function releaseCamera() {
    if (geometry) isFramingRef.current = false;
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
