import { readGpx, writeGpx, type GpxPoint } from "@toposcope/shared/gpx";
import { readTrackGpx } from "@toposcope/shared/tracking";

import { openTrackingHarness } from "../../testing/trackingHarness";
import type { Database } from "../db/database";
import { getActivity, listFinishedActivities } from "../db/user/activities";
import { exportActivity, importActivity } from "./activityGpx";

const NOON_MS = new Date(2027, 0, 15, 12).getTime();

let database: Database;

beforeEach(async () => {
  ({ database } = await openTrackingHarness(NOON_MS));
});

afterEach(() => database.close());

/** Points 111 m apart. An offset is in seconds after noon. */
function buildPoints(offsetsS: (number | null)[]): GpxPoint[] {
  return offsetsS.map((offsetS, index) => ({
    lat: (47_000 + index) / 1000,
    lon: 11,
    elevationM: 1000,
    timeMs: offsetS === null ? null : NOON_MS + offsetS * 1000,
  }));
}

async function importSegments(segments: GpxPoint[][], name = "Morning hike") {
  const track = readTrackGpx(writeGpx({ name, segments }));
  await importActivity(database, track, { id: "activity-1", name, type: "hike" });
  return (await getActivity(database, "activity-1"))!;
}

it("exports the points and segments that it imported", async () => {
  const segments = [buildPoints([0, 100]), buildPoints([500, 600, 700])];

  const { text } = await exportActivity(database, await importSegments(segments));

  expect(readGpx(text).segments).toEqual(segments);
});

describe('the name "Piz Palü 1/2: A&B 100%"', () => {
  const exportFile = async () =>
    exportActivity(database, await importSegments([buildPoints([0])], "Piz Palü 1/2: A&B 100%"));

  it("gives a portable, dated file name", async () => {
    expect((await exportFile()).fileName).toBe("Piz Palü 1 2 A&B 100 2027-01-15.gpx");
  });

  it("is preserved in the XML", async () => {
    expect(readGpx((await exportFile()).text).name).toBe("Piz Palü 1/2: A&B 100%");
  });
});

it("keeps points whose time is missing or decreasing", async () => {
  expect(await importSegments([buildPoints([null, 0, 100, 50, null, 200])])).toMatchObject({
    fixCount: 6,
    distanceM: expect.closeTo(556, 0) as number,
    durationS: 200,
  });
});

it("truncates an imported name to 60 characters", async () => {
  expect((await importSegments([buildPoints([0])], "x".repeat(80))).name).toHaveLength(60);
});

it("lists activities without reading the fixes table", async () => {
  await importSegments([buildPoints([0, 100])]);
  await database.runScript("DROP TABLE fixes");

  expect(await listFinishedActivities(database)).toMatchObject([{ durationS: 100 }]);
});
