import { toMercator, type LatLon } from "@toposcope/shared/geo";
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from "maplibre-gl";

import type { Scene } from "../labels/scene";
import type { MapEvent, MapMarker, MapState, ScreenPoint } from "../mapProtocol";

type MarkerDescription = Omit<MapMarker, "style"> & {
  style: MapMarker["style"] | "position" | "pin";
};

interface MarkerContext {
  getScene: () => Scene;
  /** Returns null in the sky. */
  findGroundPoint: (point: ScreenPoint) => LatLon | null;
  emitEvent: (event: MapEvent) => void;
}

interface Drag {
  markerId: string;
  pressPoint: ScreenPoint;
  markerPoint: ScreenPoint;
  /** Null until the pointer has moved by `MIN_DRAG_DISTANCE`. */
  target: LatLon | null;
}

/** MapLibre's default `clickTolerance`, so that a press is either a tap or a drag. */
const MIN_DRAG_DISTANCE = 3;

export function listMarkers({ markers, position, selection }: MapState): MarkerDescription[] {
  const describePoint = (style: "position" | "pin", point: LatLon | null): MarkerDescription[] =>
    point ? [{ id: style, style, lat: point.lat, lon: point.lon }] : [];

  return [
    ...describePoint("position", position),
    ...describePoint("pin", selection?.kind === "point" ? selection : null),
    ...markers,
  ];
}

/** Returns the id of the waypoint that contains an event's target. */
export function findMarkerId({ target }: Event): string | undefined {
  if (!(target instanceof Element)) return undefined;
  return target.closest<HTMLElement>("[data-marker-id]")?.dataset.markerId;
}

function createMarkerElement({ id, style }: MarkerDescription): HTMLElement {
  const element = document.createElement("div");
  element.className = `marker ${style}`;
  element.append(document.createElement("span"));
  if (style === "waypoint") {
    element.dataset.markerId = id;
    element.setAttribute("role", "button");
  }
  return element;
}

function updateMarkerElement(element: HTMLElement, description: MarkerDescription): void {
  const { text = "", accessibilityLabel = text, isSelected = false } = description;
  element.firstElementChild!.textContent = text;
  element.setAttribute("aria-label", accessibilityLabel);
  element.classList.toggle("selected", isSelected);
}

/**
 * Draws markers as DOM elements, so moving one does not redraw the terrain. MapLibre's own markers
 * read the depth buffer back on each move, which stalls the page until the GPU has finished.
 */
export class MarkerOverlay {
  private markers = new Map<string, { description: MarkerDescription; element: HTMLElement }>();
  private drag: Drag | null = null;

  constructor(
    private readonly map: MapLibreMap,
    private readonly context: MarkerContext,
  ) {
    map.on("render", () => this.moveElements());
    map.on("mousedown", (event) => this.startDrag(event));
    map.on("touchstart", (event) => this.startDrag(event));
    map.on("mousemove", ({ point }) => this.continueDrag(point));
    map.on("touchmove", ({ point }) => this.continueDrag(point));
    for (const type of ["mouseup", "touchend", "touchcancel"]) {
      window.addEventListener(type, () => this.endDrag());
    }
  }

  applyState(state: MapState): void {
    const staleMarkers = this.markers;
    this.markers = new Map();
    for (const description of listMarkers(state)) {
      const key = `${description.style}/${description.id}`;
      const element =
        staleMarkers.get(key)?.element ??
        this.map.getCanvasContainer().appendChild(createMarkerElement(description));
      staleMarkers.delete(key);
      this.markers.set(key, { description, element });
      updateMarkerElement(element, description);
    }
    staleMarkers.forEach(({ element }) => element.remove());
    this.moveElements();
  }

  private moveElements(): void {
    const scene = this.context.getScene();
    for (const { description, element } of this.markers.values()) {
      const dragTarget = this.drag?.markerId === description.id ? this.drag.target : null;
      const anchor = toMercator(dragTarget ?? description);
      const point = scene.projectPoint(anchor);
      element.style.transform = point ? `translate(${point.x}px, ${point.y}px)` : "scale(0)";
      element.classList.toggle("occluded", scene.isBehindTerrain(anchor));
    }
  }

  private startDrag(event: MapMouseEvent | MapTouchEvent): void {
    const marker = this.markers.get(`waypoint/${findMarkerId(event.originalEvent)}`)?.description;
    const markerPoint = marker && this.context.getScene().projectPoint(toMercator(marker));
    if (!marker?.isDraggable || !markerPoint) return;
    // Keeps the map from panning.
    event.preventDefault();
    this.drag = { markerId: marker.id, pressPoint: event.point, markerPoint, target: null };
  }

  private continueDrag({ x, y }: ScreenPoint): void {
    if (!this.drag) return;
    const { pressPoint, markerPoint, target } = this.drag;
    const [deltaX, deltaY] = [x - pressPoint.x, y - pressPoint.y];
    if (!target && Math.hypot(deltaX, deltaY) < MIN_DRAG_DISTANCE) return;

    const point = { x: markerPoint.x + deltaX, y: markerPoint.y + deltaY };
    this.drag.target = this.context.findGroundPoint(point) ?? target;
    this.moveElements();
  }

  private endDrag(): void {
    const { drag } = this;
    this.drag = null;
    if (!drag?.target) return;
    this.context.emitEvent({ type: "markerDrag", markerId: drag.markerId, point: drag.target });
  }
}
