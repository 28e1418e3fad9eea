import { getUprightRotationDeg, unprojectFromScreen, type Pose } from "../finder";
import { normalizeSignedAngle, toRadians } from "../geo";
import { HORIZON_STEP_DEG, PANORAMA_RADIUS_M } from "../panorama";
import type { RgbaImage } from "../terrain";
import { CHANNEL_COUNT, downscaleImage, type RgbImage } from "./downscale";
import { computeEvidence } from "./evidence";
import { generateSkylines } from "./extractSkyline";
import { applyOffsets, type Camera } from "./fitCamera";
import { matchSkyline, type Match } from "./matchSkyline";
import { rotateImage } from "./rotate";

export interface FrameGeometry {
  sensorPose: Pose;
  /** The angle that the image's width spans. */
  horizontalFovDeg: number;
}

export type DeclineReason = "dark" | "flatHorizon" | "noSkyline" | "noMatch";

/** `confidence` is the fraction by which the fit's error is below that of any other direction. */
export type Alignment =
  { isAligned: true; pose: Pose; confidence: number } | { isAligned: false; reason: DeclineReason };

/** A frame is reduced to this longer side, so a larger one adds nothing. */
export const ALIGNMENT_FRAME_SIDE_PX = 480;
/** Haze hides distant ranges and the sea's horizon, which leaves a nearer ridge as the skyline. */
export const ALIGNMENT_VISIBILITIES_M = [PANORAMA_RADIUS_M, 30_000];

/** The ranges of ±30° and ±5°, plus the error of a fit. */
const MAX_AZIMUTH_OFFSET_DEG = 31;
const MAX_PITCH_OFFSET_DEG = 6;
const SKY_MARGIN_DEG = 2;
const MIN_SKYLINE_COVERAGE = 0.4;
const MIN_SKY_BRIGHTNESS = 24;
const MIN_HORIZON_RELIEF_DEG = 0.3;
const MIN_SCORE = 0.5;
/** The least lead over the best match in another direction. */
const MIN_SCORE_MARGIN = 0.35;
const MIN_RIVAL_SEPARATION_DEG = 2;

/** Finds the pose at which the skyline of `image` lies on one of the results of `computeHorizons`. */
export function alignSkyline(
  image: RgbaImage,
  geometry: FrameGeometry,
  horizons: number[][],
): Alignment {
  const { sensorPose, horizontalFovDeg } = geometry;
  const scaledImage = downscaleImage(image, ALIGNMENT_FRAME_SIDE_PX);
  const rotationDeg = getUprightRotationDeg(sensorPose);
  const uprightImage = rotateImage(scaledImage, rotationDeg);
  if (isDark(uprightImage)) return { isAligned: false, reason: "dark" };
  const { minDeg, maxDeg } = getAltitudeRange(horizons, geometry);
  if (maxDeg - minDeg < MIN_HORIZON_RELIEF_DEG) return { isAligned: false, reason: "flatHorizon" };

  const { width, height } = uprightImage;
  const focalPx = scaledImage.width / 2 / Math.tan(toRadians(horizontalFovDeg / 2));
  const camera: Camera = {
    pose: { ...sensorPose, rollDeg: sensorPose.rollDeg - rotationDeg },
    lens: { width, height, focalPx, projection: "perspective" },
  };
  const evidence = computeEvidence(uprightImage, findTopRow(camera, maxDeg));
  let reason: DeclineReason = "noSkyline";
  for (const points of generateSkylines(evidence)) {
    if (points.length < MIN_SKYLINE_COVERAGE * width) continue;

    reason = "noMatch";
    const match = selectMatch(horizons.flatMap((horizon) => matchSkyline(points, camera, horizon)));
    if (!match) continue;
    if (!isWithinSensorError(match)) break;
    const { pose } = applyOffsets({ ...camera, pose: sensorPose }, match.offsets);
    return { isAligned: true, pose, confidence: 1 - Math.exp(-match.margin) };
  }
  return { isAligned: false, reason };
}

/** Returns the best match if it is close and unambiguous. */
function selectMatch(matches: Match[]): (Match & { margin: number }) | null {
  const [best, ...others] = [...matches].sort((a, b) => b.score - a.score);
  if (!best) return null;

  const [azimuthDeg = 0] = best.offsets;
  const rival = others.find(
    ({ offsets }) =>
      Math.abs(normalizeSignedAngle(offsets[0]! - azimuthDeg)) > MIN_RIVAL_SEPARATION_DEG,
  );
  const margin = best.score - (rival?.score ?? 0);
  return best.score >= MIN_SCORE && margin >= MIN_SCORE_MARGIN ? { ...best, margin } : null;
}

function isWithinSensorError({ offsets: [azimuthDeg = 0, pitchDeg = 0] }: Match): boolean {
  return (
    Math.abs(azimuthDeg) <= MAX_AZIMUTH_OFFSET_DEG && Math.abs(pitchDeg) <= MAX_PITCH_OFFSET_DEG
  );
}

/** Returns true when no row is as bright as a dusk sky. */
function isDark({ width, data }: RgbImage): boolean {
  const stride = width * CHANNEL_COUNT;
  for (let start = 0; start < data.length; start += stride) {
    const sum = data.subarray(start, start + stride).reduce((total, value) => total + value);
    if (sum / stride >= MIN_SKY_BRIGHTNESS) return false;
  }
  return true;
}

/** Returns the extremes of the horizon that can be in view. */
function getAltitudeRange(horizons: number[][], { sensorPose, horizontalFovDeg }: FrameGeometry) {
  const rangeDeg = MAX_AZIMUTH_OFFSET_DEG + horizontalFovDeg / 2;
  const altitudesDeg = horizons.flatMap((horizon) =>
    horizon.filter(
      (_, index) =>
        Math.abs(normalizeSignedAngle(index * HORIZON_STEP_DEG - sensorPose.azimuthDeg)) <=
        rangeDeg,
    ),
  );
  return { minDeg: Math.min(...altitudesDeg), maxDeg: Math.max(...altitudesDeg) };
}

/** Returns the first row that terrain of `maxAltitudeDeg` can reach. */
function findTopRow({ pose, lens }: Camera, maxAltitudeDeg: number): number {
  const limitDeg = maxAltitudeDeg + MAX_PITCH_OFFSET_DEG + SKY_MARGIN_DEG;
  const isSkyRow = (y: number) =>
    [0, lens.width / 2, lens.width].every(
      (x) => unprojectFromScreen({ x, y }, pose, lens).altitudeDeg > limitDeg,
    );
  let row = 0;
  while (row < lens.height && isSkyRow(row)) row++;
  return row;
}
