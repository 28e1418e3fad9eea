import type { MapState } from "../mapProtocol";
import { multiplyColors, type ColorStops } from "./color";

const SUMMER_RELIEF: ColorStops = [
  [500, "#e0ebc4"],
  [900, "#bcd99c"],
  [1400, "#a0c98b"],
  [1900, "#c6d8a0"],
  [2250, "#dcd9b8"],
  [2600, "#e6e1d6"],
  [3100, "#f8f7f4"],
];

const WINTER_RELIEF: ColorStops = [
  [500, "#e3eaf0"],
  [1500, "#f4f8fc"],
  [2500, "#ffffff"],
];

const SUMMER_SURFACES = {
  cliff: "#eae2d4",
  forest: "#7fb277",
  scrub: "#a3c48b",
  grass: "#d5e6ae",
  farmland: "#ecedc6",
  wetland: "#b5d8c8",
  rock: "#e9e5de",
  scree: "#ece7db",
  glacier: "#e2f3ff",
  residential: "#e8e0d8",
  water: "#8cc3e8",
  shadow: "#27384f",
};

const WINTER_SURFACES: typeof SUMMER_SURFACES = {
  cliff: "#d3d8e0",
  forest: "#a9c2c0",
  scrub: "#cfdfdf",
  grass: "#f6f9fc",
  farmland: "#f1f5f9",
  wetland: "#e2edf2",
  rock: "#f6f8fb",
  scree: "#f6f8fb",
  glacier: "#e6f4fd",
  residential: "#d9dde4",
  water: "#9ccbea",
  shadow: "#35598c",
};

const LIGHT_COLORS = {
  sky: "#7db4ee",
  fog: "#e3edf9",
  casing: "#ffffff",
  road: "#ffffff",
  majorRoad: "#fef3c7",
  roadCasing: "#8b8778",
  waterway: "#62a9dc",
  lift: "#0f172a",
  primary: "#15803d",
  boundary: "#7e6b9b",
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  sky: "#0b1220",
  fog: "#324562",
  casing: "#0f172a",
  road: "#8d9bb0",
  majorRoad: "#b9b08f",
  roadCasing: "#0f172a",
  waterway: "#4b8cc0",
  lift: "#e2e8f0",
  primary: "#4ade80",
  boundary: "#c4b5fd",
};

/** The dark theme shows the same surfaces under this light. */
const DARK_SURFACE_FACTOR = "#64748a";

/** A blue shadow would read as deeper snow under the snow depth overlay. */
const NEUTRAL_SHADOW = "#3f3f46";

export type Palette = ReturnType<typeof getPalette>;

export function getPalette({ colorScheme, layers }: MapState) {
  const isWinter = layers.winter;
  const isDark = colorScheme === "dark";
  const dimColor = (color: string) => (isDark ? multiplyColors(color, DARK_SURFACE_FACTOR) : color);
  const surfaces = Object.entries(isWinter ? WINTER_SURFACES : SUMMER_SURFACES);
  const relief = isWinter ? WINTER_RELIEF : SUMMER_RELIEF;
  const lightHighlight = isWinter ? "#ffffff" : "rgba(255, 246, 220, 0.55)";
  const lightContour = isWinter ? "#5b7aa3" : "#7c6a4d";

  return {
    ...(Object.fromEntries(
      surfaces.map(([name, color]) => [name, dimColor(color)]),
    ) as typeof SUMMER_SURFACES),
    ...(layers.snowDepth && { shadow: dimColor(NEUTRAL_SHADOW) }),
    ...(isDark ? DARK_COLORS : LIGHT_COLORS),
    relief: relief.map(([elevationM, color]): ColorStops[number] => [elevationM, dimColor(color)]),
    highlight: isDark ? "rgba(190, 210, 240, 0.4)" : lightHighlight,
    contour: isDark ? "#b6c4d8" : lightContour,
  };
}
