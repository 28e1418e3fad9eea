import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";

import { interpolateByZoom, matchClass, ROUND_LINE, selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

const IS_ABOVE_GROUND: ExpressionSpecification = ["!=", ["get", "isTunnel"], true];

function getRoadWidth(casingWidth: number): ExpressionSpecification {
  const scaleByClass = (majorWidth: number): ExpressionSpecification => [
    "+",
    casingWidth,
    ["*", majorWidth, ["match", ["get", "class"], "major", 1, "minor", 0.6, 0.35]],
  ];
  return interpolateByZoom([8, scaleByClass(0.6)], [13, scaleByClass(2.4)], [16, scaleByClass(7)]);
}

export function createRoadLayers(palette: Palette): LayerSpecification[] {
  const road = {
    type: "line",
    ...selectMapLayer("road"),
    filter: IS_ABOVE_GROUND,
    layout: ROUND_LINE,
  } as const;

  return [
    {
      ...road,
      id: "road-casings",
      paint: {
        "line-color": palette.roadCasing,
        "line-opacity": 0.35,
        "line-width": getRoadWidth(1),
      },
    },
    {
      ...road,
      id: "roads",
      paint: {
        "line-color": ["case", matchClass("major"), palette.majorRoad, palette.road],
        "line-opacity": ["case", matchClass("track"), 0.7, 1],
        "line-width": getRoadWidth(0),
      },
    },
  ];
}
