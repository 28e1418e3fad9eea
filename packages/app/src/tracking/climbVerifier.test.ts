import type { CatalogEntry } from "@toposcope/shared/api";
import { buildTrack, offsetPoint, TRACK_START } from "@toposcope/shared/testing";
import { readTrackGpx, writeTrackGpx } from "@toposcope/shared/tracking";

import {
  ACTIVITY_ID,
  openTrackingHarness,
  type TrackingHarness,
} from "../../testing/trackingHarness";
import { deleteActivity } from "../db/user/activities";
import { listClimbs } from "../db/user/climbs";
import { importActivity } from "./activityGpx";

/** Fixes are 200 m apart, and the peak is midway between two of them. */
const TRAVERSE = buildTrack([{ distanceM: 600, durationS: 600 }], { intervalS: 200 });
const PEAK: CatalogEntry = {
  ...offsetPoint(TRACK_START, [0, 300]),
  id: "osm-node-1",
  kind: "peak",
  name: "Serles",
  elevationM: 1000,
  importance: 1,
};

const readCatalogTile = jest.fn<Promise<CatalogEntry[]>, []>();
let harness: TrackingHarness;

beforeEach(async () => {
  readCatalogTile.mockResolvedValue([PEAK, { ...PEAK, id: "osm-node-2", kind: "hut" }]);
  harness = await openTrackingHarness(TRACK_START.t, { readCatalogTile });
});

afterEach(() => harness.database.close());

async function recordTraverse(fields = {}) {
  await harness.startRecording();
  await harness.deliverFixes(TRAVERSE.map((fix) => ({ ...fix, ...fields })));
}

async function importTraverse() {
  const track = readTrackGpx(writeTrackGpx("Traverse", TRAVERSE));
  const fields = { id: ACTIVITY_ID, name: "Traverse", type: "hike" } as const;
  await importActivity(harness.database, track, fields);
  await harness.climbVerifier.checkPendingActivities();
}

it("logs a verified climb during the recording", async () => {
  await recordTraverse();

  expect(await listClimbs(harness.database)).toMatchObject([
    { peakId: "osm-node-1", activityId: "activity-1", verified: true },
  ]);
});

it("reports each new climb to subscribers once", async () => {
  const peakIds: string[] = [];
  harness.climbVerifier.subscribe(({ newClimbs }) =>
    peakIds.push(...newClimbs.map(({ peakId }) => peakId)),
  );

  await recordTraverse();
  await harness.climbVerifier.recheckActivities(new Date(0));

  expect(peakIds).toEqual(["osm-node-1"]);
});

it("verifies a climb when the catalogue becomes available after a restart", async () => {
  readCatalogTile.mockRejectedValue(new Error("Network Error"));
  await recordTraverse();
  await harness.finishRecording();
  harness.restartProcess();
  readCatalogTile.mockResolvedValue([PEAK]);

  await harness.climbVerifier.checkPendingActivities();

  expect(await listClimbs(harness.database)).toMatchObject([{ verified: true }]);
});

it("verifies a peak that the catalogue gains later", async () => {
  readCatalogTile.mockResolvedValue([]);
  await recordTraverse();
  await harness.finishRecording();
  readCatalogTile.mockResolvedValue([PEAK]);

  await harness.climbVerifier.recheckActivities(new Date("2027-01-01T00:00:00Z"));

  expect(await listClimbs(harness.database)).toMatchObject([{ verified: true }]);
});

it("checks a track once when three catalogue tiles change together", async () => {
  await importTraverse();
  const listener = jest.fn();
  harness.climbVerifier.subscribe(listener);

  await Promise.all([1, 2, 3].map(() => harness.climbVerifier.recheckActivities(new Date(0))));

  expect(listener).toHaveBeenCalledTimes(1);
});

it("does not verify a climb from mock locations", async () => {
  await recordTraverse({ isMock: true });

  expect(await listClimbs(harness.database)).toMatchObject([{ verified: false }]);
});

it("does not verify a climb from an imported track", async () => {
  await importTraverse();

  expect(await listClimbs(harness.database)).toMatchObject([{ verified: false }]);
});

it("removes unverified climbs with their activity", async () => {
  await importTraverse();

  await deleteActivity(harness.database, ACTIVITY_ID);

  expect(await listClimbs(harness.database)).toEqual([]);
});

it("keeps the verified climbs of a deleted activity, unlinked", async () => {
  await recordTraverse();
  await harness.finishRecording();

  await deleteActivity(harness.database, ACTIVITY_ID);

  expect(await listClimbs(harness.database)).toMatchObject([{ activityId: null, verified: true }]);
});
