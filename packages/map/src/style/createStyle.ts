import type { LayerSpecification, StyleSpecification } from "maplibre-gl";

import { createAreaLayers, toAreaCollection } from "../layers/areas";
import { createBoundaryLayers } from "../layers/boundaries";
import { createContourLayers } from "../layers/contours";
import { createHillshadeLayers } from "../layers/hillshade";
import { createLandCoverLayers } from "../layers/landCover";
import { createLiftLayers } from "../layers/lifts";
import { createLineLayers, toLineCollection } from "../layers/lines";
import { createPeakLayers } from "../layers/peaks";
import { createPisteLayers } from "../layers/pistes";
import { createReliefLayers } from "../layers/relief";
import { createRoadLayers } from "../layers/roads";
import { createSnowDepthLayers } from "../layers/snowDepth";
import { createSteepnessLayers } from "../layers/steepness";
import { createTouringLayers } from "../layers/touring";
import { createTrailLayers } from "../layers/trails";
import { createWaterLayers } from "../layers/water";
import { createWorldLayers, WORLD_OUTLINE } from "../layers/world";
import type { MapState } from "../mapProtocol";
import { getPalette } from "./palette";
import { createTileSources } from "./sources";

export function createLayers(state: MapState): LayerSpecification[] {
  const palette = getPalette(state);
  const trails = createTrailLayers(palette, state);
  const skiRoutes = [...createPisteLayers(state), ...createTouringLayers(palette, state)];

  return [
    ...createWorldLayers(palette),
    ...createReliefLayers(),
    ...createLandCoverLayers(palette),
    ...createHillshadeLayers(palette),
    ...createSnowDepthLayers(state),
    ...createSteepnessLayers(state),
    ...createContourLayers(palette),
    ...createWaterLayers(palette),
    ...createBoundaryLayers(palette),
    ...createRoadLayers(palette),
    ...(state.layers.winter ? [...trails, ...skiRoutes] : [...skiRoutes, ...trails]),
    ...createLiftLayers(palette, state),
    ...createAreaLayers(palette, state),
    ...createLineLayers(state),
    ...createPeakLayers(),
  ];
}

export function createStyle(state: MapState, retryCount = 0): StyleSpecification {
  const palette = getPalette(state);

  return {
    version: 8,
    // Terrain textures are drawn once per change, so they would keep a transition's first frame.
    transition: { duration: 0, delay: 0 },
    ...(state.is3d && { terrain: { source: "mesh" } }),
    sky: {
      "sky-color": palette.sky,
      // Haze beyond the terrain has the fog colour; another one here would show as a band.
      "horizon-color": palette.fog,
      "fog-color": palette.fog,
      "sky-horizon-blend": 0.55,
      "horizon-fog-blend": 0.8,
      "fog-ground-blend": 0.3,
      "atmosphere-blend": 0,
    },
    sources: {
      ...createTileSources(state, retryCount),
      world: { type: "geojson", data: WORLD_OUTLINE },
      areas: { type: "geojson", data: toAreaCollection(state.areas) },
      lines: { type: "geojson", data: toLineCollection(state.lines) },
      liveLines: { type: "geojson", data: toLineCollection(state.liveLines) },
    },
    layers: createLayers(state),
  };
}
