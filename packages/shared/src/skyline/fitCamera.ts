import { unprojectFromScreen, type Lens, type Point, type Pose } from "../finder";
import { normalizeAzimuth, normalizeSignedAngle } from "../geo";
import { sampleHorizon } from "../panorama";
import { LeastSquares } from "./leastSquares";

export interface Camera {
  pose: Pose;
  lens: Lens;
}

/** Offsets from the sensor's camera: azimuth, pitch and roll in degrees, focal length in percent. */
export type Offsets = number[];

/** The direction of a skyline point, as a linear function of the offsets. */
export interface Sample {
  azimuthDeg: number;
  altitudeDeg: number;
  azimuthGradient: number[];
  altitudeGradient: number[];
}

export const ZERO_OFFSETS: Offsets = [0, 0, 0, 0];

/** The typical error of the elevation model's skyline. Larger residuals lose weight. */
export const RESIDUAL_SCALE_DEG = 0.25;
const PITCH_DEVIATION_DEG = 4;
const ROLL_DEVIATION_DEG = 1.2;
const FOCAL_DEVIATION_PERCENT = 2.5;
const OFFSET_DEVIATIONS = [
  Infinity,
  PITCH_DEVIATION_DEG,
  ROLL_DEVIATION_DEG,
  FOCAL_DEVIATION_PERCENT,
];
/** Adjacent residuals are correlated, so a skyline holds about this many observations. */
const OBSERVATION_COUNT = 12;
/** Damps the azimuth, which a level horizon leaves unconstrained. */
const AZIMUTH_STEP_DEVIATION_DEG = 1;
const SLOPE_BASELINE_DEG = 0.6;

export function applyOffsets({ pose, lens }: Camera, offsets: Offsets): Camera {
  const [azimuthDeg = 0, pitchDeg = 0, rollDeg = 0, focalPercent = 0] = offsets;
  return {
    pose: {
      azimuthDeg: normalizeAzimuth(pose.azimuthDeg + azimuthDeg),
      pitchDeg: pose.pitchDeg + pitchDeg,
      rollDeg: pose.rollDeg + rollDeg,
    },
    lens: { ...lens, focalPx: lens.focalPx * (1 + focalPercent / 100) },
  };
}

/** Returns samples that are exact at `offsets`, by finite differences. */
export function linearizePoints(points: Point[], sensorCamera: Camera, offsets: Offsets): Sample[] {
  const camera = applyOffsets(sensorCamera, offsets);
  const steppedCameras = offsets.map((_, steppedIndex) =>
    applyOffsets(
      sensorCamera,
      offsets.map((offset, index) => (index === steppedIndex ? offset + 1 : offset)),
    ),
  );
  return points.map((point) => {
    const { azimuthDeg, altitudeDeg } = unprojectFromScreen(point, camera.pose, camera.lens);
    const stepped = steppedCameras.map(({ pose, lens }) => unprojectFromScreen(point, pose, lens));
    const azimuthGradient = stepped.map((to) => normalizeSignedAngle(to.azimuthDeg - azimuthDeg));
    const altitudeGradient = stepped.map((to) => to.altitudeDeg - altitudeDeg);
    return {
      azimuthDeg: azimuthDeg - getDotProduct(azimuthGradient, offsets),
      altitudeDeg: altitudeDeg - getDotProduct(altitudeGradient, offsets),
      azimuthGradient,
      altitudeGradient,
    };
  });
}

function getDotProduct(a: number[], b: Offsets): number {
  return a[0]! * b[0]! + a[1]! * b[1]! + a[2]! * b[2]! + a[3]! * b[3]!;
}

function getSampleAzimuthDeg(sample: Sample, offsets: Offsets): number {
  return sample.azimuthDeg + getDotProduct(sample.azimuthGradient, offsets);
}

/** Returns how far the sample lies above the horizon. */
export function getResidualDeg(sample: Sample, horizon: number[], offsets: Offsets): number {
  const altitudeDeg = sample.altitudeDeg + getDotProduct(sample.altitudeGradient, offsets);
  return altitudeDeg - sampleHorizon(horizon, getSampleAzimuthDeg(sample, offsets));
}

/** Returns the cost of improbable sensor errors, per observation. */
export function getPriorCost(offsets: Offsets): number {
  const squares = offsets.map((offset, index) => (offset / OFFSET_DEVIATIONS[index]!) ** 2);
  return squares.reduce((sum, square) => sum + square) / 2 / OBSERVATION_COUNT;
}

/** Runs Gauss-Newton iterations with Cauchy weights, which discount trees, roofs and clouds. */
export function fitOffsets(
  samples: Sample[],
  horizon: number[],
  initialOffsets: Offsets,
  iterationCount: number,
): Offsets {
  let offsets = initialOffsets;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const steps = solveStep(samples, horizon, offsets);
    offsets = offsets.map((offset, index) => offset + steps[index]!);
  }
  return offsets;
}

function solveStep(samples: Sample[], horizon: number[], offsets: Offsets): number[] {
  const system = new LeastSquares(offsets.length);
  system.addPrior(0, 0, AZIMUTH_STEP_DEVIATION_DEG ** -2);
  offsets.forEach((offset, index) =>
    system.addPrior(index, -offset, OFFSET_DEVIATIONS[index]! ** -2),
  );

  const coefficients = [...offsets];
  const sampleWeight = (2 * OBSERVATION_COUNT) / samples.length;
  for (const sample of samples) {
    const azimuthDeg = getSampleAzimuthDeg(sample, offsets);
    const slope =
      (sampleHorizon(horizon, azimuthDeg + SLOPE_BASELINE_DEG / 2) -
        sampleHorizon(horizon, azimuthDeg - SLOPE_BASELINE_DEG / 2)) /
      SLOPE_BASELINE_DEG;
    for (let index = 0; index < coefficients.length; index++) {
      coefficients[index] =
        slope * sample.azimuthGradient[index]! - sample.altitudeGradient[index]!;
    }
    const residualDeg = getResidualDeg(sample, horizon, offsets);
    const variance = RESIDUAL_SCALE_DEG ** 2 * (1 + slope * slope) + residualDeg * residualDeg;
    system.addEquation(coefficients, residualDeg, sampleWeight / variance);
  }
  return system.solveUnknowns();
}
