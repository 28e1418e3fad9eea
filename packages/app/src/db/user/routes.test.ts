import { buildRoute } from "../../../testing/buildRoute";
import { openNodeDatabase } from "../../../testing/nodeDatabase";
import type { Database } from "../database";
import { openMigratedDatabase } from "../schema";
import {
  deleteRoute,
  getRoute,
  listRoutes,
  renameRoute,
  replaceRoutePlan,
  saveRoute,
} from "./routes";
import { USER_SCHEMA } from "./userSchema";

const LATER_TIME = "2027-02-01T08:00:00.000Z";

let database: Database;

beforeEach(async () => {
  database = await openMigratedDatabase(() => openNodeDatabase(":memory:"), USER_SCHEMA);
  await saveRoute(database, buildRoute());
});

afterEach(() => database.close());

it("reads back every field of a route", async () => {
  expect(await getRoute(database, "route-1")).toEqual(buildRoute());
});

it("lists the newest route first", async () => {
  await saveRoute(database, buildRoute({ id: "route-2", createdAt: LATER_TIME }));

  expect((await listRoutes(database)).map(({ id }) => id)).toEqual(["route-2", "route-1"]);
});

it("lists an outline in place of the geometry", async () => {
  const [summary] = await listRoutes(database);

  expect(summary).not.toHaveProperty("geometry");
  expect(summary?.outline).toEqual([
    [50, 100],
    [50, 0],
  ]);
});

it("replaces a route with the same id and keeps its createdAt", async () => {
  await saveRoute(database, buildRoute({ distanceM: 2000, createdAt: LATER_TIME }));

  expect(await listRoutes(database)).toMatchObject([
    { distanceM: 2000, createdAt: "2027-01-15T12:00:00.000Z" },
  ]);
});

it("renames a route", async () => {
  await renameRoute(database, { id: "route-1", name: "Habicht", updatedAt: LATER_TIME });

  expect(await getRoute(database, "route-1")).toMatchObject({
    name: "Habicht",
    updatedAt: LATER_TIME,
  });
});

it.each([0, 61])("refuses a name of %i characters", async (length) => {
  const change = { id: "route-1", name: "a".repeat(length), updatedAt: LATER_TIME };

  await expect(renameRoute(database, change)).rejects.toThrow("CHECK constraint failed");
});

it("deletes a route", async () => {
  await deleteRoute(database, "route-1");

  expect(await listRoutes(database)).toEqual([]);
});

describe("replaceRoutePlan", () => {
  const steepPlan = buildRoute({ maxSlopeDeg: 38 });

  it("updates the summary", async () => {
    await replaceRoutePlan(database, buildRoute(), steepPlan);

    expect(await listRoutes(database)).toMatchObject([{ maxSlopeDeg: 38 }]);
  });

  it("keeps a later edit", async () => {
    await saveRoute(database, buildRoute({ updatedAt: LATER_TIME }));
    await replaceRoutePlan(database, buildRoute(), steepPlan);

    expect(await listRoutes(database)).toMatchObject([{ maxSlopeDeg: 6 }]);
  });

  it("does not restore a deleted route", async () => {
    await deleteRoute(database, "route-1");
    await replaceRoutePlan(database, buildRoute(), steepPlan);

    expect(await listRoutes(database)).toEqual([]);
  });
});
