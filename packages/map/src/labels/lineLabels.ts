import { fromMercator, toMercator, type MercatorPoint } from "@toposcope/shared/geo";
import { formatNumber } from "@toposcope/shared/units";
import type { Geometry } from "geojson";
import type { FilterSpecification, Map as MapLibreMap } from "maplibre-gl";

import { listVisibleLiftClasses } from "../layers/lifts";
import type { MapLayers, MapState } from "../mapProtocol";
import { matchClass } from "../style/expressions";
import { getWorldSize } from "../view/projection";
import type { Label, LabelStyle } from "./label";
import { findStraightStretches } from "./straightStretches";

/** Properties of the line layers of the map and contour tiles. */
interface LineProperties {
  id?: string;
  name?: string;
  class?: string;
  difficulty?: string;
  ele?: number;
}

export interface TileLine extends Omit<LineProperties, "ele"> {
  name: string;
  points: MercatorPoint[];
}

interface LineRule {
  style: LabelStyle;
  minZoom: number;
  priority: number;
  layer?: keyof MapLayers;
}

const LINE_RULES: LineRule[] = [
  { style: "lift", minZoom: 12, priority: 0.9 },
  { style: "touring", minZoom: 12.5, priority: 0.6, layer: "touring" },
  { style: "piste", minZoom: 13.5, priority: 0.5, layer: "pistes" },
  { style: "trail", minZoom: 14, priority: 0.4, layer: "trails" },
  { style: "waterway", minZoom: 13, priority: 0.3 },
  { style: "contour", minZoom: 13, priority: 0.1 },
];

const AVERAGE_CHARACTER_WIDTH = 6;

function listLineStrings(geometry: Geometry): number[][][] {
  if (geometry.type === "LineString") return [geometry.coordinates];
  return geometry.type === "MultiLineString" ? geometry.coordinates : [];
}

function getLineFilter(style: LabelStyle, layers: MapLayers): FilterSpecification {
  if (style === "lift") return matchClass(...listVisibleLiftClasses(layers));
  return style === "contour" ? ["==", ["get", "level"], 1] : ["has", "name"];
}

export function queryLines(map: MapLibreMap, style: LabelStyle, layers: MapLayers): TileLine[] {
  const [sourceId, sourceLayer] = style === "contour" ? ["contours", "contours"] : ["map", style];
  return map
    .querySourceFeatures(sourceId, { sourceLayer, filter: getLineFilter(style, layers) })
    .flatMap(({ geometry, properties }) => {
      const { name = "", ele, ...fields } = properties as LineProperties;
      return listLineStrings(geometry).map((coordinates) => ({
        ...fields,
        name: ele === undefined ? name : formatNumber(ele),
        points: coordinates.map(([lon = 0, lat = 0]) => toMercator({ lat, lon })),
      }));
    });
}

function createLabels({ id, name, points }: TileLine, rule: LineRule, zoom: number): Label[] {
  if (!name) return [];
  const { style, priority } = rule;
  const length = (name.length * AVERAGE_CHARACTER_WIDTH) / getWorldSize(Math.round(zoom));

  return findStraightStretches(points, length).map(([start, anchor, end]) => ({
    key: `${style}/${name}/${anchor.x}/${anchor.y}`,
    style,
    text: name,
    anchor,
    baseline: [start, end],
    priority,
    feature:
      style === "lift" && id ? { kind: "lift", id, name, ...fromMercator(anchor) } : undefined,
  }));
}

export function listLineLabels(map: MapLibreMap, { layers }: MapState): Label[] {
  const zoom = map.getZoom();
  return LINE_RULES.filter(
    ({ minZoom, layer }) => zoom >= minZoom && (!layer || layers[layer]),
  ).flatMap((rule) =>
    queryLines(map, rule.style, layers).flatMap((line) => createLabels(line, rule, zoom)),
  );
}
