import type { LayerSpecification } from "maplibre-gl";

/** The label overlay draws the summits. MapLibre loads a source only while a layer uses it. */
export function createPeakLayers(): LayerSpecification[] {
  return [{ id: "peaks", type: "circle", source: "peaks", "source-layer": "peak", filter: false }];
}
