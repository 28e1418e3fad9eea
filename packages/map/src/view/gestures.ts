import type { LatLon } from "@toposcope/shared/geo";
import type { Map as MapLibreMap } from "maplibre-gl";

import type { MapEvent, MapSelection, ScreenPoint } from "../mapProtocol";
import { findMarkerId } from "./markers";
import { readView } from "./viewport";

const LONG_PRESS_DURATION_MS = 500;
const LONG_PRESS_TOLERANCE = 8;
const CAMERA_EVENT_INTERVAL_MS = 80;

interface PressTargets {
  /** Returns null in the sky. */
  findGroundPoint: (point: ScreenPoint) => LatLon | null;
  findTapTarget: (point: ScreenPoint) => MapSelection | null;
}

/** Emits taps and long presses. MapLibre itself handles panning, zooming, rotating and tilting. */
export function listenForPresses(
  map: MapLibreMap,
  { findGroundPoint, findTapTarget }: PressTargets,
  emitEvent: (event: MapEvent) => void,
): void {
  const container = map.getCanvasContainer();
  let pressStart: ScreenPoint = { x: 0, y: 0 };
  let timerId: number | undefined;
  let wasLongPress = false;

  const cancelLongPress = () => window.clearTimeout(timerId);

  container.addEventListener("pointerdown", (event) => {
    cancelLongPress();
    wasLongPress = false;
    if (!event.isPrimary || findMarkerId(event)) return;
    pressStart = { x: event.clientX, y: event.clientY };
    timerId = window.setTimeout(() => {
      wasLongPress = true;
      const point = findGroundPoint(pressStart);
      if (point) emitEvent({ type: "longPress", point });
    }, LONG_PRESS_DURATION_MS);
  });
  container.addEventListener("pointermove", ({ clientX, clientY }) => {
    const distance = Math.hypot(clientX - pressStart.x, clientY - pressStart.y);
    if (distance > LONG_PRESS_TOLERANCE) cancelLongPress();
  });
  container.addEventListener("pointerup", cancelLongPress);
  container.addEventListener("pointercancel", cancelLongPress);

  map.on("click", ({ originalEvent, point: screenPoint }) => {
    if (wasLongPress) return;
    const markerId = findMarkerId(originalEvent);
    if (markerId) return emitEvent({ type: "markerTap", markerId });

    const target = findTapTarget(screenPoint);
    const point = findGroundPoint(screenPoint) ?? (target && { lat: target.lat, lon: target.lon });
    if (point) emitEvent({ type: "tap", point, target });
  });
}

/** Emits the camera at intervals while it moves, and once more when it stops. */
export function listenForCameraChanges(
  map: MapLibreMap,
  emitEvent: (event: MapEvent) => void,
): void {
  let isGesture = false;
  let emittedAtMs = 0;

  function emitCamera(isMoving: boolean): void {
    emittedAtMs = performance.now();
    emitEvent({ type: "cameraChange", view: readView(map), isMoving, isGesture });
  }

  map.on("movestart", ({ originalEvent }) => (isGesture = Boolean(originalEvent)));
  map.on("move", () => {
    if (performance.now() - emittedAtMs >= CAMERA_EVENT_INTERVAL_MS) emitCamera(true);
  });
  map.on("moveend", () => emitCamera(false));
}
