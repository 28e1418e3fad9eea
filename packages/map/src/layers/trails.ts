import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";

import { TRAIL_STYLES, type MapState } from "../mapProtocol";
import { interpolateByZoom, matchClass, ROUND_LINE, selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

const TRAIL_GRADE: ExpressionSpecification = [
  "case",
  matchClass("via_ferrata"),
  "viaFerrata",
  ["step", ["coalesce", ["get", "sacGrade"], 1], "hiking", 2, "mountain", 4, "alpine"],
];

export function createTrailLayers(palette: Palette, state: MapState): LayerSpecification[] {
  if (!state.layers.trails) return [];
  const opacity = state.layers.winter ? 0.45 : 1;

  return [
    {
      id: "trail-casings",
      type: "line",
      ...selectMapLayer("trail"),
      layout: ROUND_LINE,
      paint: {
        "line-color": palette.casing,
        "line-opacity": 0.4 * opacity,
        "line-width": interpolateByZoom([11, 1.4], [13, 2.8], [16, 4.5]),
      },
    },
    ...TRAIL_STYLES.map(({ grade, color, dashes }): LayerSpecification => ({
      id: `trails-${grade}`,
      type: "line",
      ...selectMapLayer("trail"),
      filter: ["==", TRAIL_GRADE, grade],
      layout: { "line-join": "round" },
      paint: {
        "line-color": color[state.colorScheme],
        "line-dasharray": dashes,
        "line-opacity": opacity,
        "line-width": interpolateByZoom([11, 0.8], [13, 1.4], [16, 2.2]),
      },
    })),
  ];
}
