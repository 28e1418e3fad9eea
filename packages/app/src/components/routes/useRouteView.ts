import type { MapLine, MapMarker } from "@toposcope/map/mapProtocol";
import {
  findSampleAt,
  type ElevationSample,
  type RoutePlan,
  type RouteSection,
} from "@toposcope/shared/route";
import { useMemo, useState, type RefObject } from "react";

import type { TerrainMapHandle } from "../map";
import { frameRoute, frameSection } from "./routeCamera";
import { buildRouteLines } from "./routeLines";

export type RouteView = ReturnType<typeof useRouteView>;

/** Links a route's map with its chart cursor and its sections. */
export function useRouteView(plan: RoutePlan | null, mapRef: RefObject<TerrainMapHandle | null>) {
  const [storedCursor, setCursor] = useState<ElevationSample | null>(null);
  const [storedSection, setSection] = useState<RouteSection | null>(null);
  const [isSectionListOpen, setIsSectionListOpen] = useState(false);
  // Both belong to one plan, and lapse when another replaces it.
  const cursor = storedCursor && plan?.samples.includes(storedCursor) ? storedCursor : null;
  const section = storedSection && plan?.sections.includes(storedSection) ? storedSection : null;
  const routeLines = useMemo(() => buildRouteLines(plan), [plan]);
  const lines = useMemo(
    (): MapLine[] =>
      section ? [{ style: "highlight", points: section.points }, ...routeLines] : routeLines,
    [routeLines, section],
  );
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
    else frameRoute(mapRef.current, plan.samples);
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
