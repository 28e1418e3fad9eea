import type { MapCamera } from "@toposcope/map/mapProtocol";
import type { FirstView } from "@toposcope/shared/api";
import type { LatLon } from "@toposcope/shared/geo";

import { createCamera, WORLD_CAMERA } from "../map/camera";

interface CameraSources {
  position: LatLon | null;
  rememberedCamera: MapCamera | null;
  firstView: FirstView | null;
}

export function chooseFirstCamera({ position, rememberedCamera, firstView }: CameraSources) {
  const serverCamera = firstView && createCamera(firstView, firstView.bearingDeg);
  const fallback = rememberedCamera ?? serverCamera ?? WORLD_CAMERA;
  return position ? createCamera(position, fallback.bearingDeg) : fallback;
}
