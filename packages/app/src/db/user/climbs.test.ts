import { buildClimb } from "../../../testing/buildClimb";
import { openNodeDatabase } from "../../../testing/nodeDatabase";
import type { Database } from "../database";
import { openMigratedDatabase } from "../schema";
import { deleteClimb, insertClimb, listClimbs, listPeakClimbs } from "./climbs";
import { USER_SCHEMA } from "./userSchema";

let database: Database;

beforeEach(async () => {
  database = await openMigratedDatabase(() => openNodeDatabase(":memory:"), USER_SCHEMA);
});

afterEach(() => database.close());

it("reads back every field of a climb", async () => {
  const climb = buildClimb({ activityId: "activity-1", verified: true });
  await insertClimb(database, climb);

  expect(await listClimbs(database)).toEqual([climb]);
});

it("lists the climbs of one peak, latest first", async () => {
  await insertClimb(database, buildClimb({ id: "earlier", climbedAt: "2026-08-01T10:00:00.000Z" }));
  await insertClimb(database, buildClimb({ id: "later" }));
  await insertClimb(database, buildClimb({ id: "other-peak", peakId: "osm-node-2" }));

  const climbs = await listPeakClimbs(database, "osm-node-1");

  expect(climbs.map((climb) => climb.id)).toEqual(["later", "earlier"]);
});

it("ignores a second climb of a peak in the same activity", async () => {
  await insertClimb(database, buildClimb({ activityId: "activity-1" }));

  const duplicate = buildClimb({ id: "climb-2", activityId: "activity-1" });

  expect(await insertClimb(database, duplicate)).toBe(false);
});

it("deletes a climb by id", async () => {
  await insertClimb(database, buildClimb());

  await deleteClimb(database, "climb-1");

  expect(await listClimbs(database)).toEqual([]);
});
