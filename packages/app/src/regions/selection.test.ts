import type { Bbox } from "@toposcope/shared/geo";

import {
  containsBbox,
  createFrame,
  fitSelection,
  getFrameBbox,
  getPointsBbox,
  isBboxTooLarge,
  moveCorner,
} from "./selection";

const FRAME = createFrame({ width: 200, height: 200 });
const LIMITS = createFrame({ width: 300, height: 400 });
const NORTH_WEST = { xEdge: "left", yEdge: "top" } as const;

describe("moveCorner", () => {
  it("moves only the corner's own edges", () => {
    expect(moveCorner(FRAME, NORTH_WEST, { x: 10, y: -20 }, LIMITS)).toEqual({
      left: -90,
      top: -120,
      right: 100,
      bottom: 100,
    });
  });

  it("stops at the limits", () => {
    expect(moveCorner(FRAME, NORTH_WEST, { x: -500, y: -500 }, LIMITS)).toMatchObject({
      left: -150,
      top: -200,
    });
  });

  it("stops before the opposite corner", () => {
    expect(moveCorner(FRAME, NORTH_WEST, { x: 500, y: 500 }, LIMITS)).toMatchObject({
      left: 36,
      top: 36,
    });
  });
});

it.each<[string, Bbox]>([
  ["in the Alps", [9.47, 47.04, 9.64, 47.28]],
  ["across the antimeridian", [179.8, -17, -179.9, -16.8]],
])("getFrameBbox inverts fitSelection %s", (_name, bbox) => {
  const { camera, frame } = fitSelection(bbox, { width: 300, height: 300 });

  expect(getFrameBbox(frame, camera)).toEqual(bbox);
});

it.each<[Bbox, boolean]>([
  [[11, 46, 11.01, 47.78], false],
  [[11, 46, 11.01, 47.82], true],
  [[9, 47, 11.7, 47.01], true],
  [[179.8, -17, -179.9, -16.8], false],
])("isBboxTooLarge(%j) is %s", (bbox, expected) => {
  expect(isBboxTooLarge(bbox)).toBe(expected);
});

it.each<[Bbox, boolean]>([
  [[179.5, 0.2, -179.5, 0.8], true],
  [[-179.8, 0.2, -179.5, 0.8], true],
  [[178.5, 0.2, 179.5, 0.8], false],
  [[179.5, 0.2, 179.8, 1.2], false],
])("containsBbox across the antimeridian with %j is %s", (inner, expected) => {
  expect(containsBbox([179, 0, -179, 1], inner)).toBe(expected);
});

it("getPointsBbox adds the margin and crosses the antimeridian", () => {
  const points = [
    { lat: 0, lon: 179.9 },
    { lat: 0.1, lon: -179.9 },
  ];

  expect(getPointsBbox(points, 1112).map((value) => value.toFixed(3))).toEqual([
    "179.890",
    "-0.010",
    "-179.890",
    "0.110",
  ]);
});
