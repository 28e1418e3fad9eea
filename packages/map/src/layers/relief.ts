import type { LayerSpecification } from "maplibre-gl";

/** No background layer lies beneath: it would cost a further pass over every terrain texture. */
export function createReliefLayers(): LayerSpecification[] {
  return [{ id: "relief", type: "raster", source: "relief", paint: { "raster-fade-duration": 0 } }];
}
