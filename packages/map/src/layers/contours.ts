import type { LayerSpecification } from "maplibre-gl";

import type { Palette } from "../style/palette";

export const MIN_CONTOUR_ZOOM = 12;
export const MAX_CONTOUR_ZOOM = 14;

export function createContourLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: "contours",
      type: "line",
      source: "contours",
      "source-layer": "contours",
      paint: {
        "line-color": palette.contour,
        "line-opacity": ["match", ["get", "level"], 1, 0.34, 0.16],
        "line-width": ["match", ["get", "level"], 1, 1, 0.7],
      },
    },
  ];
}
