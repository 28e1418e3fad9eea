import type { FeatureCollection } from "geojson";
import type { LayerSpecification, LineLayerSpecification } from "maplibre-gl";

import type { MapLine, MapLineStyle } from "../mapProtocol";
import { matchClass, ROUND_LINE } from "../style/expressions";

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

function createLineLayer(
  styles: MapLineStyle[],
  paint: LineLayerSpecification["paint"],
): LayerSpecification {
  return {
    id: `lines-${styles.join("-")}`,
    type: "line",
    source: "lines",
    filter: matchClass(...styles),
    layout: ROUND_LINE,
    paint,
  };
}

export function createLineLayers(): LayerSpecification[] {
  return [
    createLineLayer(["highlight"], { "line-color": "#f59e0b", "line-width": 13 }),
    createLineLayer(["route", "track", "offTrail"], { "line-color": "#ffffff", "line-width": 7 }),
    createLineLayer(["route"], { "line-color": ROUTE_COLOR, "line-width": 4 }),
    createLineLayer(["offTrail"], {
      "line-color": ROUTE_COLOR,
      "line-width": 4,
      "line-dasharray": [0.6, 1.8],
    }),
    createLineLayer(["track"], { "line-color": "#e11d48", "line-width": 4 }),
  ];
}
