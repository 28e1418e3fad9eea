import { toMercator } from "@toposcope/shared/geo";
import { formatElevation } from "@toposcope/shared/units";
import type { Point } from "geojson";
import type { Map as MapLibreMap } from "maplibre-gl";

import type { MapFeature, MapState } from "../mapProtocol";
import type { Label, LabelStyle } from "./label";

/** Properties of the `peak`, `hut` and `place` tile layers. */
interface PointProperties {
  id: string;
  name?: string;
  class?: string;
  elevationM?: number;
  importance?: number;
  count?: number;
}

const MIN_HUT_ZOOM = 11.5;
const HUT_PRIORITY = 1.45;

/** A peak's priority is 1 plus its importance. */
const PLACE_RULES: Record<string, { style: LabelStyle; priority: number; minZoom: number }> = {
  city: { style: "town", priority: 2, minZoom: 0 },
  town: { style: "town", priority: 1.6, minZoom: 7 },
  village: { style: "village", priority: 1.25, minZoom: 9 },
  hamlet: { style: "hamlet", priority: 0.7, minZoom: 12.5 },
};

function queryPoints(map: MapLibreMap, kind: "peak" | "hut" | "place") {
  return map
    .querySourceFeatures(kind === "peak" ? "peaks" : "map", {
      sourceLayer: kind,
      filter: ["to-boolean", ["get", "name"]],
    })
    .map(({ geometry, properties }) => {
      const { id, name = "", elevationM, ...ranking } = properties as PointProperties;
      const [lon = 0, lat = 0] = (geometry as Point).coordinates;
      const feature: MapFeature = { kind, id, name, lat, lon, elevationM };
      return { feature, ...ranking };
    });
}

function createLabel(feature: MapFeature, { unitSystem }: MapState) {
  const { kind, id, name, elevationM } = feature;
  const hasDetail = kind === "peak" && typeof elevationM === "number";
  return {
    key: `${kind}/${id}`,
    text: name,
    detail: hasDetail ? formatElevation(elevationM, unitSystem).text : undefined,
    anchor: toMercator(feature),
    feature,
  };
}

function listPeakLabels(map: MapLibreMap, state: MapState): Label[] {
  return queryPoints(map, "peak").map(({ feature, importance = 0, count = 1 }) => ({
    ...createLabel(feature, state),
    style: "peak",
    priority: 1 + importance,
    summitCount: count,
  }));
}

function listHutLabels(map: MapLibreMap, state: MapState): Label[] {
  if (!state.layers.huts || map.getZoom() < MIN_HUT_ZOOM) return [];
  return queryPoints(map, "hut").map(({ feature }) => ({
    ...createLabel(feature, state),
    style: "hut",
    priority: HUT_PRIORITY,
  }));
}

function listPlaceLabels(map: MapLibreMap, state: MapState): Label[] {
  return queryPoints(map, "place").flatMap(
    ({ feature, importance = 0, class: placeClass = "" }) => {
      const rule = PLACE_RULES[placeClass];
      if (!rule || map.getZoom() < rule.minZoom) return [];
      const priority = rule.priority + importance / 10;
      return { ...createLabel(feature, state), style: rule.style, priority };
    },
  );
}

/** The selection has a label even where the tiles of this zoom leave its feature out. */
function listSelectionLabels(state: MapState): Label[] {
  const { selection } = state;
  if (!selection || selection.kind === "point" || !selection.name) return [];
  const style = selection.kind === "place" ? "village" : selection.kind;
  return [{ ...createLabel(selection, state), style, priority: Infinity, isSelected: true }];
}

/** A later label replaces an earlier one with the same key. */
export function listPointLabels(map: MapLibreMap, state: MapState): Label[] {
  return [
    ...listPeakLabels(map, state),
    ...listHutLabels(map, state),
    ...listPlaceLabels(map, state),
    ...listSelectionLabels(state),
  ];
}
