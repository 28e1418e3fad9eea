import { normalizeSignedAngle, type LatLon } from "@toposcope/shared/geo";
import type { LngLat, Map as MapLibreMap } from "maplibre-gl";

import type { MapCamera, MapView } from "../mapProtocol";
import type { Viewport } from "./projection";

export function toLatLon({ lat, lng }: LngLat): LatLon {
  return { lat, lon: normalizeSignedAngle(lng) };
}

function readCamera(map: MapLibreMap): MapCamera {
  return {
    center: toLatLon(map.getCenter()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    pitchDeg: map.getPitch(),
  };
}

export function readViewport(map: MapLibreMap): Viewport {
  const { top = 0, right = 0, bottom = 0, left = 0 } = map.getPadding();
  return {
    camera: readCamera(map),
    centerElevationM: map.getCenterElevation(),
    width: window.innerWidth,
    height: window.innerHeight,
    padding: { top, right, bottom, left },
    verticalFieldOfViewDeg: map.getVerticalFieldOfView(),
  };
}

export function readView(map: MapLibreMap): MapView {
  const bounds = map.getBounds();
  const isWholeWorld = bounds.getEast() - bounds.getWest() >= 360;
  const west = isWholeWorld ? -180 : normalizeSignedAngle(bounds.getWest());
  const east = isWholeWorld ? 180 : normalizeSignedAngle(bounds.getEast());
  return { camera: readCamera(map), bbox: [west, bounds.getSouth(), east, bounds.getNorth()] };
}
