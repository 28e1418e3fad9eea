import type { LayerSpecification } from "maplibre-gl";

import { interpolateByZoom, selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

export function createBoundaryLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: "protected-areas",
      type: "line",
      ...selectMapLayer("protected_area"),
      layout: { "line-join": "round" },
      paint: {
        "line-color": palette.primary,
        "line-opacity": 0.22,
        "line-width": interpolateByZoom([8, 1.5], [14, 3]),
      },
    },
    {
      id: "country-boundaries",
      type: "line",
      ...selectMapLayer("boundary"),
      paint: {
        "line-color": palette.boundary,
        "line-opacity": 0.6,
        "line-dasharray": [5, 2, 1, 2],
        "line-width": interpolateByZoom([3, 0.6], [12, 1.4]),
      },
    },
  ];
}
