import type { FlyoverRequest } from "@toposcope/shared/api";
import type { PlaybackClock } from "@toposcope/shared/flyover";
import type { Bbox, LatLon } from "@toposcope/shared/geo";
import type { UnitSystem } from "@toposcope/shared/units";

import type { SkiGrade } from "./legend";

export interface MapLayers {
  trails: boolean;
  /** Ski lifts and runs. */
  pistes: boolean;
  touring: boolean;
  huts: boolean;
  cableCars: boolean;
  steepness: boolean;
  snowDepth: boolean;
  winter: boolean;
}

/** Selects the slopes that the steepness overlay shows at full strength; it dims the others. */
export interface SteepnessFilter {
  /** Indexes of 45° sectors, clockwise from 0 for north. Empty selects every aspect. */
  aspectSectors: number[];
  minElevationM: number | null;
  maxElevationM: number | null;
}

/** Screen quantities are in points from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenRect extends ScreenPoint {
  width: number;
  height: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapFeature extends LatLon {
  kind: "peak" | "hut" | "lift" | "place";
  id: string;
  /** Empty for an unnamed lift. */
  name: string;
  elevationM?: number | null;
}

export interface MapPoint extends LatLon {
  kind: "point";
  /** The run or touring route on which the point lies. Its `name` can be empty. */
  skiRoute?: { name: string; grade: SkiGrade };
}

export type MapSelection = MapFeature | MapPoint;

export type MapLineStyle = "route" | "track" | "offTrail" | "highlight";

export interface MapLine {
  style: MapLineStyle;
  points: LatLon[];
}

export interface MapMarker extends LatLon {
  id: string;
  style: "waypoint" | "cursor";
  /** A waypoint's number. */
  text?: string;
  accessibilityLabel?: string;
  isDraggable?: boolean;
  isSelected?: boolean;
}

export interface MapArea {
  bbox: Bbox;
  isHighlighted?: boolean;
}

export type MapFlyover = Pick<FlyoverRequest, "path" | "lineStyle">;

/** Everything that the map shows, apart from its camera. */
export interface MapState {
  colorScheme: "light" | "dark";
  unitSystem: UnitSystem;
  is3d: boolean;
  layers: MapLayers;
  steepnessFilter: SteepnessFilter | null;
  /** The camera centres on the area inside the padding, and labels stay in it. */
  padding: MapPadding;
  /** Controls above the map, which labels avoid. */
  coveredRects: ScreenRect[];
  position: LatLon | null;
  selection: MapSelection | null;
  lines: MapLine[];
  /** Drawn like `lines`. For short lines that change often, so that long ones are not sent again. */
  liveLines: MapLine[];
  markers: MapMarker[];
  areas: MapArea[];
  /** With `flyoverClock`, takes over the camera for the life of the page. */
  flyover?: MapFlyover;
  flyoverClock?: PlaybackClock;
}
