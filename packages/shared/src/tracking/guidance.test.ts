import { buildTrack, offsetPoint, TRACK_START, type TrackLeg } from "../testing";
import type { Fix } from "./fix";
import { getGuidance, type Guidance } from "./guidance";
import { applyFixes, createRecordingState } from "./recordingState";
import { createRouteIndex, type RouteIndex } from "./routeIndex";

/** A leg at 5 km/h. */
function buildLeg(azimuthDeg: number, distanceM: number, riseM = 0): TrackLeg {
  return { azimuthDeg, distanceM, riseM, durationS: distanceM * 0.72 };
}

/** A route with a vertex every 50 m, and a waypoint at each end of each leg. */
function buildRoute(legs: TrackLeg[], { ascentM = 0, estMinutes = 24 } = {}): RouteIndex {
  const waypoints = [0, ...legs].map((_, legCount) => {
    const { lat, lon } = buildTrack(legs.slice(0, legCount), { intervalS: 36 }).at(-1)!;
    return { lat, lon };
  });
  return createRouteIndex({
    geometry: buildTrack(legs, { intervalS: 36 }).map(({ lat, lon, ele }) => [lat, lon, ele]),
    waypoints,
    ascentM,
    estMinutes,
  });
}

function followRoute(route: RouteIndex, fixes: Fix[]): Guidance | null {
  const { state } = applyFixes(createRecordingState("hike", TRACK_START.t), fixes, route);
  return getGuidance(route, state.routeProgress!, state.lastFix!, state.statistics.totals);
}

const matchWithinFive = (value: number): unknown => expect.closeTo(value, -1);

const OUT_AND_BACK = buildRoute([buildLeg(0, 1000), buildLeg(180, 1000)]);
const LOOP_LEGS = [0, 90, 180, 270].map((azimuthDeg) => buildLeg(azimuthDeg, 500));
const LOOP = buildRoute(LOOP_LEGS);

describe("on a loop", () => {
  it("starts at the beginning, not at the end", () => {
    const start = { ...TRACK_START, ...offsetPoint(TRACK_START, [15, 0]) };

    expect(followRoute(LOOP, [start])).toMatchObject({ remainingDistanceM: matchWithinFive(2000) });
  });

  it("advances to the next waypoint", () => {
    expect(followRoute(LOOP, buildTrack([buildLeg(0, 500), buildLeg(90, 100)]))).toMatchObject({
      waypoint: { number: 3, distanceM: matchWithinFive(400) },
    });
  });

  it("arrives after the whole loop", () => {
    expect(followRoute(LOOP, buildTrack(LOOP_LEGS))).toEqual({ kind: "arrived" });
  });

  it("starts at the beginning after being joined near its end", () => {
    const start = { ...TRACK_START, ...offsetPoint(TRACK_START, [150, 0]) };
    const fixes = buildTrack([buildLeg(270, 150), buildLeg(0, 200)], { start });

    expect(followRoute(LOOP, fixes)).toMatchObject({ remainingDistanceM: matchWithinFive(1800) });
  });

  it("rejoins ahead after a shortcut", () => {
    expect(followRoute(LOOP, buildTrack([buildLeg(0, 250), buildLeg(90, 500)]))).toMatchObject({
      remainingDistanceM: matchWithinFive(750),
    });
  });
});

describe("on an out-and-back route", () => {
  it("stays on the outward leg despite 10 m of noise along the path", () => {
    const fixes = buildTrack([buildLeg(0, 900)]).map((fix, index) => ({
      ...fix,
      ...offsetPoint(fix, [0, index % 2 ? -10 : 0]),
    }));

    expect(followRoute(OUT_AND_BACK, fixes)).toMatchObject({
      remainingDistanceM: matchWithinFive(1100),
    });
  });

  it("takes the return leg after the turning point", () => {
    const fixes = buildTrack([buildLeg(0, 1000), buildLeg(180, 50)]);

    expect(followRoute(OUT_AND_BACK, fixes)).toMatchObject({
      remainingDistanceM: matchWithinFive(950),
    });
  });

  it("takes the return leg after turning back early", () => {
    const fixes = buildTrack([buildLeg(0, 600), buildLeg(180, 200)]);

    expect(followRoute(OUT_AND_BACK, fixes)).toMatchObject({
      remainingDistanceM: matchWithinFive(400),
    });
  });
});

it.each([
  ["back along the route", 180],
  ["on another path", 90],
])("ends after arriving and leaving %s", (_direction, azimuthDeg) => {
  const fixes = buildTrack([buildLeg(0, 1000), buildLeg(azimuthDeg, 300)]);

  expect(followRoute(buildRoute([buildLeg(0, 1000)]), fixes)).toBeNull();
});

it("leads to a later part of the route once that is the nearest", () => {
  expect(followRoute(LOOP, buildTrack([buildLeg(0, 230), buildLeg(90, 400)]))).toEqual({
    kind: "offRoute",
    azimuthDeg: matchWithinFive(90),
    distanceM: matchWithinFive(100),
  });
});

it("leads back to the route from 80 m beside it", () => {
  expect(followRoute(LOOP, buildTrack([buildLeg(0, 200), buildLeg(270, 80)]))).toEqual({
    kind: "offRoute",
    azimuthDeg: matchWithinFive(90),
    distanceM: matchWithinFive(80),
  });
});

it("stays on the route when the fix's accuracy explains the offset", () => {
  const fix = { ...TRACK_START, ...offsetPoint(TRACK_START, [-80, 0]), t: TRACK_START.t + 9000 };

  expect(followRoute(LOOP, [TRACK_START, { ...fix, acc: 40 }])?.kind).toBe("onRoute");
});

it("is approaching, not off route, before the route is joined", () => {
  const start = { ...TRACK_START, ...offsetPoint(TRACK_START, [-300, 0]) };

  expect(followRoute(LOOP, [start])?.kind).toBe("approaching");
});

it("subtracts the ascent that is done", () => {
  const route = buildRoute([buildLeg(0, 1000, 400)], { ascentM: 400 });

  expect(followRoute(route, buildTrack([buildLeg(0, 225)]))).toMatchObject({
    remainingAscentM: matchWithinFive(310),
  });
});

it("starts with the route's estimated time", () => {
  expect(followRoute(LOOP, [TRACK_START])).toMatchObject({
    remainingDurationS: matchWithinFive(1440),
  });
});

it("lengthens the remaining 720 s of the plan after a stretch at half the planned pace", () => {
  const fixes = buildTrack([{ distanceM: 1000, durationS: 1440 }]);

  expect(followRoute(OUT_AND_BACK, fixes)).toMatchObject({
    remainingDurationS: matchWithinFive(927),
  });
});
