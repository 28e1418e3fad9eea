import { buildTrack, offsetPoint, TRACK_START } from "@toposcope/shared/testing";

import { buildRoute } from "../../testing/buildRoute";
import { openTrackingHarness, type TrackingHarness } from "../../testing/trackingHarness";
import { saveRoute } from "../db/user/routes";
import type { LockScreenStatus } from "../services/lockScreenService";

let harness: TrackingHarness;
let updates: (LockScreenStatus & { timeMs: number })[];

const lockScreen = {
  showStatus(status: LockScreenStatus) {
    updates.push({ ...status, timeMs: harness.clock.timeMs });
    return Promise.resolve();
  },
  clearStatus: jest.fn(),
  showAlert: jest.fn(),
  clearAlert: jest.fn(),
};

beforeEach(async () => {
  updates = [];
  harness = await openTrackingHarness(TRACK_START.t, { lockScreen });
  const waypoints = [TRACK_START, { ...offsetPoint(TRACK_START, [0, 1000]), name: "Serles" }];
  const route = buildRoute({ waypoints, geometry: waypoints.map(({ lat, lon }) => [lat, lon, 0]) });
  await saveRoute(harness.database, route);
  await harness.startRecording("hike", route.id);
  await harness.deliverFixes([TRACK_START]);
  jest.clearAllMocks();
});

afterEach(() => harness.database.close());

function getLongestGapS(): number {
  const timesMs = [...updates.map(({ timeMs }) => timeMs), harness.clock.timeMs];
  return Math.max(...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!)) / 1000;
}

it("shows the distance, the time and the next waypoint", async () => {
  await harness.deliverFixes(buildTrack([{ distanceM: 460, durationS: 420 }], { intervalS: 20 }));

  expect(updates.at(-1)).toMatchObject({
    title: "Recording · 0.46\u00a0km · 7\u00a0min",
    body: "540\u00a0m to Serles",
  });
});

it.each([1, 14, 28])("leaves no gap above 30 s with a fix every %d s", async (intervalS) => {
  await harness.deliverFixes(buildTrack([{ distanceM: 150, durationS: 140 }], { intervalS }));

  expect(getLongestGapS()).toBeLessThanOrEqual(30);
});

it("keeps updating while every fix is dropped as inaccurate", async () => {
  const start = { ...TRACK_START, acc: 90 };

  await harness.deliverFixes(buildTrack([{ durationS: 140 }], { start, intervalS: 5 }));

  expect(getLongestGapS()).toBeLessThanOrEqual(30);
});

it("gives no instruction from an outdated fix", async () => {
  await harness.deliverFixes([{ ...TRACK_START, t: TRACK_START.t + 60_000, acc: 90 }]);

  expect(updates.at(-1)).toMatchObject({ stateLabel: "Waiting for GPS", instruction: null });
});

it("updates four times a minute with a fix every second", async () => {
  updates = [];

  await harness.deliverFixes(buildTrack([{ distanceM: 70, durationS: 60 }]));

  expect(updates).toHaveLength(4);
});

it("alerts once on leaving the route", async () => {
  const leg = { azimuthDeg: 90, distanceM: 200, durationS: 200 };

  await harness.deliverFixes(buildTrack([leg], { intervalS: 10 }));

  expect(lockScreen.showAlert.mock.calls).toEqual([
    [{ title: "You are off route", body: "Route is 60\u00a0m W" }],
  ]);
});

it("clears the status when the activity finishes", async () => {
  await harness.finishRecording();

  expect(lockScreen.clearStatus).toHaveBeenCalledTimes(1);
});
