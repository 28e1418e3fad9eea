import { fromMercator, type LatLon } from "@toposcope/shared/geo";
import type { Map as MapLibreMap } from "maplibre-gl";

import { queryLines, type TileLine } from "../labels/lineLabels";
import type { Scene } from "../labels/scene";
import { resampleLine } from "../labels/straightStretches";
import { getPisteGrade } from "../layers/pistes";
import type { MapLayers, MapSelection, ScreenPoint } from "../mapProtocol";
import { getWorldSize } from "./projection";

type LineKind = "lift" | "piste" | "touring";

const TAP_RADIUS = 22;
const SAMPLE_SPACING = 4;

function toSelection(kind: LineKind, line: TileLine, point: LatLon): MapSelection | null {
  const { id, name } = line;
  if (kind === "lift") return id ? { kind, id, name, ...point } : null;
  const grade = kind === "piste" ? getPisteGrade(line) : kind;
  return { kind: "point", ...point, skiRoute: { name, grade } };
}

/** Selects the visible lift, run or touring route nearest to a tap, where the tap meets it. */
export function findLine(
  map: MapLibreMap,
  scene: Scene,
  layers: MapLayers,
  tap: ScreenPoint,
): MapSelection | null {
  const kinds: LineKind[] = ["lift"];
  if (layers.touring) kinds.push("touring");
  if (layers.pistes) kinds.push("piste");
  const spacing = SAMPLE_SPACING / getWorldSize(map.getZoom());
  let selection: MapSelection | null = null;
  let minDistance = TAP_RADIUS;

  for (const kind of kinds) {
    for (const line of queryLines(map, kind, layers)) {
      for (const sample of resampleLine(line.points, spacing)) {
        const point = scene.projectPoint(sample);
        const distance = point ? Math.hypot(point.x - tap.x, point.y - tap.y) : Infinity;
        if (distance >= minDistance || scene.isBehindTerrain(sample)) continue;
        minDistance = distance;
        selection = toSelection(kind, line, fromMercator(sample));
      }
    }
    // A run often lies beneath a lift, and must be clearly nearer to take the tap.
    if (selection) minDistance -= SAMPLE_SPACING;
  }
  return selection;
}
