import { createApiClient } from "@toposcope/shared/api";

import { buildRoute } from "../../testing/buildRoute";
import { createFakeServer, TEST_API_URL, type FakeReply } from "../../testing/fakeServer";
import { openNodeDatabase } from "../../testing/nodeDatabase";
import { createHttpClient } from "../data/httpClient";
import type { Database } from "../db/database";
import { openMigratedDatabase } from "../db/schema";
import { findExport, insertExport } from "../db/user/flyoverExports";
import { saveRoute } from "../db/user/routes";
import { USER_SCHEMA } from "../db/user/userSchema";
import { assertVideoAvailable } from "./downloadFailure";

const NOW = new Date("2027-01-15T12:00:00Z");
const OWNER = { userId: "anna", routeId: "route-1", revision: "1" };

let userDatabase: Database;

beforeEach(async () => {
  userDatabase = await openMigratedDatabase(() => openNodeDatabase(":memory:"), USER_SCHEMA);
  await saveRoute(userDatabase, buildRoute());
  await insertExport(userDatabase, OWNER, {
    id: "a",
    title: "Serles",
    subtitle: "",
    lineStyle: "route",
    unitSystem: "metric",
    source: { samples: [], ascentM: 0 },
  });
});

afterEach(() => userDatabase.close());

function checkVideo(reply: FakeReply) {
  const { adapter } = createFakeServer({ "GET /flyover/a": reply });
  const api = createApiClient({
    axios: createHttpClient(TEST_API_URL, adapter),
    throwOnError: true,
  });
  return assertVideoAvailable({ api, userDatabase }, "a");
}

it("deletes an export that has expired on the server", async () => {
  await expect(checkVideo({ status: 404, body: { code: "not_found" } })).rejects.toThrow("404");

  expect(await findExport(userDatabase, OWNER, NOW)).toBeNull();
});

it("keeps the export when the server fails", async () => {
  await expect(checkVideo({ status: 500 })).rejects.toThrow("500");

  expect(await findExport(userDatabase, OWNER, NOW)).toMatchObject({ id: "a" });
});
