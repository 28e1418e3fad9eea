import { buildTrack, offsetPoint, TRACK_START } from "@toposcope/shared/testing";
import { getLiveTotals } from "@toposcope/shared/tracking";

import { buildRoute } from "../../testing/buildRoute";
import {
  ACTIVITY_ID,
  openTrackingHarness,
  toDeviceFix,
  type TrackingHarness,
} from "../../testing/trackingHarness";
import { getErrorCause } from "../data/errorCause";
import { getActivity } from "../db/user/activities";
import { listFixes } from "../db/user/fixes";
import { deleteRoute, saveRoute } from "../db/user/routes";
import { exportActivity } from "./activityGpx";

const LEG = { distanceM: 1000, durationS: 900 };
const WALK = buildTrack([LEG], { intervalS: 10 });

let harness: TrackingHarness;

beforeEach(async () => {
  harness = await openTrackingHarness(TRACK_START.t);
});

afterEach(() => harness.database.close());

const listSavedFixes = () => listFixes(harness.database, ACTIVITY_ID);
const getSnapshot = () => harness.recorder.store.getState();

async function relaunchApp() {
  harness.restartProcess();
  await harness.recorder.recover();
}

describe("while recording", () => {
  beforeEach(() => harness.startRecording());

  it("writes a fix on arrival", async () => {
    await harness.deliverFixes([TRACK_START]);

    expect(await listSavedFixes()).toEqual([TRACK_START]);
  });

  it("deletes a saved fix from the location service", async () => {
    await harness.deliverFixes([TRACK_START]);

    expect(harness.backgroundLocation.storedFixes).toEqual([]);
  });

  it("keeps the fixes that follow one dated a day ahead", async () => {
    await harness.processFix(toDeviceFix({ ...TRACK_START, t: TRACK_START.t + 86_400_000 }));

    await harness.deliverFixes([TRACK_START]);

    expect(await listSavedFixes()).toEqual([TRACK_START]);
  });

  it("rejects a second start", async () => {
    await expect(harness.startRecording()).rejects.toThrow("Activity activity-1 is not finished");
  });

  it.each(["pause", "finish", "discard"] as const)("stops the service on %s", async (command) => {
    await harness.recorder[command]();

    expect(harness.backgroundLocation.isRunning).toBe(false);
  });

  it("deletes the fixes on discard", async () => {
    await harness.deliverFixes([TRACK_START]);

    await harness.recorder.discard();

    expect(await listSavedFixes()).toEqual([]);
  });
});

describe("two 1 km, 15-minute segments around a one-hour pause with 5 km of movement", () => {
  const expectedTotals = { distanceM: expect.closeTo(2000, 1) as number, durationS: 1800 };

  beforeEach(async () => {
    const pauseStart = WALK.at(-1)!;
    const transfer = buildTrack([{ distanceM: 5000, durationS: 3600 }], {
      start: pauseStart,
      intervalS: 600,
    });
    await harness.startRecording();
    await harness.deliverFixes(WALK);
    await harness.recorder.pause();
    await harness.deliverFixes(transfer);
    await harness.recorder.resume();
    await harness.deliverFixes(buildTrack([LEG], { start: transfer.at(-1), intervalS: 10 }));
  });

  it("show 2 km and 30 minutes live", () => {
    const { statistics } = getSnapshot().recording!.state;

    expect(getLiveTotals(statistics, harness.clock.timeMs)).toMatchObject(expectedTotals);
  });

  it("are saved as 2 km and 30 minutes", async () => {
    expect(await harness.finishRecording()).toMatchObject(expectedTotals);
  });

  it("are exported as two trkseg elements", async () => {
    const { text } = await exportActivity(harness.database, await harness.finishRecording());

    expect(text.match(/<trkseg>/g)).toHaveLength(2);
  });
});

describe("after the process ends", () => {
  beforeEach(async () => {
    await harness.startRecording();
    await harness.deliverFixes(WALK.slice(0, 11));
  });

  it("reports the recording as recovered", async () => {
    await relaunchApp();

    expect(getSnapshot()).toMatchObject({ isRecovered: true, recording: { isPaused: false } });
  });

  it("keeps a pause", async () => {
    await harness.recorder.pause();

    await relaunchApp();

    expect(getSnapshot()).toMatchObject({ isRecovered: false, recording: { isPaused: true } });
  });

  it("merges several pages of stored fixes before a newer received one", async () => {
    const fixes = buildTrack([{ distanceM: 1200, durationS: 1200 }], { start: WALK[10] });
    harness.storeFixes(fixes.slice(0, -1));
    harness.restartProcess();

    await harness.deliverFixes(fixes.slice(-1));

    expect(await listSavedFixes()).toHaveLength(1211);
  });

  it("restarts a stopped service on resume", async () => {
    harness.backgroundLocation.isRunning = false;
    await relaunchApp();

    await harness.recorder.resume();

    expect(harness.backgroundLocation.isRunning).toBe(true);
  });

  it("ends an activity that is saved a day later at its last fix", async () => {
    harness.clock.timeMs += 86_400_000;
    await relaunchApp();

    expect(await harness.finishRecording()).toMatchObject({
      durationS: 100,
      endedAt: "2027-01-15T08:01:40.000Z",
    });
  });
});

describe("with a full disk", () => {
  const fixes = buildTrack([{ distanceM: 200, durationS: 200 }]);
  const freeStorage = () => harness.database.runScript("PRAGMA max_page_count = 100000");

  beforeEach(async () => {
    await harness.startRecording();
    // SQLite raises the limit to the current size of the file.
    await harness.database.runScript("PRAGMA max_page_count = 1");
    harness.storeFixes(fixes.slice(0, 190));
    for (const fix of fixes.slice(190)) await harness.processFix(toDeviceFix(fix));
  });

  it("reports the cause", () => {
    expect(getErrorCause(getSnapshot().error)).toBe("storageFull");
  });

  it("saves every fix once there is space, including those that the service could not store", async () => {
    await freeStorage();

    await harness.recorder.savePendingFixes();

    expect(await listSavedFixes()).toEqual(fixes);
  });

  it("keeps the service running when finishing fails", async () => {
    await expect(harness.recorder.finish()).rejects.toThrow("disk is full");

    expect(harness.backgroundLocation.isRunning).toBe(true);
  });
});

it("creates no activity when the service does not start", async () => {
  harness.backgroundLocation.start = () => Promise.reject(new Error("Permission denied"));

  await expect(harness.startRecording()).rejects.toThrow("Permission denied");

  expect(await getActivity(harness.database, ACTIVITY_ID)).toBeNull();
});

it("stops a service that is running without a recording at launch", async () => {
  harness.backgroundLocation.isRunning = true;

  await harness.recorder.recover();

  expect(harness.backgroundLocation.isRunning).toBe(false);
});

it("keeps recording, unlinked, when the followed route is deleted", async () => {
  const route = buildRoute();
  await saveRoute(harness.database, route);
  await harness.startRecording("hike", route.id);

  await deleteRoute(harness.database, route.id);
  await harness.deliverFixes([{ ...TRACK_START, ...offsetPoint(TRACK_START, [0, 10]) }]);

  expect(await harness.finishRecording()).toMatchObject({ routeId: null, fixCount: 1 });
});
