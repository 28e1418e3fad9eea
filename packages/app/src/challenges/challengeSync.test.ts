import { AxiosError } from "axios";

import {
  buildTokens,
  createChallengeSyncHarness,
  type ChallengeSyncHarness,
} from "../../testing/challengeSyncHarness";
import { QUEUE_STORAGE_KEY } from "./queue";

const CLOSED_REPLY = { status: 422, body: { code: "challenge_closed" } };
const UNAUTHORIZED_REPLY = { status: 401, body: { code: "unauthorized" } };

let harness: ChallengeSyncHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createChallengeSyncHarness();
  await harness.signIn("anna");
  await harness.syncClimbs();
});

afterEach(async () => {
  await harness.close();
  jest.useRealTimers();
});

async function climbAndSync(...peakNumbers: number[]) {
  for (const peakNumber of peakNumbers) await harness.addClimb(peakNumber);
  await harness.syncClimbs();
}

async function queueClimbOffline() {
  harness.server.isReachable = false;
  await climbAndSync(1);
  harness.server.isReachable = true;
}

const listAcceptedPeakIds = () => harness.acceptedSubmissions.map(({ peakId }) => peakId);

describe("sending", () => {
  it("submits a verified climb with its activity and time", async () => {
    await climbAndSync(1);

    expect(harness.acceptedSubmissions).toEqual([
      {
        userId: "anna",
        peakId: "osm-node-1",
        activityId: "activity-1",
        climbedAt: "2027-01-15T12:00:00.000Z",
        verified: true,
      },
    ]);
  });

  it("reports the resulting progress", async () => {
    await climbAndSync(1);

    expect(harness.onAccepted.mock.calls).toEqual([
      [{ challengeId: "2027-01", userId: "anna", progress: { count: 1, climbs: [] } }],
    ]);
  });

  it("does not submit an unverified climb", async () => {
    await harness.addClimb(1, { verified: false });
    await harness.syncClimbs();

    expect(listAcceptedPeakIds()).toEqual([]);
  });

  it("neither submits nor queues a peak that is no target", async () => {
    await climbAndSync(3);

    expect(listAcceptedPeakIds()).toEqual([]);
    expect(harness.getState().items).toEqual([]);
  });

  it("submits to the month of the climb after that month has ended", async () => {
    await queueClimbOffline();
    harness.setTime("2027-02-10T12:00:00Z");

    await harness.syncClimbs();

    expect(listAcceptedPeakIds()).toEqual(["osm-node-1"]);
  });

  it("keeps a climb queued while the stored list predates its month", async () => {
    await climbAndSync(1);
    harness.server.isReachable = false;
    harness.setTime("2027-02-10T12:00:00Z");

    await climbAndSync(3);

    expect(harness.getState().items).toMatchObject([{ peakId: "osm-node-3", challengeId: null }]);
  });

  it("does not queue a climb of a month without a challenge", async () => {
    harness.setTime("2027-02-10T12:00:00Z");

    await climbAndSync(1);

    expect(harness.getState().items).toEqual([]);
  });

  it("keeps the activityId of a queued climb whose activity is deleted", async () => {
    await queueClimbOffline();
    await harness.appData.userDatabase.run("UPDATE climbs SET activity_id = NULL");

    await harness.restartApp();

    expect(harness.acceptedSubmissions).toMatchObject([{ activityId: "activity-1" }]);
  });
});

describe("launch", () => {
  it("does not repeat an accepted climb", async () => {
    await climbAndSync(1);

    await harness.restartApp();

    expect(listAcceptedPeakIds()).toEqual(["osm-node-1"]);
  });

  it.each(["[]", '[{"id":', '{"items":1}'])("rebuilds the stored queue %s", async (text) => {
    await queueClimbOffline();
    await harness.storage.setItem(QUEUE_STORAGE_KEY, text);

    await harness.restartApp();

    expect(listAcceptedPeakIds()).toEqual(["osm-node-1"]);
  });
});

describe("retrying", () => {
  it.each([
    ["a network error", () => Promise.reject(new AxiosError("", AxiosError.ERR_NETWORK))],
    ["a timeout", () => Promise.reject(new AxiosError("", AxiosError.ETIMEDOUT))],
    ["status 503", () => Promise.resolve({ status: 503 })],
    ["status 429", () => Promise.resolve({ status: 429 })],
    ["a proxy's 404", () => Promise.resolve({ status: 404 })],
    ["a captive portal", () => Promise.resolve({ headers: { "content-type": "text/html" } })],
  ])("retries by itself after %s", async (_, sendFailure) => {
    harness.interceptSubmission.mockImplementationOnce(sendFailure);
    await climbAndSync(1);
    expect(listAcceptedPeakIds()).toEqual([]);

    await jest.runOnlyPendingTimersAsync();

    expect(listAcceptedPeakIds()).toEqual(["osm-node-1"]);
  });

  it("continues with the next item after status 500", async () => {
    harness.interceptSubmission.mockResolvedValueOnce({ status: 500 });

    await climbAndSync(1, 2);

    expect(listAcceptedPeakIds()).toEqual(["osm-node-2"]);
  });

  it("refreshes the token after status 401", async () => {
    harness.interceptSubmission.mockResolvedValueOnce(UNAUTHORIZED_REPLY);
    harness.server.handlers["POST /auth/refresh"] = { body: buildTokens("anna") };

    await climbAndSync(1);

    expect(listAcceptedPeakIds()).toEqual(["osm-node-1"]);
  });

  it("sends after the next sign-in when the session has ended", async () => {
    harness.interceptSubmission.mockResolvedValueOnce(UNAUTHORIZED_REPLY);
    harness.server.handlers["POST /auth/refresh"] = UNAUTHORIZED_REPLY;
    await climbAndSync(1);
    expect(listAcceptedPeakIds()).toEqual([]);

    await harness.signIn("anna");
    await jest.advanceTimersByTimeAsync(0);

    expect(listAcceptedPeakIds()).toEqual(["osm-node-1"]);
  });
});

describe("a refused item", () => {
  beforeEach(() => {
    harness.interceptSubmission.mockResolvedValueOnce(CLOSED_REPLY);
  });

  it("does not block the next item", async () => {
    await climbAndSync(1, 2);

    expect(listAcceptedPeakIds()).toEqual(["osm-node-2"]);
  });

  it("keeps its reason across a restart", async () => {
    await climbAndSync(1);

    await harness.restartApp();

    expect(harness.getState().items).toMatchObject([{ refusal: "challenge_closed" }]);
  });

  it("does not return after it is dismissed", async () => {
    await climbAndSync(1);

    await harness.dismissItem("climb-1");
    await harness.restartApp();

    expect(harness.interceptSubmission).toHaveBeenCalledTimes(1);
    expect(harness.getState().items).toEqual([]);
  });
});
