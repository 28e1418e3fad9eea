import type { MercatorPoint } from "@toposcope/shared/geo";

import type { MapFeature } from "../mapProtocol";

/** Also the label's CSS class. */
export type LabelStyle =
  | "peak"
  | "hut"
  | "town"
  | "village"
  | "hamlet"
  | "lift"
  | "piste"
  | "touring"
  | "trail"
  | "waterway"
  | "contour";

export interface Label {
  key: string;
  style: LabelStyle;
  text: string;
  /** A second line in smaller type. */
  detail?: string;
  anchor: MercatorPoint;
  /** The stretch of a line along which the text is rotated. */
  baseline?: [MercatorPoint, MercatorPoint];
  /** Of two labels that collide, the one with the higher priority shows. */
  priority: number;
  /** What a tap on the label selects. */
  feature?: MapFeature;
  /** The number of summits that a peak stands for, itself included. */
  summitCount?: number;
  isSelected?: boolean;
}

/** A label's size at scale 1, and the distance from its top edge to its anchor. */
export interface LabelMetrics {
  width: number;
  height: number;
  anchorY: number;
  /** The part of `height` that a symbol takes. */
  symbolHeight: number;
}
