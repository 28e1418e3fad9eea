import type { Feature, FeatureCollection } from "geojson";
import type { LayerSpecification } from "maplibre-gl";

import type { MapArea, MapState } from "../mapProtocol";
import { ROUND_LINE } from "../style/expressions";
import type { Palette } from "../style/palette";

function toAreaFeature({ bbox, isHighlighted = false }: MapArea): Feature {
  const [west, south, wrappedEast, north] = bbox;
  const east = wrappedEast < west ? wrappedEast + 360 : wrappedEast;
  // prettier-ignore
  const ring = [[west, south], [east, south], [east, north], [west, north], [west, south]];
  return {
    type: "Feature",
    properties: { isHighlighted },
    geometry: { type: "Polygon", coordinates: [ring] },
  };
}

export function toAreaCollection(areas: MapArea[]): FeatureCollection {
  return { type: "FeatureCollection", features: areas.map(toAreaFeature) };
}

export function createAreaLayers(palette: Palette, { areas }: MapState): LayerSpecification[] {
  if (areas.length === 0) return [];
  return [
    {
      id: "area-fills",
      type: "fill",
      source: "areas",
      filter: ["get", "isHighlighted"],
      paint: { "fill-color": palette.primary, "fill-opacity": 0.12 },
    },
    {
      id: "area-outlines",
      type: "line",
      source: "areas",
      layout: ROUND_LINE,
      paint: {
        "line-color": palette.primary,
        "line-width": ["case", ["get", "isHighlighted"], 3, 1.5],
      },
    },
  ];
}
