import type { LatLon } from "@toposcope/shared/geo";
import { Marker, type Map as MapLibreMap } from "maplibre-gl";

import type { MapEvent, MapMarker, MapState } from "../mapProtocol";
import { toLatLon } from "./viewport";

type MarkerDescription = Omit<MapMarker, "style"> & {
  style: MapMarker["style"] | "position" | "pin";
};

function listMarkers({ markers, position, selection }: MapState): MarkerDescription[] {
  const describePoint = (style: "position" | "pin", point: LatLon | null): MarkerDescription[] =>
    point ? [{ id: style, style, lat: point.lat, lon: point.lon }] : [];

  return [
    ...describePoint("position", position),
    ...describePoint("pin", selection?.kind === "point" ? selection : null),
    ...markers,
  ];
}

/** Markers are DOM elements, so moving one does not redraw the terrain. */
export class MarkerOverlay {
  private markers = new Map<string, Marker>();
  private draggedMarker: Marker | null = null;

  constructor(
    private readonly map: MapLibreMap,
    private readonly emitEvent: (event: MapEvent) => void,
  ) {
    // MapLibre repositions markers when the camera moves, but not when the ground beneath loads.
    map.on("sourcedata", ({ sourceId, isSourceLoaded }) => {
      if (sourceId === "mesh" && isSourceLoaded)
        void map.once("render", () => this.repositionMarkers());
    });
  }

  applyState(state: MapState): void {
    const staleMarkers = this.markers;
    this.markers = new Map();
    for (const description of listMarkers(state)) {
      const key = `${description.style}/${description.id}`;
      const marker = staleMarkers.get(key) ?? this.createMarker(description);
      staleMarkers.delete(key);
      this.markers.set(key, marker);
      this.updateMarker(marker, description);
    }
    staleMarkers.forEach((marker) => marker.remove());
  }

  private repositionMarkers(): void {
    this.markers.forEach((marker) => marker.setLngLat(marker.getLngLat()));
  }

  private createMarker(description: MarkerDescription): Marker {
    const element = document.createElement("div");
    element.className = `marker ${description.style}`;
    element.append(document.createElement("span"));
    if (description.style === "waypoint") element.dataset.markerId = description.id;
    else element.setAttribute("aria-hidden", "true");

    const marker = new Marker({ element, opacityWhenCovered: "0.55", subpixelPositioning: true });
    marker.on("dragstart", () => (this.draggedMarker = marker));
    marker.on("dragend", () => {
      this.draggedMarker = null;
      const point = toLatLon(marker.getLngLat());
      this.emitEvent({ type: "markerDrag", markerId: description.id, point });
    });
    return marker.setLngLat(description).addTo(this.map);
  }

  private updateMarker(marker: Marker, description: MarkerDescription): void {
    const { text = "", accessibilityLabel = text, isDraggable, isSelected = false } = description;
    const element = marker.getElement();
    element.firstElementChild!.textContent = text;
    element.setAttribute("aria-label", accessibilityLabel);
    element.classList.toggle("selected", isSelected);
    marker.setDraggable(isDraggable);
    if (marker !== this.draggedMarker) marker.setLngLat(description);
  }
}

/** Returns the id of the waypoint that contains an event's target. */
export function findMarkerId({ target }: Event): string | undefined {
  if (!(target instanceof Element)) return undefined;
  return target.closest<HTMLElement>("[data-marker-id]")?.dataset.markerId;
}
