import type { LayerSpecification } from "maplibre-gl";

import { MIN_STEEPNESS_ZOOM, type MapState } from "../mapProtocol";

export function createSteepnessLayers({ layers }: MapState): LayerSpecification[] {
  if (!layers.steepness) return [];
  return [
    {
      id: "steepness",
      type: "raster",
      source: "steepness",
      minzoom: MIN_STEEPNESS_ZOOM,
      paint: { "raster-fade-duration": 0 },
    },
  ];
}
