import { normalizeSignedAngle, toRadians } from "../geo";
import {
  getAttitude,
  getHeadingDeg,
  getPose,
  isRotationUsable,
  smoothAttitude,
  type EulerRotation,
} from "./pose";

const SAMPLE_INTERVAL_S = 1 / 60;

function buildRotation(alphaDeg: number, betaDeg: number, gammaDeg: number): EulerRotation {
  return { alpha: toRadians(alphaDeg), beta: toRadians(betaDeg), gamma: toRadians(gammaDeg) };
}

/** Returns the filter's signed azimuth after each Android sample. */
function smoothAzimuths(rotations: EulerRotation[]): number[] {
  let attitude = getAttitude(rotations[0]!, "y");
  return rotations.map((rotation) => {
    attitude = smoothAttitude(attitude, getAttitude(rotation, "y"), SAMPLE_INTERVAL_S);
    return normalizeSignedAngle(getPose(attitude, 0).azimuthDeg);
  });
}

describe("getPose", () => {
  it.each([
    ["Android, facing east and down", "y", [-90, 80, 0], [90, -10, 0]],
    ["Android, rolled clockwise", "y", [-90, 80, 90], [0, 0, 10]],
    ["Android, upright", "y", [0, 90, 0], [0, 0, 0]],
    ["Android, upright with the turn split over alpha and gamma", "y", [-70, 90, 40], [30, 0, 0]],
    ["Android, facing above the horizon", "y", [180, 70, 180], [0, 20, 0]],
    ["Android, landscape", "y", [90, 0, -90], [0, 0, -90]],
    ["iOS, upright", "x", [0, 90, 0], [270, 0, 0]],
    ["iOS, facing north and down", "x", [-90, 60, 0], [0, -30, 0]],
  ] as const)("converts %s", (_name, northAxis, [alpha, beta, gamma], expected) => {
    const pose = getPose(getAttitude(buildRotation(alpha, beta, gamma), northAxis), 0);

    expect(normalizeSignedAngle(pose.azimuthDeg - expected[0])).toBeCloseTo(0);
    expect(pose.pitchDeg).toBeCloseTo(expected[1]);
    expect(pose.rollDeg).toBeCloseTo(expected[2]);
  });

  it("converts magnetic 350° with +20° declination to 10° true", () => {
    const attitude = getAttitude(buildRotation(10, 85, 0), "y");

    expect(getPose(attitude, 20).azimuthDeg).toBeCloseTo(10);
  });
});

describe("isRotationUsable", () => {
  it.each([
    ["a nearly upright phone", buildRotation(10, 89.5, 0), true],
    ["gimbal lock", buildRotation(10, 89.95, 0), false],
    ["a non-finite angle", buildRotation(NaN, 45, 0), false],
  ])("classifies %s", (_name, rotation, expected) => {
    expect(isRotationUsable(rotation)).toBe(expected);
  });
});

describe("smoothAttitude", () => {
  it("reduces ±0.2° of noise around north to less than ±0.03°", () => {
    const rotations = Array.from({ length: 120 }, (_, index) =>
      buildRotation(0.2 * Math.sin(index * 2.4), 85, 0),
    );

    expect(Math.max(...smoothAzimuths(rotations).map(Math.abs))).toBeLessThan(0.03);
  });

  it.each([5, 30, 120])("lags less than 0.5° in a turn at %d° per second", (speedDegPerS) => {
    const rotations = Array.from({ length: 61 }, (_, index) =>
      buildRotation(-speedDegPerS * index * SAMPLE_INTERVAL_S, 85, 0),
    );

    expect(smoothAzimuths(rotations).at(-1)).toBeCloseTo(speedDegPerS, 0);
  });

  it("holds the azimuth when alpha and gamma jump together as the phone passes upright", () => {
    const rotations = [buildRotation(-40, 89.8, 0), buildRotation(140, 89.8, 180)];

    expect(smoothAzimuths(rotations).at(-1)).toBeCloseTo(40);
  });
});

describe("getHeadingDeg", () => {
  it("returns the camera's azimuth for a phone in landscape", () => {
    expect(getHeadingDeg({ azimuthDeg: 120, pitchDeg: 0, rollDeg: 90 })).toBeCloseTo(120);
  });

  it("returns the top edge's azimuth for a flat phone that tilts sideways", () => {
    const pose = getPose(getAttitude(buildRotation(-30, 0, 0.2), "y"), 0);

    expect(getHeadingDeg(pose)).toBeCloseTo(30, 0);
  });
});
