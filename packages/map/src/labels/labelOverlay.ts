import { toMercator } from "@toposcope/shared/geo";
import type { Map as MapLibreMap } from "maplibre-gl";

import type { MapFeature, MapState, ScreenPoint } from "../mapProtocol";
import { listMarkers } from "../view/markers";
import { getPaddedRect } from "../view/projection";
import { containsPoint, expandRect } from "../view/screenRect";
import { readViewport } from "../view/viewport";
import type { Label } from "./label";
import { createLabelElement, measureLabel, setSummitCount, setTextOffset } from "./labelElement";
import { listLineLabels } from "./lineLabels";
import { getLabelPose, placeLabels, type PlacedLabel } from "./placement";
import { listPointLabels } from "./pointLabels";
import type { Scene } from "./scene";

const PLACEMENT_INTERVAL_MS = 200;
const EDGE_MARGIN = 4;
const TAP_MARGIN = 8;
const MAX_CLUSTER_ZOOM = 10;
/** Matches `.marker.pin` in page.css. */
const PIN_HEAD_HEIGHT = 18;
const LABEL_SOURCE_IDS = ["map", "peaks", "contours"];

function getElementKey({ key, detail, isSelected }: Label): string {
  return [key, detail, isSelected].join();
}

function hasRoute({ lines, liveLines, flyover }: MapState): boolean {
  return flyover !== undefined || [...lines, ...liveLines].some(({ points }) => points.length > 0);
}

/** Leaves out the cursor, which moves too fast for labels to avoid it. */
function listMarkerPoints(state: MapState, scene: Scene): ScreenPoint[] {
  return listMarkers(state).flatMap((marker) => {
    const point = marker.style !== "cursor" && scene.projectPoint(toMercator(marker));
    if (!point) return [];
    return { x: point.x, y: marker.style === "pin" ? point.y - PIN_HEAD_HEIGHT : point.y };
  });
}

/**
 * Draws labels as DOM elements. Unlike MapLibre's symbols, they avoid controls and screen edges,
 * claim no space while behind a ridge, shape every script, and reach screen readers.
 */
export class LabelOverlay {
  private readonly container = document.createElement("div");
  private elements = new Map<string, HTMLElement>();
  private placedLabels: PlacedLabel[] = [];
  /** Null when tiles, zoom or state have changed since they were listed. */
  private candidates: Label[] | null = null;
  private timerId: number | undefined;

  constructor(
    private readonly map: MapLibreMap,
    private readonly getState: () => MapState,
    private readonly getScene: () => Scene,
  ) {
    this.container.className = "labels";
    map.getCanvasContainer().append(this.container);

    map.on("sourcedata", ({ sourceId }) => {
      if (LABEL_SOURCE_IDS.includes(sourceId)) this.invalidateCandidates();
    });
    map.on("zoomend", () => this.invalidateCandidates());
    map.on("render", () => {
      this.moveElements();
      this.schedulePlacement();
    });
  }

  invalidateCandidates(): void {
    this.candidates = null;
  }

  schedulePlacement(): void {
    this.timerId ??= window.setTimeout(() => this.updatePlacement(), PLACEMENT_INTERVAL_MS);
  }

  cancelPlacement(): void {
    window.clearTimeout(this.timerId);
    this.timerId = undefined;
  }

  updatePlacement(): void {
    this.cancelPlacement();

    const state = this.getState();
    const { padding, coveredRects } = state;
    const scene = this.getScene();
    this.candidates ??= this.listCandidates();
    this.placedLabels = placeLabels(this.candidates, {
      scene,
      frame: expandRect(getPaddedRect({ ...readViewport(this.map), padding }), -EDGE_MARGIN),
      coveredRects,
      markerPoints: listMarkerPoints(state, scene),
      measureLabel,
      visibleKeys: new Set(this.placedLabels.map(({ label }) => label.key)),
    });
    this.replaceElements();
    this.moveElements();
  }

  findFeature(point: ScreenPoint): MapFeature | undefined {
    return this.placedLabels.find(
      ({ label, rect }) => label.feature && containsPoint(expandRect(rect, TAP_MARGIN), point),
    )?.label.feature;
  }

  private listCandidates(): Label[] {
    const state = this.getState();
    const labels = [...listLineLabels(this.map, state), ...listPointLabels(this.map, state)];
    return [...new Map(labels.map((label) => [label.key, label])).values()];
  }

  private replaceElements(): void {
    const hasClusters = this.map.getZoom() < MAX_CLUSTER_ZOOM && !hasRoute(this.getState());
    const staleElements = this.elements;
    this.elements = new Map();
    for (const { label, pose, textOffsetY, hiddenSummitCount } of this.placedLabels) {
      const key = getElementKey(label);
      const element =
        staleElements.get(key) ?? this.container.appendChild(createLabelElement(label));
      staleElements.delete(key);
      this.elements.set(key, element);
      setSummitCount(element, hasClusters ? hiddenSummitCount : 0);
      setTextOffset(element, textOffsetY / pose.scale);
    }
    staleElements.forEach((element) => element.remove());
  }

  private moveElements(): void {
    const scene = this.getScene();
    for (const { label } of this.placedLabels) {
      const pose = getLabelPose(label, scene);
      this.elements.get(getElementKey(label))!.style.transform = pose
        ? `translate(${pose.x}px, ${pose.y}px) rotate(${pose.angleRad}rad) scale(${pose.scale})`
        : "scale(0)";
    }
  }
}
