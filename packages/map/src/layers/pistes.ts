import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";

import { PISTE_CASING_COLOR, PISTE_STYLES, type MapState } from "../mapProtocol";
import { interpolateByZoom, matchClass, ROUND_LINE, selectMapLayer } from "../style/expressions";

// prettier-ignore
const PISTE_GRADE: ExpressionSpecification = ["case", matchClass("nordic"), "nordic", [
  "match", ["get", "difficulty"],
  "novice", "novice",
  "easy", "easy",
  "intermediate", "intermediate",
  ["advanced", "expert"], "advanced",
  ["freeride", "extreme"], "freeride",
  "ungraded",
]];

export function createPisteLayers({ colorScheme, layers }: MapState): LayerSpecification[] {
  if (!layers.pistes) return [];
  const piste = { type: "line", ...selectMapLayer("piste"), layout: ROUND_LINE } as const;
  const opacity = layers.winter ? 1 : 0.6;
  const colorsByGrade = Object.fromEntries(
    PISTE_STYLES.map(({ grade, color }) => [grade, color[colorScheme]]),
  );

  return [
    {
      ...piste,
      id: "piste-casings",
      paint: {
        "line-color": PISTE_CASING_COLOR,
        "line-opacity": 0.7 * opacity,
        "line-width": interpolateByZoom([11, 2], [13, 3.6], [16, 6]),
      },
    },
    {
      ...piste,
      id: "pistes",
      paint: {
        "line-color": ["to-color", ["get", PISTE_GRADE, ["literal", colorsByGrade]]],
        "line-opacity": opacity,
        "line-width": interpolateByZoom([11, 1.1], [13, 2], [16, 3.6]),
      },
    },
  ];
}
