import type { Point } from "../finder";
import { normalizeSignedAngle } from "../geo";
import {
  fitOffsets,
  getPriorCost,
  getResidualDeg,
  linearizePoints,
  ZERO_OFFSETS,
  type Camera,
  type Offsets,
  type Sample,
} from "./fitCamera";
import { getMedian } from "./median";

export interface Match {
  offsets: Offsets;
  /**
   * The logarithm of the factor by which the horizon explains the skyline better than a line. It is
   * scaled up for a skyline of such low relief that even an exact fit gains little.
   */
  score: number;
}

const SEARCH_STEP_DEG = 0.75;
const SEARCH_SAMPLE_COUNT = 40;
const SEARCH_ITERATION_COUNT = 2;
const REFINED_MATCH_COUNT = 14;
const REFINEMENT_SAMPLE_COUNT = 112;
const REFINEMENT_ITERATION_COUNT = 6;
/** Slopes are compared over this fraction of the skyline. */
const SLOPE_LAG_FRACTION = 0.08;
/** Errors below these are noise, and earn no further score. */
const ALTITUDE_NOISE_DEG = 0.04;
const SLOPE_NOISE_DEG = 0.03;
const SLOPE_WEIGHT = 0.5;
const LOW_RELIEF_SCORE = 1.6;
const MAX_SCORE_SCALE = 1.8;

/**
 * Returns the best local fits of a skyline to the horizon, over all 360°. The fits outside the
 * compass's range show how well a wrong direction can match.
 */
export function matchSkyline(points: Point[], camera: Camera, horizon: number[]): Match[] {
  const refinementPoints = selectEvenly(points, REFINEMENT_SAMPLE_COUNT);
  const lineCost = getLineCost(linearizePoints(refinementPoints, camera, ZERO_OFFSETS));
  const exactFitScore = lineCost - getResidualCost(refinementPoints.map(() => 0));
  const scoreScale = Math.min(MAX_SCORE_SCALE, Math.max(1, LOW_RELIEF_SCORE / exactFitScore));
  return searchAzimuths(selectEvenly(points, SEARCH_SAMPLE_COUNT), camera, horizon).map(
    (initialOffsets) => {
      const samples = linearizePoints(refinementPoints, camera, initialOffsets);
      const offsets = fitOffsets(samples, horizon, initialOffsets, REFINEMENT_ITERATION_COUNT);
      return { offsets, score: scoreScale * (lineCost - getFitCost(samples, horizon, offsets)) };
    },
  );
}

function selectEvenly(points: Point[], count: number): Point[] {
  return Array.from(
    { length: count },
    (_, index) => points[Math.floor(((index + 0.5) * points.length) / count)]!,
  );
}

/** Returns the offsets at the lowest local minima of the cost. */
function searchAzimuths(points: Point[], camera: Camera, horizon: number[]): Offsets[] {
  const samples = linearizePoints(points, camera, ZERO_OFFSETS);
  const fits = Array.from({ length: 360 / SEARCH_STEP_DEG }, (_, index) => {
    const azimuthDeg = index * SEARCH_STEP_DEG - 180;
    const turnedOffsets = [azimuthDeg, 0, 0, 0];
    const pitchDeg = -getMedian(
      samples.map((sample) => getResidualDeg(sample, horizon, turnedOffsets)),
    );
    const offsets = fitOffsets(
      samples,
      horizon,
      [azimuthDeg, pitchDeg, 0, 0],
      SEARCH_ITERATION_COUNT,
    );
    return { offsets, cost: getFitCost(samples, horizon, offsets) };
  });
  return fits
    .filter(
      ({ cost }, index) =>
        cost <= fits[(index || fits.length) - 1]!.cost &&
        cost <= fits[(index + 1) % fits.length]!.cost,
    )
    .sort((a, b) => a.cost - b.cost)
    .slice(0, REFINED_MATCH_COUNT)
    .map((fit) => fit.offsets);
}

function getFitCost(samples: Sample[], horizon: number[], offsets: Offsets): number {
  const residualsDeg = samples.map((sample) => getResidualDeg(sample, horizon, offsets));
  return getResidualCost(residualsDeg) + getPriorCost(offsets);
}

/** Returns the cost of a straight line through the samples, fitted by medians. */
function getLineCost(samples: Sample[]): number {
  const halfCount = Math.floor(samples.length / 2);
  const getRunDeg = (from: Sample, to: Sample) =>
    normalizeSignedAngle(to.azimuthDeg - from.azimuthDeg);
  const slope = getMedian(
    samples
      .slice(halfCount)
      .map(
        (to, index) =>
          (to.altitudeDeg - samples[index]!.altitudeDeg) / getRunDeg(samples[index]!, to),
      ),
  );
  const interceptsDeg = samples.map(
    (sample) => sample.altitudeDeg - slope * getRunDeg(samples[halfCount]!, sample),
  );
  const medianDeg = getMedian(interceptsDeg);
  return getResidualCost(interceptsDeg.map((interceptDeg) => interceptDeg - medianDeg));
}

/**
 * Returns the mean logarithm of the errors in altitude and in slope. Slopes tell ridges apart even
 * where a position error raises or lowers a whole mountain.
 */
function getResidualCost(residualsDeg: number[]): number {
  const lag = Math.round(SLOPE_LAG_FRACTION * residualsDeg.length);
  const differencesDeg = residualsDeg
    .slice(lag)
    .map((residualDeg, index) => residualDeg - residualsDeg[index]!);
  return (
    (1 - SLOPE_WEIGHT) * getMeanLogarithm(residualsDeg, ALTITUDE_NOISE_DEG) +
    SLOPE_WEIGHT * getMeanLogarithm(differencesDeg, SLOPE_NOISE_DEG)
  );
}

function getMeanLogarithm(errorsDeg: number[], noiseDeg: number): number {
  let sum = 0;
  for (const errorDeg of errorsDeg) sum += Math.log(errorDeg * errorDeg + noiseDeg * noiseDeg);
  return sum / 2 / errorsDeg.length;
}
