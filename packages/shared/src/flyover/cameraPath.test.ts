import fc from "fast-check";

import type { FlyoverPath } from "../api";
import { toRadians } from "../geo";
import { lerp } from "../math";
import type { ElevationSample } from "../route";
import { computeFlyoverPath } from "./cameraPath";
import { buildVector, createPlane, type Ground } from "./plane";
import { getKeyframeAt, getLinePointAt } from "./playback";
import { findFittingRangeM, getEye } from "./sight";

// Jest resolves each use of a global through its sandbox, which would dominate the run time.
const { abs, cos, sin, max, min } = Math;

const FRAME_RATE = 30;
const PLANE = createPlane({ lat: 47, lon: 11 });
const FLAT_GROUND: Ground = () => 500;

interface Leg {
  azimuthDeg: number;
  lengthM: number;
}

function buildSamples(legs: Leg[], plane = PLANE): ElevationSample[] {
  let [x, y, distanceM] = [0, 0, 0];
  return [{ azimuthDeg: 0, lengthM: 0 }, ...legs].map(({ azimuthDeg, lengthM }) => {
    x += lengthM * sin(toRadians(azimuthDeg));
    y += lengthM * cos(toRadians(azimuthDeg));
    distanceM += lengthM;
    return { ...plane.unprojectPoint(x, y), distanceM, elevationM: null };
  });
}

function computePath(legs: Leg[], ground = FLAT_GROUND): FlyoverPath {
  return computeFlyoverPath({ samples: buildSamples(legs), ascentM: 0 }, PLANE, ground);
}

function listFrames(path: FlyoverPath, ground: Ground) {
  return Array.from({ length: path.durationS * FRAME_RATE + 1 }, (_, index) => {
    const keyframe = getKeyframeAt(path, index / FRAME_RATE);
    const shot = {
      ...keyframe,
      target: { ...PLANE.projectPoint(keyframe), z: keyframe.elevationM },
    };
    const { x, y } = PLANE.projectPoint(getLinePointAt(path.line, keyframe.progress));
    return { shot, eye: getEye(shot), marker: { x, y, z: ground(x, y) } };
  });
}

function getMaxRate(values: number[]): number {
  return FRAME_RATE * max(...values.slice(1).map((value, index) => abs(value - values[index]!)));
}

describe("on random routes through random mountains", () => {
  const legs = fc.integer({ min: 1, max: 40 }).chain((scale) =>
    fc.array(
      fc.record({
        azimuthDeg: fc.integer({ min: 0, max: 359 }),
        lengthM: fc.integer({ min: 20 * scale, max: 200 * scale }),
      }),
      { minLength: 1, maxLength: 30, size: "max" },
    ),
  );
  // Sharp ridges with up to 3,600 m of relief and faces of up to 60°.
  const mountains = fc
    .record({
      widthM: fc.integer({ min: 300, max: 1500 }),
      gradientPercent: fc.integer({ min: 30, max: 120 }),
      phase: fc.integer({ min: 0, max: 100 }),
    })
    .map(({ widthM, gradientPercent, phase }): Ground => {
      const heightM = (widthM * gradientPercent) / 100;
      return (x, y) =>
        4000 - heightM * (abs(sin(x / widthM + phase)) + abs(cos(y / widthM - phase)));
    });
  const flights = fc
    .sample(fc.tuple(legs, mountains), { seed: 9, numRuns: 24 })
    .map(([route, ground]) => {
      const path = computePath(route, ground);
      return { path, ground, frames: listFrames(path, ground) };
    });

  it("keeps the camera at least 100 m above the terrain", () => {
    for (const { frames, ground } of flights) {
      expect(min(...frames.map(({ eye }) => eye.z - ground(eye.x, eye.y)))).toBeGreaterThan(100);
    }
  });

  it("keeps the marker in sight", () => {
    const fractions = Array.from({ length: 50 }, (_, index) => (index + 1) / 50);
    for (const { frames, ground } of flights) {
      const obstructionRatios = frames.map(({ shot, eye, marker }) =>
        max(
          ...fractions.map((fraction) => {
            const { x, y, z } = buildVector((axis) => lerp(marker[axis], eye[axis], fraction));
            return (ground(x, y) - z) / shot.rangeM;
          }),
        ),
      );
      // The marker's radius is 0.016 of the range.
      expect(max(...obstructionRatios)).toBeLessThan(0.004);
    }
  });

  it("keeps the marker in the picture", () => {
    for (const { frames } of flights) {
      const ratios = frames.map(
        ({ shot, marker }) => findFittingRangeM(shot, [marker]) / shot.rangeM,
      );
      // The picture is 18% wider than the area that an overview fills.
      expect(max(...ratios)).toBeLessThan(1.18);
    }
  });

  it("turns by at most 24° a second", () => {
    for (const { frames } of flights) {
      expect(getMaxRate(frames.map(({ shot }) => shot.bearingDeg))).toBeLessThan(24);
    }
  });

  it("tilts by at most 36° a second", () => {
    for (const { frames } of flights) {
      expect(getMaxRate(frames.map(({ shot }) => shot.pitchDeg))).toBeLessThan(36);
    }
  });

  it("ends with the whole line in the picture", () => {
    for (const { path, frames, ground } of flights) {
      const { shot } = frames.at(-1)!;
      const points = path.line
        .map(PLANE.projectPoint)
        .map(({ x, y }) => ({ x, y, z: ground(x, y) }));
      expect(findFittingRangeM(shot, points) / shot.rangeM).toBeLessThan(1.18);
    }
  });
});

it("holds its bearing through switchbacks", () => {
  const switchbacks = Array.from({ length: 40 }, (_, index) => ({
    azimuthDeg: index % 2 === 0 ? 75 : -75,
    lengthM: 100,
  }));

  const chase = computePath(switchbacks).keyframes.slice(55, 90);

  expect(max(...chase.map(({ bearingDeg }) => abs(bearingDeg)))).toBeLessThan(1);
});

it.each([
  [0, 15],
  [1000, 15],
  [10_000, 20],
  [100_000, 30],
])("gives a line of %d m a duration of %d s", (lengthM, expectedDurationS) => {
  expect(computePath([{ azimuthDeg: 0, lengthM }]).durationS).toBe(expectedDurationS);
});

it("adds no distance in the gap between two segments", () => {
  const leg = { azimuthDeg: 0, lengthM: 1000 };
  const distancesM = [0, 1000, 1000, 2000];
  const samples = buildSamples([leg, leg, leg]).map((sample, index) => ({
    ...sample,
    distanceM: distancesM[index]!,
  }));

  const { line } = computeFlyoverPath({ samples, ascentM: 0 }, PLANE, FLAT_GROUND);

  expect([0.4, 0.6].map((progress) => getLinePointAt(line, progress).distanceM)).toEqual([
    1000, 1000,
  ]);
});

it("ends at the ascent of the source", () => {
  const samples = buildSamples([{ azimuthDeg: 0, lengthM: 1000 }]);

  const { line } = computeFlyoverPath({ samples, ascentM: 95 }, PLANE, (_x, y) => y / 10);

  expect(line.at(-1)!.ascentM).toBeCloseTo(95);
});

it("stays near a line that crosses the antimeridian", () => {
  const plane = createPlane({ lat: -16.8, lon: 179.99 });
  const samples = buildSamples([{ azimuthDeg: 90, lengthM: 3000 }], plane);

  const { keyframes } = computeFlyoverPath({ samples, ascentM: 0 }, plane, FLAT_GROUND);

  expect(min(...keyframes.map(({ lon }) => abs(lon)))).toBeGreaterThan(179.9);
});

it("flies above sea level where no elevation is known", () => {
  const { keyframes } = computePath([{ azimuthDeg: 0, lengthM: 1000 }], () => NaN);

  expect(keyframes[75]).toMatchObject({ elevationM: 0, pitchDeg: expect.closeTo(65) as number });
});
