import { buildTrack, offsetPoint, TRACK_START } from "@toposcope/shared/testing";
import type { TrackFix } from "@toposcope/shared/tracking";
import fc from "fast-check";

import {
  ACTIVITY_ID,
  openTrackingHarness,
  type TrackingHarness,
} from "../../testing/trackingHarness";
import { listFixes } from "../db/user/fixes";

const SEED = 20270115;
const INACCURATE_INDEX = 7;
const JUMP_INDEX = 15;
const PAUSE_INDEX = 45;

/** A lift ride, a rest that auto-pauses, an ascent on skins and a run. */
const FIXES = buildTrack(
  [
    { distanceM: 600, riseM: 200, durationS: 200 },
    { durationS: 200 },
    { distanceM: 100, riseM: 30, durationS: 150 },
    { distanceM: 700, riseM: -230, durationS: 80, azimuthDeg: 170 },
  ],
  { intervalS: 10 },
).map((fix, index) => ({
  ...fix,
  ...offsetPoint(fix, [index === JUMP_INDEX ? 9000 : 2 * Math.sin(index), 0]),
  acc: index === INACCURATE_INDEX ? 80 : 5,
}));

const rejectAsTerminated = () => Promise.reject(new Error("The process ended"));

/** The ways in which the fix at `index` can reach the recorder. */
const DELIVERIES = {
  normal: (harness, fix) => harness.deliverFixes([fix]),

  storedWhileTerminated(harness, fix) {
    harness.restartProcess();
    harness.storeFixes([fix]);
    return Promise.resolve();
  },
  async terminatedBeforeCommit(harness, fix) {
    const { runTransaction } = harness.database;
    harness.database.runTransaction = (task) =>
      runTransaction((transaction) => task(transaction).then(rejectAsTerminated));
    await harness.deliverFixes([fix]);
    harness.database.runTransaction = runTransaction;
    harness.restartProcess();
  },
  async terminatedBeforeDeletion(harness, fix) {
    const { deleteStoredFixes } = harness.backgroundLocation;
    harness.backgroundLocation.deleteStoredFixes = rejectAsTerminated;
    await harness.deliverFixes([fix]);
    harness.backgroundLocation.deleteStoredFixes = deleteStoredFixes;
    harness.restartProcess();
  },
  async mergedAtLaunch(harness, fix) {
    harness.restartProcess();
    harness.storeFixes([fix]);
    await harness.recorder.recover();
    await harness.recorder.resume();
  },
  redeliveredWithEarlierFixes: (harness, fix, index) =>
    harness.deliverFixes([fix, ...FIXES.slice(Math.max(0, index - 3), index + 1)]),
} satisfies Record<
  string,
  (harness: TrackingHarness, fix: TrackFix, index: number) => Promise<void>
>;

type DeliveryName = keyof typeof DELIVERIES;

async function recordTrack(deliveryNames: DeliveryName[]) {
  const harness = await openTrackingHarness(TRACK_START.t);
  await harness.startRecording("ski");
  for (const [index, fix] of FIXES.entries()) {
    if (index === PAUSE_INDEX) {
      await harness.recorder.pause();
      harness.clock.timeMs = fix.t;
      await harness.recorder.resume();
    }
    await DELIVERIES[deliveryNames[index] ?? "normal"](harness, fix, index);
  }
  const activity = await harness.finishRecording();
  const fixes = await listFixes(harness.database, ACTIVITY_ID);
  await harness.database.close();
  return { activity, fixes };
}

it("stores every valid fix once in an uninterrupted run", async () => {
  const { fixes } = await recordTrack([]);

  const validFixes = FIXES.filter((_, index) => index !== INACCURATE_INDEX && index !== JUMP_INDEX);
  expect(fixes.map(({ t }) => t)).toEqual(validFixes.map(({ t }) => t));
});

it("stores the fixes and totals of an uninterrupted run after any restarts and redeliveries", async () => {
  const expected = await recordTrack([]);
  const deliveryNames = fc.array(fc.constantFrom(...(Object.keys(DELIVERIES) as DeliveryName[])), {
    minLength: FIXES.length,
    maxLength: FIXES.length,
  });

  await fc.assert(
    fc.asyncProperty(deliveryNames, async (names) => {
      expect(await recordTrack(names)).toEqual(expected);
    }),
    { seed: SEED, numRuns: 25 },
  );
});
