import fc from "fast-check";

import { getDestination } from "../geo";
import { buildTrack, TRACK_START } from "../testing";
import type { Fix } from "./fix";
import { addFix, computeTotals, createStatistics, getLiveTotals } from "./statistics";

const WALK = { distanceM: 1000, durationS: 900 };

/** A climb of one hour straight up a 35° slope. */
function buildSteepClimb(riseM: number, intervalS = 1): Fix[] {
  return buildTrack([{ riseM, distanceM: riseM / 0.7002, durationS: 3600 }], { intervalS });
}

function addFixes(fixes: Fix[]) {
  return fixes.reduce(addFix, createStatistics("hike"));
}

describe("ascent", () => {
  it.each([1, 9])("is below 10 m with twenty 6 m spikes in samples %d s apart", (intervalS) => {
    const spikePeriod = 45 / intervalS;
    const fixes = buildTrack([WALK], { intervalS }).map((fix, index) =>
      index % spikePeriod === 2 ? { ...fix, ele: 1006 } : fix,
    );

    expect(computeTotals("hike", [fixes]).ascentM).toBeLessThan(10);
  });

  it("is 500 ± 5 m for 500 m climbed in 0.1 m steps", () => {
    const fixes = buildTrack([{ riseM: 500, distanceM: 3000, durationS: 5000 }]);

    expect(addFixes(fixes).totals.ascentM).toBeCloseTo(500, -1);
  });

  it("ignores undulations below 3 m", () => {
    const legs = [2.5, -2.5, 2.5, -2.5].map((riseM) => ({ riseM, distanceM: 100, durationS: 90 }));

    expect(computeTotals("hike", [buildTrack(legs)]).ascentM).toBe(0);
  });

  it("is complete for an auto-paused climb of 200 m an hour", () => {
    expect(computeTotals("hike", [buildSteepClimb(200)]).ascentM).toBeCloseTo(200, 1);
  });

  it("ignores a lasting 80 m correction of the altitude", () => {
    const fixes = buildTrack([WALK]).map((fix, index) =>
      index < 20 ? fix : { ...fix, ele: 1080 },
    );

    expect(computeTotals("hike", [fixes]).ascentM).toBe(0);
  });

  it("keeps a single-sample summit when samples are ten minutes apart", () => {
    const legs = [100, -100].map((riseM) => ({ riseM, distanceM: 500, durationS: 600 }));

    expect(computeTotals("hike", [buildTrack(legs, { intervalS: 600 })]).ascentM).toBeCloseTo(100);
  });

  it("continues across fixes without an elevation", () => {
    const fixes = buildSteepClimb(300).map((fix, index) =>
      index % 2 ? { ...fix, ele: null } : fix,
    );

    expect(computeTotals("hike", [fixes]).ascentM).toBeCloseTo(300);
  });
});

it("takes the highest point from the last fix of a climb", () => {
  expect(computeTotals("hike", [buildSteepClimb(300, 45)]).maxElevationM).toBe(1300);
});

describe("distance", () => {
  it("includes the unfinished step", () => {
    const fixes = buildTrack([WALK]);

    expect(getLiveTotals(addFixes(fixes), fixes.at(-1)!.t).distanceM).toBeCloseTo(1000, 1);
  });

  it("is measured across the antimeridian", () => {
    const start = { ...TRACK_START, lon: 179.995 };
    const fixes = buildTrack([{ ...WALK, azimuthDeg: 90 }], { start });

    expect(computeTotals("hike", [fixes]).distanceM).toBeCloseTo(1000, 1);
  });
});

describe("seven minutes of drift within 5 m at an accuracy of 10 m", () => {
  const offset = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 5 }));
  const driftStatistics = fc
    .tuple(fc.constantFrom(1, 5, 10), fc.array(offset, { minLength: 421, maxLength: 421 }))
    .map(([intervalS, offsets]) =>
      buildTrack([{ durationS: 420 }], { intervalS }).map((fix, index) => ({
        ...fix,
        ...getDestination(fix, ...offsets[index]!),
        acc: 10,
      })),
    )
    .map(addFixes);
  const samples = fc.sample(driftStatistics, { seed: 1, numRuns: 20 });

  it("adds less than 10 m", () => {
    const distancesM = samples.map((statistics) => getLiveTotals(statistics, 0).distanceM);

    expect(Math.max(...distancesM)).toBeLessThan(10);
  });

  it("is auto-paused", () => {
    expect(samples.every(({ segment }) => segment?.isAutoPaused)).toBe(true);
  });
});

describe("auto-pause", () => {
  it("stops the clock about two minutes after the last movement", () => {
    const { durationS } = computeTotals("hike", [buildTrack([WALK, { durationS: 600 }])]);

    expect(durationS).toBeCloseTo(1020, -1.3);
  });

  it("ends when movement resumes", () => {
    const fixes = buildTrack([{ durationS: 420 }, { distanceM: 35, durationS: 30 }]);

    expect(addFixes(fixes).segment?.isAutoPaused).toBe(false);
  });

  it("lasts for as long as the speed is 0.3 km/h", () => {
    const fixes = buildTrack([{ distanceM: 150, durationS: 1800 }]);

    expect(computeTotals("hike", [fixes]).durationS).toBeLessThan(130);
  });

  it.each([1, 10, 45])("never starts at 300 m an hour up 35°, sampled every %d s", (intervalS) => {
    expect(computeTotals("hike", [buildSteepClimb(300, intervalS)]).durationS).toBe(3600);
  });

  it("does not start during ten minutes of movement without a fix", () => {
    const fixes = buildTrack([{ distanceM: 700, durationS: 600 }], { intervalS: 600 });

    expect(computeTotals("hike", [fixes]).durationS).toBe(600);
  });

  it("stops the live clock two minutes after the last fix", () => {
    expect(getLiveTotals(addFixes([TRACK_START]), TRACK_START.t + 600_000).durationS).toBe(120);
  });
});

describe("a ski activity", () => {
  const queue = { durationS: 90 };
  const lift = { distanceM: 1200, riseM: 400, durationS: 500 };
  const run = { distanceM: 1200, riseM: -400, durationS: 150, azimuthDeg: 180 };
  const resortDay = buildTrack([1, 2, 3].flatMap(() => [queue, lift, queue, run]));

  it("counts each run", () => {
    expect(computeTotals("ski", [resortDay]).runCount).toBe(3);
  });

  it("leaves lift rides out of the ascent", () => {
    expect(computeTotals("ski", [resortDay]).ascentM).toBeLessThan(1);
  });

  it("keeps the ascent on skins above a lift", () => {
    const fixes = buildTrack([lift, queue, { distanceM: 1500, riseM: 300, durationS: 1800 }]);

    expect(computeTotals("ski", [fixes]).ascentM).toBeCloseTo(300, 0);
  });
});

it("keeps the state below 2.5 kB after 10,000 fixes", () => {
  const statistics = addFixes(buildTrack([{ distanceM: 12_000, riseM: 900, durationS: 10_000 }]));

  expect(JSON.stringify(statistics).length).toBeLessThan(2500);
});
