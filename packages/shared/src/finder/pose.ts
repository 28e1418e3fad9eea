import { normalizeAzimuth, normalizeSignedAngle, toDegrees, toRadians } from "../geo";
import {
  createRotation,
  getRotationAngleDeg,
  interpolateQuaternions,
  multiplyQuaternions,
  type Quaternion,
} from "./quaternion";

// World axes: x east, y north, z up.
// Device axes: x to the right edge, y to the top edge, z out of the screen. The rear camera faces −z.
// An attitude is the quaternion that rotates device axes into world axes.

/** The direction of the rear camera. */
export interface Pose {
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
  /** Positive above the horizontal. */
  pitchDeg: number;
  /** Clockwise as the user sees the phone; 0 in upright portrait. */
  rollDeg: number;
}

/** DeviceMotion's `rotation`, in radians from magnetic north: Rz(alpha)·Rx(beta)·Ry(gamma). */
export interface EulerRotation {
  alpha: number;
  beta: number;
  gamma: number;
}

/** The axis of the sensor's reference frame that points north: x on iOS, y on Android. */
export type NorthAxis = "x" | "y";

const MIN_COS_BETA = 0.002;
const REST_TIME_CONSTANT_S = 0.3;
const SENSOR_NOISE_DEG = 0.3;

/** Returns false for non-finite angles, and in gimbal lock, where alpha and gamma are noise. */
export function isRotationUsable({ alpha, beta, gamma }: EulerRotation): boolean {
  "worklet";
  return Number.isFinite(alpha + beta + gamma) && Math.abs(Math.cos(beta)) >= MIN_COS_BETA;
}

/** Returns the attitude relative to magnetic north. */
export function getAttitude(rotation: EulerRotation, northAxis: NorthAxis): Quaternion {
  "worklet";
  const alpha = northAxis === "x" ? rotation.alpha + Math.PI / 2 : rotation.alpha;
  return multiplyQuaternions(
    multiplyQuaternions(createRotation("z", alpha), createRotation("x", rotation.beta)),
    createRotation("y", rotation.gamma),
  );
}

/**
 * Applies one step of a low-pass filter whose time constant falls with the cube of the error:
 * sensor noise is averaged out, while a turn passes almost unfiltered.
 */
export function smoothAttitude(
  previous: Quaternion,
  sample: Quaternion,
  elapsedS: number,
): Quaternion {
  "worklet";
  const relativeError = getRotationAngleDeg(previous, sample) / SENSOR_NOISE_DEG;
  const timeConstantS = REST_TIME_CONSTANT_S / (1 + relativeError ** 3);
  return interpolateQuaternions(previous, sample, 1 - Math.exp(-elapsedS / timeConstantS));
}

/** `declinationDeg` is positive where magnetic north lies east of true north. */
export function getPose({ w, x, y, z }: Quaternion, declinationDeg: number): Pose {
  "worklet";
  const cameraEast = -2 * (x * z + w * y);
  const cameraNorth = -2 * (y * z - w * x);
  const cameraUp = 2 * (x * x + y * y) - 1;
  const rightEdgeUp = 2 * (x * z - w * y);
  const topEdgeUp = 2 * (y * z + w * x);
  return {
    azimuthDeg: normalizeAzimuth(toDegrees(Math.atan2(cameraEast, cameraNorth)) + declinationDeg),
    pitchDeg: toDegrees(Math.atan2(cameraUp, Math.hypot(cameraEast, cameraNorth))),
    rollDeg: toDegrees(Math.atan2(-rightEdgeUp, topEdgeUp)),
  };
}

/**
 * Returns the azimuth that the user faces. Unlike the camera's azimuth, it stays defined when the
 * phone lies flat, where it is the azimuth of the top edge.
 */
export function getHeadingDeg(pose: Pose): number {
  "worklet";
  const pitchRad = toRadians(pose.pitchDeg);
  const rollRad = toRadians(pose.rollDeg);
  // The sum of the camera axis and the normal of the right edge, both in the horizontal plane.
  const forward = 2 * Math.cos(pitchRad) + Math.cos(rollRad);
  const sideways = -Math.sin(pitchRad) * Math.sin(rollRad);
  return normalizeAzimuth(pose.azimuthDeg + toDegrees(Math.atan2(sideways, forward)));
}

/** Returns the clockwise rotation, 0°, 90°, 180° or 270°, that puts a frame's sky on top. */
export function getUprightRotationDeg({ rollDeg }: Pose): number {
  return normalizeAzimuth(Math.round(rollDeg / 90) * 90);
}

/** Returns the largest change of azimuth, pitch or roll. */
export function getPoseChangeDeg(from: Pose, to: Pose): number {
  return Math.max(
    Math.abs(normalizeSignedAngle(to.azimuthDeg - from.azimuthDeg)),
    Math.abs(to.pitchDeg - from.pitchDeg),
    Math.abs(normalizeSignedAngle(to.rollDeg - from.rollDeg)),
  );
}

/** `calibration` holds the angles that are added to the sensor's. */
export function applyCalibration(sensorPose: Pose, calibration: Pose): Pose {
  "worklet";
  return {
    azimuthDeg: normalizeAzimuth(sensorPose.azimuthDeg + calibration.azimuthDeg),
    pitchDeg: sensorPose.pitchDeg + calibration.pitchDeg,
    rollDeg: sensorPose.rollDeg + calibration.rollDeg,
  };
}

/** The inverse of `applyCalibration`. */
export function getCalibration(sensorPose: Pose, truePose: Pose): Pose {
  return {
    azimuthDeg: normalizeSignedAngle(truePose.azimuthDeg - sensorPose.azimuthDeg),
    pitchDeg: truePose.pitchDeg - sensorPose.pitchDeg,
    rollDeg: normalizeSignedAngle(truePose.rollDeg - sensorPose.rollDeg),
  };
}
