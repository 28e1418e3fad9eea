import {
  createChallengeSyncHarness,
  type ChallengeSyncHarness,
} from "../../testing/challengeSyncHarness";

let harness: ChallengeSyncHarness;

beforeEach(async () => {
  harness = await createChallengeSyncHarness();
});

afterEach(() => harness.close());

async function switchAccount(userId: string) {
  await harness.appData.session.signOut();
  await harness.signIn(userId);
}

async function syncAndListReceivers() {
  await harness.syncClimbs();
  return harness.acceptedSubmissions.map(({ userId }) => userId);
}

it("gives a climb made signed out to the first sign-in", async () => {
  await harness.addClimb(1);
  await harness.syncClimbs();

  await harness.signIn("anna");

  expect(await syncAndListReceivers()).toEqual(["anna"]);
});

it("gives a climb made between two accounts to the later one", async () => {
  await harness.signIn("anna");
  await harness.appData.session.signOut();
  harness.setTime("2027-01-16T12:00:00Z");
  await harness.addClimb(1);

  await harness.signIn("ben");

  expect(await syncAndListReceivers()).toEqual(["ben"]);
});

it("holds a queued climb until its own account signs in again", async () => {
  harness.server.isReachable = false;
  await harness.signIn("anna");
  await harness.addClimb(1);
  await harness.syncClimbs();
  await switchAccount("ben");
  harness.server.isReachable = true;
  await harness.syncClimbs();

  await switchAccount("anna");

  expect(await syncAndListReceivers()).toEqual(["anna"]);
});

it("does not give the next account a climb that is verified after the sign-out", async () => {
  await harness.signIn("anna");
  harness.setTime("2027-01-16T12:00:00Z");
  await switchAccount("ben");

  await harness.addClimb(1, { climbedAt: "2027-01-15T14:00:00.000Z" });

  expect(await syncAndListReceivers()).toEqual([]);
});

it("stops sending when the account changes between two items", async () => {
  await harness.addClimb(1);
  await harness.addClimb(2);
  harness.interceptSubmission.mockImplementationOnce(() => switchAccount("ben"));

  await harness.signIn("anna");

  expect(await syncAndListReceivers()).toEqual(["anna"]);
});
