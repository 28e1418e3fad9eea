import type { FeatureCollection } from "geojson";
import type { LayerSpecification, LineLayerSpecification } from "maplibre-gl";

import type { MapLine, MapLineStyle, MapState } from "../mapProtocol";
import { matchClass, ROUND_LINE } from "../style/expressions";

export const LINE_SOURCE_IDS = ["lines", "liveLines"] as const;

const ROUTE_COLOR = "#2563eb";

/** From bottom to top. */
const STROKES: { styles: MapLineStyle[]; paint: LineLayerSpecification["paint"] }[] = [
  { styles: ["highlight"], paint: { "line-color": "#f59e0b", "line-width": 13 } },
  { styles: ["route", "track", "offTrail"], paint: { "line-color": "#ffffff", "line-width": 7 } },
  { styles: ["route"], paint: { "line-color": ROUTE_COLOR, "line-width": 4 } },
  {
    styles: ["offTrail"],
    paint: { "line-color": ROUTE_COLOR, "line-width": 4, "line-dasharray": [0.6, 1.8] },
  },
  { styles: ["track"], paint: { "line-color": "#e11d48", "line-width": 4 } },
];

export function toLineCollection(lines: MapLine[]): FeatureCollection {
  return {
    type: "FeatureCollection",
    features: lines.map(({ style, points }) => ({
      type: "Feature",
      properties: { class: style },
      geometry: { type: "LineString", coordinates: points.map(({ lat, lon }) => [lon, lat]) },
    })),
  };
}

/** Omits strokes without a line: even an empty layer costs a pass over every terrain texture. */
export function createLineLayers(state: MapState): LayerSpecification[] {
  return STROKES.flatMap(({ styles, paint }) =>
    LINE_SOURCE_IDS.filter((source) =>
      state[source].some(({ style }) => styles.includes(style)),
    ).map((source): LayerSpecification => ({
      id: [source, ...styles].join("-"),
      type: "line",
      source,
      filter: matchClass(...styles),
      layout: ROUND_LINE,
      paint,
    })),
  );
}
