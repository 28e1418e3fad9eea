import type { SlopeBand } from "@toposcope/shared/terrain";

/** Further out, a screen would need too many of the deepest terrain tiles. */
export const MIN_STEEPNESS_ZOOM = 10.5;
export const MIN_SNOW_DEPTH_ZOOM = 8.5;

/** Ground below 27° has no colour. */
export const STEEPNESS_COLORS: Record<Exclude<SlopeBand, "below27">, string> = {
  "27to30": "#facc15",
  "30to35": "#f97316",
  "35to40": "#dc2626",
  above40: "#6d28d9",
};

/** Marks ground for which an overlay has no value. */
export const NO_DATA_COLOR = "#6b7280";

export const SNOW_DEPTH_STOPS: [depthCm: number, color: string][] = [
  [10, "#a5f3fc"],
  [50, "#38bdf8"],
  [100, "#2563eb"],
  [200, "#3730a3"],
  [300, "#a21caf"],
];

type TrailGrade = "hiking" | "mountain" | "alpine" | "viaFerrata";
export type SkiGrade =
  "novice" | "easy" | "intermediate" | "advanced" | "freeride" | "ungraded" | "nordic" | "touring";

export interface LineStyle {
  grade: TrailGrade | SkiGrade;
  color: { light: string; dark: string };
  /** Dash and gap lengths in line widths. */
  dashes?: number[];
}

/** SAC grades: hiking is T1 or ungraded, mountain T2 and T3, alpine T4 to T6. */
export const TRAIL_STYLES: LineStyle[] = [
  { grade: "hiking", color: { light: "#c2410c", dark: "#fb923c" }, dashes: [5, 1.2] },
  { grade: "mountain", color: { light: "#c2410c", dark: "#fb923c" }, dashes: [2, 1.3] },
  { grade: "alpine", color: { light: "#1e40af", dark: "#93c5fd" }, dashes: [1, 1.2] },
  { grade: "viaFerrata", color: { light: "#0f172a", dark: "#f1f5f9" }, dashes: [3, 1, 1, 1] },
];

export const PISTE_STYLES: LineStyle[] = [
  { grade: "novice", color: { light: "#16a34a", dark: "#4ade80" } },
  { grade: "easy", color: { light: "#2f80ed", dark: "#60a5fa" } },
  { grade: "intermediate", color: { light: "#dc2626", dark: "#f87171" } },
  { grade: "advanced", color: { light: "#1e293b", dark: "#020617" } },
  { grade: "freeride", color: { light: "#d97706", dark: "#fbbf24" } },
  { grade: "ungraded", color: { light: "#94a3b8", dark: "#94a3b8" } },
  { grade: "nordic", color: { light: "#0d9488", dark: "#2dd4bf" } },
];

/** Black runs need a light casing in both themes. */
export const PISTE_CASING_COLOR = "#ffffff";

export const TOURING_STYLE: LineStyle = {
  grade: "touring",
  color: { light: "#a21caf", dark: "#f0abfc" },
  dashes: [3, 1],
};
