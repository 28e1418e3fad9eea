import { toRadians } from "../geo";
import type { RidgePoint } from "../panorama";
import { projectToScreen, type Lens } from "./camera";
import { buildRidgePath, getReprojection, isRedrawDue, splitRidges } from "./ridgePath";

const LENS: Lens = { width: 400, height: 800, focalPx: 600, projection: "perspective" };
const NORTH = { azimuthDeg: 0, pitchDeg: 0, rollDeg: 0 };

function buildPoints(azimuthsDeg: number[]): RidgePoint[] {
  return azimuthsDeg.map((azimuthDeg) => [azimuthDeg, 0]);
}

describe("splitRidges", () => {
  it("repeats the point at which two sections meet", () => {
    const sections = splitRidges([{ points: buildPoints([0, 3, 6, 9]), distanceM: 1000 }]);

    expect(sections).toEqual([buildPoints([0, 3, 6]), buildPoints([6, 9])]);
  });

  it("subdivides a segment that is longer than 5°", () => {
    const sections = splitRidges([{ points: buildPoints([0, 10]), distanceM: 1000 }]);

    expect(sections).toEqual([buildPoints([0, 5]), buildPoints([5, 10])]);
  });
});

describe("buildRidgePath", () => {
  it("draws only the sections in view", () => {
    const sections = [buildPoints([0, 10]), buildPoints([50, 55])];

    expect(buildRidgePath(sections, NORTH, LENS)).toBe("M200.0 400.0L305.8 400.0");
  });
});

describe("getReprojection", () => {
  it("moves a point near the edge to within 1 px of its projection after a 1° turn", () => {
    const drawnPose = { azimuthDeg: 359.5, pitchDeg: 25, rollDeg: 3 };
    const pose = { azimuthDeg: 0.5, pitchDeg: 25, rollDeg: 5 };
    const direction = { azimuthDeg: 15, altitudeDeg: 25 };
    const drawn = projectToScreen(direction, drawnPose, LENS)!;
    const expected = projectToScreen(direction, pose, LENS)!;

    const { translateX, translateY, rotationDeg } = getReprojection(drawnPose, pose, LENS);

    const radiusPx = Math.hypot(drawn.x - 200, drawn.y - 400);
    const angleRad = Math.atan2(drawn.y - 400, drawn.x - 200) + toRadians(rotationDeg);
    const errorX = 200 + translateX + radiusPx * Math.cos(angleRad) - expected.x;
    const errorY = 400 + translateY + radiusPx * Math.sin(angleRad) - expected.y;
    expect(Math.hypot(errorX, errorY)).toBeLessThan(1);
  });
});

describe("isRedrawDue", () => {
  it.each([
    [false, "hand tremor", 0.45, 0.5],
    [true, "a phone at rest 2° from the drawing", 2, 2],
    [false, "a turn 2° from the drawing", 1.5, 2],
    [true, "a turn beyond the overscan", 3, 5],
  ])("returns %s for %s", (expected, _name, previousAzimuthDeg, azimuthDeg) => {
    const previousPose = { ...NORTH, azimuthDeg: previousAzimuthDeg };

    expect(isRedrawDue(NORTH, previousPose, { ...NORTH, azimuthDeg }, LENS)).toBe(expected);
  });
});
