import type { LayerSpecification } from "maplibre-gl";

/** Close views have no background layer: it would cost a pass over every terrain texture. */
export function createReliefLayers(): LayerSpecification[] {
  return [{ id: "relief", type: "raster", source: "relief", paint: { "raster-fade-duration": 0 } }];
}
