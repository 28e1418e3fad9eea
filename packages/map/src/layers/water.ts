import type { LayerSpecification } from "maplibre-gl";

import { interpolateByZoom, matchClass, ROUND_LINE, selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

export function createWaterLayers(palette: Palette): LayerSpecification[] {
  const isRiver = matchClass("river");

  return [
    {
      id: "waterways",
      type: "line",
      ...selectMapLayer("waterway"),
      layout: ROUND_LINE,
      paint: {
        "line-color": palette.waterway,
        "line-opacity": ["case", isRiver, 1, 0.75],
        "line-width": interpolateByZoom(
          [9, ["case", isRiver, 0.8, 0.2]],
          [13, ["case", isRiver, 2, 0.7]],
          [16, ["case", isRiver, 4, 1.5]],
        ),
      },
    },
    {
      id: "water",
      type: "fill",
      ...selectMapLayer("water"),
      paint: { "fill-color": palette.water },
    },
  ];
}
