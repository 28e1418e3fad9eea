import type { LayerSpecification } from "maplibre-gl";

import { selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

export function createLandCoverLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: "land-cover",
      type: "fill",
      ...selectMapLayer("landcover"),
      paint: {
        "fill-antialias": false,
        // prettier-ignore
        "fill-color": [
          "match", ["get", "class"],
          "forest", palette.forest,
          "scrub", palette.scrub,
          "rock", palette.rock,
          "scree", palette.scree,
          "glacier", palette.glacier,
          "wetland", palette.wetland,
          "farmland", palette.farmland,
          "residential", palette.residential,
          palette.grass,
        ],
        // prettier-ignore
        "fill-opacity": [
          "match", ["get", "class"],
          "forest", 0.62,
          ["rock", "scree"], 0.75,
          ["glacier", "residential"], 0.95,
          0.55,
        ],
      },
    },
  ];
}
