import type { LayerSpecification } from "maplibre-gl";

import { MIN_SNOW_DEPTH_ZOOM, type MapState } from "../mapProtocol";

export function createSnowDepthLayers({ layers }: MapState): LayerSpecification[] {
  if (!layers.snowDepth) return [];
  return [
    {
      id: "snow-depth",
      type: "raster",
      source: "snowDepth",
      minzoom: MIN_SNOW_DEPTH_ZOOM,
      paint: { "raster-fade-duration": 0 },
    },
  ];
}
