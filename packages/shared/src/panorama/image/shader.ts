import { toRadians } from "../../geo";
import { clamp, lerp, smoothstep } from "../../math/interpolation";
import type { Ray } from "../ray";
import type { Scene } from "../scene";
import { blendColor, createColor, type Color } from "./color";
import { sampleGroundTexture } from "./groundTexture";
import { applyLandCover, getTreeLineM } from "./landCover";
import { sampleRelief, type Relief } from "./relief";

/** The light turns with the view, so that every azimuth has the side light that shows relief. */
const LIGHT_RELATIVE_AZIMUTH_DEG = 100;
const LIGHT_ALTITUDE_DEG = 34;

const WATER = createColor(0x3d7fb0);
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
  const textureWeight = lerp(1, 0.4, smoothstep(1500, 14_000, distanceM));

  const bumpStrength =
    textureWeight * applyLandCover(color, relief, view.treeLineM, textureWeight * texture.value);
  // Added to the incidence, not to the normal, so that a face turned to the light keeps its texture.
  const bump = texture.eastGradient * view.lightEast + texture.northGradient * view.lightNorth;
  applyLight(color, view, relief, bumpStrength * (0.35 * texture.value - 0.7 * bump));

  // Elevation models flatten seas and lakes exactly.
  const water = smoothstep(0.3, 0, relief.roughnessM);
  if (water > 0) {
    // Water reflects more of the sky at a grazing angle.
    const depression = Math.abs(view.scene.eyeElevationM - relief.elevationM) / distanceM;
    blendColor(color, WATER, water);
    blendColor(
      color,
      FAR_HAZE,
      water * (0.6 / (1 + 12 * depression) + 0.07 * textureWeight * texture.value),
    );
  }
  applyHaze(color, distanceM);
}

/** Multiplies by blue light from the sky and warm direct light, and darkens gullies. */
function applyLight(color: Color, view: ColumnView, relief: Relief, incidenceOffset: number): void {
  const { eastGradient, northGradient, convexity } = relief;
  const normalUp = 1 / Math.sqrt(1 + eastGradient * eastGradient + northGradient * northGradient);
  const incidence =
    normalUp * (view.lightUp - eastGradient * view.lightEast - northGradient * view.lightNorth);
  const openness = 1 + clamp(0.5 * convexity, -0.18, 0.08);
  const direct = openness * clamp(0.1 + 0.9 * incidence + incidenceOffset, 0, 1.1);
  const ambient = openness * (0.8 + 0.2 * normalUp + 0.45 * incidenceOffset);
  color.red *= 0.47 * ambient + 0.68 * direct;
  color.green *= 0.55 * ambient + 0.58 * direct;
  color.blue *= 0.68 * ambient + 0.43 * direct;
}

/** Distant terrain first turns blue, then pale. */
export function applyHaze(color: Color, distanceM: number): void {
  blendColor(color, NEAR_HAZE, distanceM / (distanceM + NEAR_HAZE_DISTANCE_M));
  const farRatio = distanceM / FAR_HAZE_DISTANCE_M;
  blendColor(color, FAR_HAZE, farRatio / Math.sqrt(1 + farRatio * farRatio));
}
