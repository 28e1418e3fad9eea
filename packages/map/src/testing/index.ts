import type { MapCamera, MapLayers, MapState } from "../mapProtocol";
import type { Viewport } from "../view/projection";

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function buildCamera(fields?: Partial<MapCamera>): MapCamera {
  return { center: { lat: 0, lon: 0 }, zoom: 12, bearingDeg: 0, pitchDeg: 0, ...fields };
}

export function buildViewport(camera?: Partial<MapCamera>): Viewport {
  return {
    camera: buildCamera(camera),
    centerElevationM: 0,
    width: 400,
    height: 800,
    padding: NO_PADDING,
  };
}

/** Every layer is on unless `layers` says otherwise. */
export function buildMapState(layers?: Partial<MapLayers>): MapState {
  return {
    colorScheme: "light",
    unitSystem: "metric",
    is3d: true,
    layers: {
      trails: true,
      pistes: true,
      touring: true,
      huts: true,
      cableCars: true,
      steepness: true,
      snowDepth: true,
      winter: false,
      ...layers,
    },
    steepnessFilter: null,
    padding: NO_PADDING,
    coveredRects: [],
    position: null,
    selection: null,
    lines: [],
    liveLines: [],
    markers: [],
    areas: [],
  };
}
