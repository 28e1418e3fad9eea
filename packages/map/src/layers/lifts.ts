import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";

import type { MapLayers, MapState } from "../mapProtocol";
import { interpolateByZoom, matchClass, ROUND_LINE, selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

const CABLE_CAR_CLASSES = ["cable_car", "gondola", "funicular"];
const SKI_LIFT_CLASSES = ["chair_lift", "drag_lift"];

export function listVisibleLiftClasses({ cableCars, pistes }: MapLayers): string[] {
  return [...(cableCars ? CABLE_CAR_CLASSES : []), ...(pistes ? SKI_LIFT_CLASSES : [])];
}

export function createLiftLayers(palette: Palette, state: MapState): LayerSpecification[] {
  const { layers, selection } = state;
  const lift = { type: "line", ...selectMapLayer("lift") } as const;
  const selectedId = selection?.kind === "lift" ? selection.id : "";
  const isSelected: ExpressionSpecification = ["==", ["get", "id"], selectedId];
  const filter: ExpressionSpecification = [
    "any",
    isSelected,
    matchClass(...listVisibleLiftClasses(layers)),
  ];

  return [
    {
      ...lift,
      id: "selected-lift",
      filter: isSelected,
      layout: ROUND_LINE,
      paint: { "line-color": "#22c55e", "line-opacity": 0.8, "line-width": 7 },
    },
    {
      ...lift,
      id: "lifts",
      filter,
      paint: { "line-color": palette.lift, "line-width": interpolateByZoom([11, 0.8], [16, 1.8]) },
    },
    {
      ...lift,
      id: "lift-ticks",
      filter,
      minzoom: 12,
      paint: {
        "line-color": palette.lift,
        "line-dasharray": [0.3, 3],
        "line-width": interpolateByZoom([12, 3.5], [16, 6]),
      },
    },
  ];
}
