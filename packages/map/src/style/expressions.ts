import type { ExpressionSpecification } from "maplibre-gl";

export const ROUND_LINE = { "line-cap": "round", "line-join": "round" } as const;

export function interpolateByZoom(
  ...stops: [zoom: number, value: number | ExpressionSpecification][]
): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], ...stops.flat()];
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return ["in", ["get", "class"], ["literal", classes]];
}

/** Returns the properties that bind a style layer to a layer of the map tiles. */
export function selectMapLayer(sourceLayer: string) {
  return { source: "map", "source-layer": sourceLayer };
}
