import { clamp, lerp, smoothstep } from "../interpolation";
import { blendColor, createColor, type Color } from "./color";
import type { Relief } from "./relief";

const MEADOW = createColor(0xa3bd78);
const FOREST = createColor(0x4c7d4c);
const ALPINE_GRASS = createColor(0x9fae6e);
const ROCK = createColor(0xbdb7ab);
const SNOW = createColor(0xfcfdff);

const SNOW_LINE_ABOVE_TREE_LINE_M = 1080;

/** Approximates the tree line: 3,800 m in the tropics, 1,900 m in the Alps, 0 m at 71°. */
export function getTreeLineM(lat: number): number {
  const latFromAlpsDeg = Math.abs(lat) - 47;
  return clamp(1900 - latFromAlpsDeg * (latFromAlpsDeg < 0 ? 110 : 80), -600, 3800);
}

/**
 * Sets `color` to the cover that elevation and slope suggest, with borders displaced by `noise`.
 * Returns the strength of that cover's surface texture.
 */
export function applyLandCover(
  color: Color,
  relief: Relief,
  treeLineM: number,
  noise: number,
): number {
  const { elevationM, eastGradient, northGradient, convexity } = relief;
  const gradient = Math.sqrt(eastGradient * eastGradient + northGradient * northGradient);
  const heightM = elevationM - treeLineM;

  const alpine = smoothstep(-110, 30, heightM + 150 * noise);
  const forest = smoothstep(0.13, 0.25, gradient + 0.1 * noise);
  // The higher the ground, the gentler the slopes that are bare.
  const exposure = gradient + clamp(heightM / 1050, -0.3, 1) + 0.4 * convexity + 0.2 * noise;
  const rock = smoothstep(0.9, 1.08, exposure);
  // Snow lies lower in gullies, and does not stay on cliffs.
  const snowHeightM = heightM - 700 * convexity - 520 * Math.max(0, gradient - 0.4) + 130 * noise;
  const snow = smoothstep(-220, -120, snowHeightM - SNOW_LINE_ABOVE_TREE_LINE_M);

  blendColor(color, MEADOW, 1);
  blendColor(color, FOREST, forest);
  blendColor(color, ALPINE_GRASS, alpine);
  blendColor(color, ROCK, rock);
  blendColor(color, SNOW, snow);
  return lerp(lerp(0.04 + 0.07 * forest * (1 - alpine), 0.15, rock), 0.02, snow);
}
