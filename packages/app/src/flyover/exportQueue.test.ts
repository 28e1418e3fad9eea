import { createApiClient, type FlyoverPath } from "@toposcope/shared/api";

import { buildRoute } from "../../testing/buildRoute";
import { createFakeServer, TEST_API_URL, type FakeServer } from "../../testing/fakeServer";
import { openNodeDatabase } from "../../testing/nodeDatabase";
import { createHttpClient } from "../data/httpClient";
import type { Database } from "../db/database";
import { openMigratedDatabase } from "../db/schema";
import { findExport, insertExport, type UnplannedRequest } from "../db/user/flyoverExports";
import { deleteRoute, saveRoute } from "../db/user/routes";
import { USER_SCHEMA } from "../db/user/userSchema";
import { syncExports } from "./exportQueue";

const NOW = new Date("2027-01-15T12:00:00Z");
const OWNER = { userId: "anna", routeId: "route-1", revision: "1" };
const QUEUED = { id: "a", status: "queued", progress: 0, expiresAt: "2027-01-22T12:00:00Z" };
const PATH: FlyoverPath = { durationS: 15, line: [], keyframes: [] };
const REQUEST: UnplannedRequest = {
  id: "a",
  title: "Serles",
  subtitle: "",
  lineStyle: "route",
  unitSystem: "metric",
  source: { samples: [], ascentM: 900 },
};

let database: Database;
let server: FakeServer;
let planFlyover: jest.Mock<Promise<FlyoverPath>>;

beforeEach(async () => {
  planFlyover = jest.fn(() => Promise.resolve(PATH));
  server = createFakeServer({ "POST /flyover": { status: 202, body: QUEUED } });
  database = await openMigratedDatabase(() => openNodeDatabase(":memory:"), USER_SCHEMA);
  await saveRoute(database, buildRoute());
  await insertExport(database, OWNER, REQUEST);
});

afterEach(() => database.close());

function runSync(userId = OWNER.userId) {
  const api = createApiClient({
    axios: createHttpClient(TEST_API_URL, server.adapter),
    throwOnError: true,
  });
  return syncExports({ api, userDatabase: database, userId, planFlyover, onFinish: jest.fn() });
}

it("keeps an export waiting while the server is unreachable", async () => {
  server.isReachable = false;

  await expect(runSync()).rejects.toThrow("Network Error");

  expect(await findExport(database, OWNER, NOW)).toMatchObject({ status: "waiting" });
});

it("sends an export once and polls it until it is ready", async () => {
  server.handlers["GET /flyover/a"] = { body: { ...QUEUED, status: "ready" } };

  const unfinishedCounts = [await runSync(), await runSync(), await runSync()];

  expect(unfinishedCounts).toEqual([1, 0, 0]);
  expect(server.requests).toEqual(["POST /flyover", "GET /flyover/a"]);
});

it("keeps an export waiting while the user has too many on the server", async () => {
  server.handlers["POST /flyover"] = { status: 429, body: { code: "too_many_exports" } };

  await runSync();

  expect(await findExport(database, OWNER, NOW)).toMatchObject({ status: "waiting" });
});

it("does not send an export while its terrain cannot be loaded", async () => {
  planFlyover.mockRejectedValue(new Error("Tile not loaded"));

  await expect(runSync()).rejects.toThrow("Tile not loaded");

  expect(await findExport(database, OWNER, NOW)).toMatchObject({ status: "waiting" });
});

it("plans the path on complete terrain, once for all attempts", async () => {
  server.handlers["POST /flyover"] = { status: 429, body: { code: "too_many_exports" } };

  await runSync();
  await runSync();

  expect(planFlyover.mock.calls).toEqual([
    [{ samples: [], ascentM: 900, requiresCompleteTerrain: true }],
  ]);
});

it("fails an export that the server refuses", async () => {
  server.handlers["POST /flyover"] = { status: 403, body: { code: "premium_required" } };

  await runSync();

  expect(await findExport(database, OWNER, NOW)).toMatchObject({
    status: "failed",
    failureCode: "premium_required",
  });
});

it("does not send the export of another user", async () => {
  await runSync("ben");

  expect(server.requests).toEqual([]);
});

it("does not send the export of a deleted route", async () => {
  await deleteRoute(database, "route-1");

  await runSync();

  expect(server.requests).toEqual([]);
});

it("finds no export for another revision of the route", async () => {
  expect(await findExport(database, { ...OWNER, revision: "2" }, NOW)).toBeNull();
});

it("finds no export after its expiry", async () => {
  await runSync();

  expect(await findExport(database, OWNER, new Date("2027-01-22T12:00:01Z"))).toBeNull();
});
