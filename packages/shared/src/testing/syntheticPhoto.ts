import { unprojectFromScreen, type Direction, type Lens, type Pose } from "../finder";
import { toRadians } from "../geo";
import { lerp, smoothstep } from "../math/interpolation";
import { HORIZON_STEP_DEG, sampleHorizon } from "../panorama";
import { blendColor, createColor, type Color } from "../panorama/image/color";
import type { RgbaImage } from "../terrain";

export interface SyntheticPhoto {
  seed: number;
  horizon: number[];
  pose: Pose;
  horizontalFovDeg: number;
  width: number;
  height: number;
  /** The opacity of haze over the whole picture. 1 is fog. */
  haze?: number;
  exposure?: number;
  hasClouds?: boolean;
  hasSnow?: boolean;
  /** Two trees, a mast and a cable. */
  hasObstacles?: boolean;
}

const ZENITH = createColor(0x4a86d0);
const CLOUD = createColor(0xf2f3f5);
const FOREST = createColor(0x2f4636);
const SNOW = createColor(0xeef3fb);
const HAZE = createColor(0xc4cfdb);
const OBSTACLE = createColor(0x18241a);
const SENSOR_NOISE_LEVELS = 5;

/** Returns a pseudorandom number in [0, 1) for three integers. */
function hashIntegers(seed: number, x: number, y: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(x, 0x85ebca6b) ^ Math.imul(y, 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
  hash = Math.imul(hash ^ (hash >>> 13), 0x297a2d39);
  return (hash >>> 0) / 2 ** 32;
}

/** Returns fractal value noise, from about −1 to 1. */
function sampleNoise(seed: number, x: number, y: number, octaveCount = 4): number {
  if (octaveCount === 0) return 0;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const upper = lerp(hashIntegers(seed, left, top), hashIntegers(seed, left + 1, top), x - left);
  const lower = lerp(
    hashIntegers(seed, left, top + 1),
    hashIntegers(seed, left + 1, top + 1),
    x - left,
  );
  return (
    lerp(upper, lower, y - top) -
    0.5 +
    sampleNoise(seed + 101, 2.1 * x, 2.1 * y, octaveCount - 1) / 2
  );
}

/** Returns `Panorama.horizonAltitudesDeg` of a mountain range around 8° of altitude. */
export function buildSyntheticHorizon(seed: number, reliefDeg = 8): number[] {
  return Array.from(
    { length: Math.round(360 / HORIZON_STEP_DEG) },
    (_, index) => 8 + reliefDeg * sampleNoise(seed, (index * HORIZON_STEP_DEG) / 14, 0, 5),
  );
}

export function renderSyntheticPhoto(photo: SyntheticPhoto): RgbaImage {
  const { seed, width, height, haze = 0, exposure = 1 } = photo;
  const focalPx = width / 2 / Math.tan(toRadians(photo.horizontalFovDeg / 2));
  const lens: Lens = { width, height, focalPx, projection: "perspective" };
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = shadeScene(
        photo,
        unprojectFromScreen({ x: x + 0.5, y: y + 0.5 }, photo.pose, lens),
      );
      blendColor(color, HAZE, haze);
      if (photo.hasObstacles && isObstacle(seed, x / width, y / height))
        blendColor(color, OBSTACLE, 1);

      const noise = SENSOR_NOISE_LEVELS * (hashIntegers(seed, x, y) - 0.5);
      const offset = (y * width + x) * 4;
      data[offset] = exposure * color.red + noise;
      data[offset + 1] = exposure * color.green + noise;
      data[offset + 2] = exposure * color.blue + noise;
    }
  }
  return { width, height, data };
}

function shadeScene(photo: SyntheticPhoto, { azimuthDeg, altitudeDeg }: Direction): Color {
  const { seed, horizon } = photo;
  // A real ridge has detail that the elevation model lacks.
  const modelErrorDeg = 0.3 * sampleNoise(seed + 1, azimuthDeg / 1.5, 0, 1);
  const depthDeg = sampleHorizon(horizon, azimuthDeg) + modelErrorDeg - altitudeDeg;
  const color = createColor(depthDeg < 0 ? 0xbcd6f0 : 0x77736c);
  if (depthDeg < 0) {
    blendColor(color, ZENITH, smoothstep(0, 35, altitudeDeg));
  } else {
    const texture = sampleNoise(seed + 2, azimuthDeg / 1.5, altitudeDeg / 1.5, 2);
    blendColor(color, FOREST, smoothstep(-0.4, 0.4, texture));
    if (photo.hasSnow) blendColor(color, SNOW, smoothstep(6, 5, depthDeg + 12 * texture));
  }
  if (photo.hasClouds) {
    const density = sampleNoise(seed + 3, azimuthDeg / 9, altitudeDeg / 4, 3);
    blendColor(color, CLOUD, smoothstep(0.1, 0.25, density) * smoothstep(2, 0, depthDeg));
  }
  return color;
}

/** `x` and `y` are fractions of the picture's size. */
function isObstacle(seed: number, x: number, y: number): boolean {
  const getDistance = (index: number) => Math.abs(x - hashIntegers(seed, index, -1));
  const treeRadius = (y - 0.25) * (0.2 + 0.15 * sampleNoise(seed, 60 * y, 0, 1));
  const isCable = Math.abs(y - 0.1 - 0.15 * x) < 0.003;
  return isCable || getDistance(0) < 0.006 || Math.min(getDistance(1), getDistance(2)) < treeRadius;
}
