import { buildTrack } from "@toposcope/shared/testing";
import { computeTotals } from "@toposcope/shared/tracking";

import { openNodeDatabase } from "../../../testing/nodeDatabase";
import type { Database } from "../database";
import { openMigratedDatabase } from "../schema";
import { finishActivity, getTrackSamples, insertActivity } from "./activities";
import { insertFixes } from "./fixes";
import { USER_SCHEMA } from "./userSchema";

const FIXES = buildTrack([{ distanceM: 200, durationS: 200 }], { intervalS: 100 });
const ACTIVITY = {
  id: "activity-1",
  name: "Morning hike",
  type: "hike",
  source: "recorded",
  routeId: null,
  startedAt: "2027-01-15T08:00:00.000Z",
  distanceM: 200,
} as const;

let database: Database;

function migrateTo(version: number) {
  const migrations = USER_SCHEMA.migrations.slice(0, version);
  return openMigratedDatabase(() => Promise.resolve(database), { ...USER_SCHEMA, migrations });
}

beforeEach(async () => {
  database = await openNodeDatabase(":memory:");
  await migrateTo(5);
  await insertActivity(database, ACTIVITY);
  await insertFixes(database, ACTIVITY.id, 0, FIXES);
  await migrateTo(USER_SCHEMA.migrations.length);
});

afterEach(() => database.close());

it("samples the fixes of an activity from schema version 5", async () => {
  expect(await getTrackSamples(database, ACTIVITY)).toHaveLength(3);
});

it("reads the samples of a finished activity without the fixes table", async () => {
  const totals = computeTotals("hike", [FIXES]);
  await finishActivity(database, ACTIVITY.id, { totals, fixes: FIXES, endedAt: new Date() });
  await database.runScript("DROP TABLE fixes");

  expect(await getTrackSamples(database, ACTIVITY)).toHaveLength(3);
});
