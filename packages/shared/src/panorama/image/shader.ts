import { toRadians } from "../../geo";
import { clamp, lerp, smoothstep } from "../interpolation";
import type { Ray } from "../ray";
import type { Scene } from "../scene";
import { blendColor, createColor, type Color } from "./color";
import { sampleGroundTexture } from "./groundTexture";
import { applyLandCover, getTreeLineM } from "./landCover";
import { sampleRelief } from "./relief";

/** The light turns with the view, so that every azimuth has the side light that shows relief. */
const LIGHT_RELATIVE_AZIMUTH_DEG = 100;
const LIGHT_ALTITUDE_DEG = 34;

const WATER = createColor(0x5b9bc8);
const NEAR_HAZE = createColor(0x8fb0d6);
const FAR_HAZE = createColor(0xd3e2f3);
const NEAR_HAZE_DISTANCE_M = 55_000;
const FAR_HAZE_DISTANCE_M = 105_000;

/** What the pixels of one image column have in common. */
export interface ColumnView {
  scene: Scene;
  ray: Ray;
  treeLineM: number;
  /** The horizontal unit vector along the ray. */
  viewEast: number;
  viewNorth: number;
  /** The unit vector toward the light. */
  lightEast: number;
  lightNorth: number;
  lightUp: number;
}

export function createColumnView(scene: Scene, ray: Ray, azimuthDeg: number): ColumnView {
  const lightAzimuthRad = toRadians(azimuthDeg + LIGHT_RELATIVE_AZIMUTH_DEG);
  const lightAltitudeRad = toRadians(LIGHT_ALTITUDE_DEG);
  return {
    scene,
    ray,
    treeLineM: getTreeLineM(scene.viewpoint.lat),
    viewEast: Math.sin(toRadians(azimuthDeg)),
    viewNorth: Math.cos(toRadians(azimuthDeg)),
    lightEast: Math.sin(lightAzimuthRad) * Math.cos(lightAltitudeRad),
    lightNorth: Math.cos(lightAzimuthRad) * Math.cos(lightAltitudeRad),
    lightUp: Math.sin(lightAltitudeRad),
  };
}

/** Sets `color` to that of the terrain at `distanceM` along the column's ray. */
export function shadeTerrain(color: Color, view: ColumnView, distanceM: number): void {
  const relief = sampleRelief(view.scene, view.ray, distanceM);
  const texture = sampleGroundTexture(
    view.viewEast * distanceM,
    view.viewNorth * distanceM,
    distanceM,
  );
  // Farther away, the elevation model itself has detail at the scale of a pixel.
  const textureWeight = lerp(1, 0.3, smoothstep(1500, 14_000, distanceM));

  const bumpStrength =
    textureWeight * applyLandCover(color, relief, view.treeLineM, textureWeight * texture.value);
  const east = relief.eastGradient + bumpStrength * texture.eastGradient;
  const north = relief.northGradient + bumpStrength * texture.northGradient;
  applyLight(color, view, east, north, relief.convexity);

  // Elevation models flatten seas and lakes exactly.
  blendColor(color, WATER, smoothstep(0.3, 0, relief.roughnessM));
  applyHaze(color, distanceM);
}

/** Multiplies by blue light from the sky, which gullies receive less of, and warm direct light. */
function applyLight(
  color: Color,
  view: ColumnView,
  eastGradient: number,
  northGradient: number,
  convexity: number,
): void {
  const normalUp = 1 / Math.sqrt(1 + eastGradient * eastGradient + northGradient * northGradient);
  const incidence =
    normalUp * (view.lightUp - eastGradient * view.lightEast - northGradient * view.lightNorth);
  const direct = smoothstep(-0.15, 1.05, incidence);
  const ambient = 0.72 + 0.28 * normalUp + clamp(0.8 * convexity, -0.25, 0.15);
  color.red *= 0.44 * ambient + 0.76 * direct;
  color.green *= 0.51 * ambient + 0.66 * direct;
  color.blue *= 0.66 * ambient + 0.47 * direct;
}

/** Distant terrain first turns blue, then pale. */
export function applyHaze(color: Color, distanceM: number): void {
  blendColor(color, NEAR_HAZE, distanceM / (distanceM + NEAR_HAZE_DISTANCE_M));
  const farRatio = distanceM / FAR_HAZE_DISTANCE_M;
  blendColor(color, FAR_HAZE, farRatio / Math.sqrt(1 + farRatio * farRatio));
}
