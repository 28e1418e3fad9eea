import { fromMercator } from "@toposcope/shared/geo";
import type { Map as MapLibreMap } from "maplibre-gl";

import { queryLines } from "../labels/lineLabels";
import type { Scene } from "../labels/scene";
import { resampleLine } from "../labels/straightStretches";
import type { MapFeature, MapLayers, ScreenPoint } from "../mapProtocol";
import { getWorldSize } from "./projection";

const TAP_RADIUS = 22;
const SAMPLE_SPACING = 4;

/** Returns the visible lift nearest to a tap, positioned where the tap meets its line. */
export function findLift(
  map: MapLibreMap,
  scene: Scene,
  layers: MapLayers,
  tap: ScreenPoint,
): MapFeature | null {
  let nearestLift: MapFeature | null = null;
  let minDistance = TAP_RADIUS;

  for (const { id, name, points } of queryLines(map, "lift", layers)) {
    for (const sample of resampleLine(points, SAMPLE_SPACING / getWorldSize(map.getZoom()))) {
      const point = scene.projectPoint(sample);
      const distance = point ? Math.hypot(point.x - tap.x, point.y - tap.y) : Infinity;
      if (!id || distance >= minDistance || scene.isBehindTerrain(sample)) continue;
      minDistance = distance;
      nearestLift = { kind: "lift", id, name, ...fromMercator(sample) };
    }
  }
  return nearestLift;
}
