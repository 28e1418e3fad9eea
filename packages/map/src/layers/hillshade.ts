import type { LayerSpecification } from "maplibre-gl";

import type { Palette } from "../style/palette";

export function createHillshadeLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: "hillshade",
      type: "hillshade",
      source: "hillshade",
      paint: {
        "hillshade-method": "igor",
        "hillshade-exaggeration": 0.62,
        "hillshade-illumination-anchor": "map",
        "hillshade-illumination-direction": 265,
        "hillshade-shadow-color": palette.shadow,
        "hillshade-highlight-color": palette.highlight,
      },
    },
  ];
}
