import { Map as MapLibreMap } from "maplibre-gl";

import { WEBGL_ERROR_NAME, type MapCamera, type MapState } from "../mapProtocol";
import { createStyle } from "../style/createStyle";
import { MAX_PITCH_DEG } from "./cameraController";

export function createMap(state: MapState, camera: MapCamera): MapLibreMap {
  const style = createStyle(state);
  try {
    return new MapLibreMap({
      container: document.body,
      style,
      center: camera.center,
      zoom: camera.zoom,
      bearing: camera.bearingDeg,
      pitch: state.is3d ? camera.pitchDeg : 0,
      maxPitch: state.is3d ? MAX_PITCH_DEG : 0,
      maxZoom: 17,
      maxTileCacheSize: 24,
      attributionControl: false,
      fadeDuration: 0,
      // Rasters are drawn flat into the terrain's textures, at every pitch.
      anisotropicFilterPitch: 90,
      validateStyle: false,
    }).setPadding(state.padding);
  } catch (error) {
    // The constructor throws only when it cannot create a WebGL context.
    throw Object.assign(new Error(String(error)), { name: WEBGL_ERROR_NAME });
  }
}

/** Resolves once the ground shows, which can be long before every tile has loaded. */
export function waitUntilDrawn(map: MapLibreMap): Promise<void> {
  return new Promise((resolve) => {
    const subscription = map.on("render", () => {
      if (!map.getSource("relief")?.loaded() || !map.isSourceLoaded("relief")) return;
      subscription.unsubscribe();
      resolve();
    });
  });
}
