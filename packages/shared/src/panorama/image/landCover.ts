import { clamp, lerp, smoothstep } from "../../math/interpolation";
import { blendColor, createColor, type Color } from "./color";
import type { Relief } from "./relief";

const MEADOW = createColor(0xa2b97c);
const FOREST = createColor(0x587f52);
const ALPINE_GRASS = createColor(0x9aa872);
const ROCK = createColor(0xb7b5ae);
const SNOW = createColor(0xeef4fc);

const SNOW_LINE_ABOVE_TREE_LINE_M = 700;

/** Approximates the tree line: 3,800 m in the tropics, 1,900 m in the Alps, 0 m at 71°. */
export function getTreeLineM(lat: number): number {
  const latFromAlpsDeg = Math.abs(lat) - 47;
  return clamp(1900 - latFromAlpsDeg * (latFromAlpsDeg < 0 ? 110 : 80), -600, 3800);
}

/**
 * Sets `color` to the cover that elevation and slope suggest, with borders displaced by `noise`.
 * Returns the scale of that cover's ground texture: positive for crags, negative for crowns.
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
  const forest = smoothstep(0.09, 0.25, gradient + 0.1 * noise);
  // The higher the ground, the gentler the slopes that are bare.
  const exposure = gradient + clamp(heightM / 1050, -0.3, 1) + 0.4 * convexity + 0.2 * noise;
  const rock = smoothstep(0.9, 1.08, exposure);
  // Snow lies lower in gullies, and does not stay on cliffs.
  const snowHeightM = heightM - 700 * convexity - 330 * gradient * gradient + 190 * noise;
  const snow = smoothstep(-30, 30, snowHeightM - SNOW_LINE_ABOVE_TREE_LINE_M);

  blendColor(color, MEADOW, 1);
  blendColor(color, FOREST, forest);
  blendColor(color, ALPINE_GRASS, alpine);
  blendColor(color, ROCK, rock);
  blendColor(color, SNOW, snow);
  return lerp(lerp(-0.07 - 0.1 * forest * (1 - alpine), 0.2, rock), 0.045, snow);
}
