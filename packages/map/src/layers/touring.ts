import type { LayerSpecification } from "maplibre-gl";

import { TOURING_STYLE, type MapState } from "../mapProtocol";
import { interpolateByZoom, ROUND_LINE, selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

export function createTouringLayers(
  palette: Palette,
  { colorScheme, layers }: MapState,
): LayerSpecification[] {
  if (!layers.touring) return [];
  const opacity = layers.winter ? 1 : 0.6;

  return [
    {
      id: "touring-casings",
      type: "line",
      ...selectMapLayer("touring"),
      layout: ROUND_LINE,
      paint: {
        "line-color": palette.casing,
        "line-opacity": 0.8 * opacity,
        "line-width": interpolateByZoom([11, 2.2], [13, 3.6], [16, 5.5]),
      },
    },
    {
      id: "touring",
      type: "line",
      ...selectMapLayer("touring"),
      layout: { "line-join": "round" },
      paint: {
        "line-color": TOURING_STYLE.color[colorScheme],
        "line-dasharray": TOURING_STYLE.dashes,
        "line-opacity": opacity,
        "line-width": interpolateByZoom([11, 1.2], [13, 1.9], [16, 3]),
      },
    },
  ];
}
