import { WEBGL_ERROR_NAME, type MapCamera, type MapState } from "../mapProtocol";
import { createStyle } from "../style/createStyle";
import { BatchingMap } from "./batchingMap";
import { getMaxPitchDeg } from "./pitchLimit";

export function createMap(state: MapState, camera: MapCamera): BatchingMap {
  const style = createStyle(state);
  try {
    return new BatchingMap({
      container: document.body,
      style,
      center: camera.center,
      zoom: camera.zoom,
      bearing: camera.bearingDeg,
      pitch: camera.pitchDeg,
      maxPitch: getMaxPitchDeg(state),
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
