import type { LayerSpecification } from "maplibre-gl";

import type { MapState } from "../mapProtocol";
import { interpolateByZoom, matchClass, ROUND_LINE, selectMapLayer } from "../style/expressions";
import type { Palette } from "../style/palette";

export function createPisteLayers(palette: Palette, { layers }: MapState): LayerSpecification[] {
  if (!layers.pistes) return [];
  const piste = { type: "line", ...selectMapLayer("piste"), layout: ROUND_LINE } as const;
  const opacity = layers.winter ? 1 : 0.6;

  return [
    {
      ...piste,
      id: "piste-casings",
      paint: {
        // Black runs need a light casing in both themes.
        "line-color": "#ffffff",
        "line-opacity": 0.7 * opacity,
        "line-width": interpolateByZoom([11, 2], [13, 3.6], [16, 6]),
      },
    },
    {
      ...piste,
      id: "pistes",
      paint: {
        // prettier-ignore
        "line-color": ["case", matchClass("nordic"), palette.nordicPiste, [
          "match", ["get", "difficulty"],
          "novice", palette.novicePiste,
          "easy", palette.easyPiste,
          "intermediate", palette.intermediatePiste,
          ["advanced", "expert"], palette.advancedPiste,
          palette.freeridePiste,
        ]],
        "line-opacity": opacity,
        "line-width": interpolateByZoom([11, 1.1], [13, 2], [16, 3.6]),
      },
    },
  ];
}
