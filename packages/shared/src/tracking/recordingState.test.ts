import { buildTrack, offsetPoint, TRACK_START } from "../testing";
import type { Fix } from "./fix";
import { applyFixes, createRecordingState, getFinalTotals } from "./recordingState";
import { getLiveTotals } from "./statistics";

const WALK = buildTrack([{ distanceM: 100, durationS: 100 }], { intervalS: 10 });

function recordFixes(fixes: Fix[]) {
  const { state, trackFixes } = applyFixes(
    createRecordingState("hike", TRACK_START.t),
    fixes,
    null,
  );
  return { trackFixes, totals: getLiveTotals(state.statistics, state.processedUntilMs) };
}

function displaceFix(displacedIndex: number): Fix[] {
  return WALK.map((fix, index) =>
    index === displacedIndex ? { ...fix, ...offsetPoint(fix, [5000, 0]) } : fix,
  );
}

it.each([
  [50, 1],
  [50.1, 0],
  [-1, 0],
])("with an accuracy of %d m, accepts %d of one fix", (acc, expectedCount) => {
  expect(recordFixes([{ ...TRACK_START, acc }]).trackFixes).toHaveLength(expectedCount);
});

it("drops a fix that is 5 km from both of its neighbours", () => {
  expect(recordFixes(displaceFix(4)).trackFixes).toEqual(WALK.filter((_, index) => index !== 4));
});

it("keeps every fix that follows a wrong first fix", () => {
  expect(recordFixes(displaceFix(0)).trackFixes).toHaveLength(11);
});

it("adds no distance for a wrong first fix", () => {
  expect(recordFixes(displaceFix(0)).totals.distanceM).toBeCloseTo(90);
});

it("drops a cached fix from before the start", () => {
  expect(recordFixes([{ ...TRACK_START, t: TRACK_START.t - 1 }]).trackFixes).toEqual([]);
});

it.each(["lat", "lon", "t"])("drops only the fix whose %s is NaN", (field) => {
  expect(recordFixes([{ ...TRACK_START, [field]: NaN }, ...WALK]).trackFixes).toEqual(WALK);
});

it("orders fixes by time and drops duplicates", () => {
  expect(recordFixes([...WALK, ...WALK].reverse()).trackFixes).toEqual(WALK);
});

it("adds no distance or time across an hour without a fix", () => {
  const laterFix = { ...TRACK_START, lat: 47.05, t: TRACK_START.t + 3_700_000 };

  const { distanceM, durationS } = recordFixes([...WALK, laterFix]).totals;

  expect([Math.round(distanceM), durationS]).toEqual([100, 100]);
});

it("includes the ascent that smoothing delays in the final totals", () => {
  const fixes = buildTrack([{ distanceM: 100, riseM: 20, durationS: 100 }]);
  const { state } = applyFixes(createRecordingState("hike", TRACK_START.t), fixes, null);

  expect(getFinalTotals(state, state.processedUntilMs).ascentM).toBeCloseTo(20);
});
