import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";

import { PISTE_CASING_COLOR, PISTE_STYLES, type MapState, type SkiGrade } from "../mapProtocol";
import { interpolateByZoom, matchClass, ROUND_LINE, selectMapLayer } from "../style/expressions";

/** Keys are values of the OpenStreetMap tag `piste:difficulty`. */
const GRADES_BY_DIFFICULTY: Record<string, SkiGrade> = {
  novice: "novice",
  easy: "easy",
  intermediate: "intermediate",
  advanced: "advanced",
  expert: "advanced",
  freeride: "freeride",
  extreme: "freeride",
};

/** `getPisteGrade` as an expression. */
const PISTE_GRADE: ExpressionSpecification = [
  "case",
  matchClass("nordic"),
  "nordic",
  [
    "string",
    ["get", ["to-string", ["get", "difficulty"]], ["literal", GRADES_BY_DIFFICULTY]],
    "ungraded",
  ],
];

export function getPisteGrade(piste: { class?: string; difficulty?: string }): SkiGrade {
  if (piste.class === "nordic") return "nordic";
  return GRADES_BY_DIFFICULTY[piste.difficulty ?? ""] ?? "ungraded";
}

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
