import { buildTrack, offsetPoint, TRACK_START } from "../testing";
import { findSummitTimeMs, type Summit } from "./summits";

/** Two fixes at 1,000 m, each 200 m from the middle of their line. */
const LEVEL_LINE = buildTrack([{ distanceM: 400, durationS: 400 }], { intervalS: 400 });

function buildSummit(eastM: number, elevationM: number | null, fields: Partial<Summit> = {}) {
  return { ...offsetPoint(TRACK_START, [eastM, 200]), elevationM, ...fields };
}

it("interpolates the time at a summit between two fixes", () => {
  expect(findSummitTimeMs(LEVEL_LINE, buildSummit(0, 1000))).toBeCloseTo(
    TRACK_START.t + 200_000,
    0,
  );
});

it.each([
  [49, 1000, true],
  [51, 1000, false],
  [49, 1030, true],
  [0, 1031, false],
  [0, 969, false],
])("with a summit %d m aside at %d m, reaching it is %s", (eastM, elevationM, expected) => {
  expect(findSummitTimeMs(LEVEL_LINE, buildSummit(eastM, elevationM)) !== null).toBe(expected);
});

it.each([
  [900, true],
  [899, false],
  [1031, false],
])("with a terrain elevation of %d m, reaching it is %s", (elevationM, expected) => {
  const summit = buildSummit(0, elevationM, { isElevationFromTerrain: true });

  expect(findSummitTimeMs(LEVEL_LINE, summit) !== null).toBe(expected);
});

it("requires both tolerances at the same point of a line", () => {
  const fixes = buildTrack([{ distanceM: 400, riseM: 400, durationS: 400 }], { intervalS: 400 });

  expect(findSummitTimeMs(fixes, buildSummit(0, 1390))).toBeNull();
});

it("does not connect fixes across a pause", () => {
  const fixes = LEVEL_LINE.map((fix, segmentIndex) => ({ ...fix, segmentIndex }));

  expect(findSummitTimeMs(fixes, buildSummit(0, 1000))).toBeNull();
});

it("returns null for a track without elevations", () => {
  const fixes = LEVEL_LINE.map((fix) => ({ ...fix, ele: null }));

  expect(findSummitTimeMs(fixes, buildSummit(0, 1000))).toBeNull();
});
