import { buildChallenge } from "../../testing/buildChallenge";
import { buildClimb } from "../../testing/buildClimb";
import { getRemainingTime, listTargets } from "./challengeStatus";
import type { QueueItem } from "./queue";

function buildItem(fields: Partial<QueueItem> = {}): QueueItem {
  const queueFields = { activityId: "activity-1", challengeId: "2027-01", refusal: null };
  return { ...buildClimb(), ...queueFields, userId: "anna", ...fields };
}

it.each([
  ["2027-01-01T00:00:00Z", { unit: "day", count: 31 }],
  ["2027-01-30T12:00:00Z", { unit: "day", count: 2 }],
  ["2027-01-31T18:30:00Z", { unit: "hour", count: 6 }],
  ["2027-02-01T12:59:59+13:00", { unit: "hour", count: 1 }],
  ["2027-02-01T00:00:00Z", null],
])("getRemainingTime at %s returns %j", (now, expected) => {
  expect(getRemainingTime(buildChallenge(), new Date(now))).toEqual(expected);
});

describe("listTargets", () => {
  const refusedItem = buildItem({ refusal: "climb_in_future" });

  it.each([
    ["pending", "a queued climb", [buildItem()]],
    ["refused", "a refused climb", [refusedItem]],
    ["pending", "a refused and a queued climb", [refusedItem, buildItem()]],
    ["open", "a climb of another month", [buildItem({ climbedAt: "2026-12-31T23:00:00.000Z" })]],
  ])("returns %s for %s", (expectedState, _, items) => {
    expect(listTargets(buildChallenge(), [], items)[0]?.state).toBe(expectedState);
  });

  it("returns counted for a counted peak that is queued again", () => {
    const countedClimbs = [{ peakId: "osm-node-1", climbedAt: "2027-01-02T10:00:00Z" }];

    expect(listTargets(buildChallenge(), countedClimbs, [buildItem()])[0]?.state).toBe("counted");
  });
});
