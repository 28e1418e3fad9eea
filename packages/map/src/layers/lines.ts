import type { FeatureCollection } from "geojson";
import type { LayerSpecification, LineLayerSpecification } from "maplibre-gl";

import type { MapLine, MapLineStyle } from "../mapProtocol";
import { matchClass, ROUND_LINE } from "../style/expressions";

export const LINE_SOURCE_IDS = ["lines", "liveLines"] as const;

const ROUTE_COLOR = "#2563eb";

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

function createStrokeLayers(
  styles: MapLineStyle[],
  paint: LineLayerSpecification["paint"],
): LayerSpecification[] {
  return LINE_SOURCE_IDS.map((source) => ({
    id: [source, ...styles].join("-"),
    type: "line",
    source,
    filter: matchClass(...styles),
    layout: ROUND_LINE,
    paint,
  }));
}

export function createLineLayers(): LayerSpecification[] {
  return [
    ...createStrokeLayers(["highlight"], { "line-color": "#f59e0b", "line-width": 13 }),
    ...createStrokeLayers(["route", "track", "offTrail"], {
      "line-color": "#ffffff",
      "line-width": 7,
    }),
    ...createStrokeLayers(["route"], { "line-color": ROUTE_COLOR, "line-width": 4 }),
    ...createStrokeLayers(["offTrail"], {
      "line-color": ROUTE_COLOR,
      "line-width": 4,
      "line-dasharray": [0.6, 1.8],
    }),
    ...createStrokeLayers(["track"], { "line-color": "#e11d48", "line-width": 4 }),
  ];
}
