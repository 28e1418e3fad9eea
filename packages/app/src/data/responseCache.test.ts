import { onlineManager } from "@tanstack/react-query";
import { AxiosError } from "axios";

import { createFakeServer, TEST_API_URL, type FakeServer } from "../../testing/fakeServer";
import { openNodeDatabase } from "../../testing/nodeDatabase";
import type { Database } from "../db/database";
import { MAP_SCHEMA } from "../db/map/mapSchema";
import { pinResponses, unpinResponses } from "../db/map/responses";
import { openMigratedDatabase } from "../db/schema";
import type { Unsubscribe } from "../services/unsubscribe";
import { createHttpClient } from "./httpClient";
import { createQueryClient, subscribeToAttempts } from "./queryClient";
import { ResponseCache, type Revalidation } from "./responseCache";

const HOUR_MS = 3_600_000;

let server: FakeServer;
let database: Database;
let cache: ResponseCache;
let nowMs: number;
let revalidations: Revalidation[];

beforeEach(async () => {
  nowMs = 0;
  revalidations = [];
  server = createFakeServer({
    "GET /tiles/a": { body: Uint8Array.of(1), headers: { etag: '"v1"' } },
  });
  database = await openMigratedDatabase(() => openNodeDatabase(":memory:"), MAP_SCHEMA);
  cache = new ResponseCache({
    database,
    http: createHttpClient(TEST_API_URL, server.adapter),
    clock: { now: () => new Date(nowMs) },
    maxSizeBytes: 2500,
  });
  cache.subscribe((revalidation) => revalidations.push(revalidation));
});

afterEach(() => database.close());

async function readBytes(path: string): Promise<number[] | null> {
  const { body } = await cache.read(path);
  await cache.waitUntilIdle();
  return body && [...body];
}

async function listStoredPaths(): Promise<string[]> {
  const rows = await database.getAll<{ path: string }>("SELECT path FROM responses ORDER BY path");
  return rows.map((row) => row.path);
}

it("serves a fresh response without a request", async () => {
  await readBytes("/tiles/a");
  nowMs += 23 * HOUR_MS;

  expect(await readBytes("/tiles/a")).toEqual([1]);
  expect(server.requests).toHaveLength(1);
});

it("sends one request for concurrent reads of a path", async () => {
  await Promise.all([readBytes("/tiles/a"), readBytes("/tiles/a")]);

  expect(server.requests).toHaveLength(1);
});

it("stores a 204 response", async () => {
  server.handlers["GET /tiles/a"] = { status: 204 };
  await readBytes("/tiles/a");
  server.isReachable = false;

  expect(await readBytes("/tiles/a")).toBeNull();
});

it("requests a path again after a failed read", async () => {
  server.isReachable = false;
  await expect(cache.read("/tiles/a")).rejects.toThrow("Network Error");
  server.isReachable = true;

  expect(await readBytes("/tiles/a")).toEqual([1]);
});

it("serves a response that cannot be written", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  await database.runScript("PRAGMA query_only = ON");

  expect(await readBytes("/tiles/a")).toEqual([1]);
});

describe("with a request that times out", () => {
  const queryClient = createQueryClient();
  let systemTimeSpy: jest.SpiedFunction<typeof Date.now>;
  let unsubscribe: Unsubscribe;

  async function timeOutRequest(runMeanwhile?: () => Promise<unknown>) {
    server.handlers["GET /tiles/slow"] = async () => {
      await runMeanwhile?.();
      throw new AxiosError("Timeout exceeded", AxiosError.ETIMEDOUT);
    };
    await expect(cache.read("/tiles/slow")).rejects.toThrow("Timeout exceeded");
  }

  beforeEach(() => {
    systemTimeSpy = jest.spyOn(Date, "now").mockReturnValue(0);
    unsubscribe = subscribeToAttempts(queryClient, () => cache.circuitBreaker.allowRequests());
  });

  afterEach(() => {
    systemTimeSpy.mockRestore();
    unsubscribe();
  });

  it("fails the next read as a timeout without a request", async () => {
    await timeOutRequest();

    await expect(cache.read("/tiles/a")).rejects.toMatchObject({ code: "ETIMEDOUT" });
    expect(server.requests).toEqual(["GET /tiles/slow"]);
  });

  it("still serves a stored response", async () => {
    await readBytes("/tiles/a");
    await timeOutRequest();

    expect(await readBytes("/tiles/a")).toEqual([1]);
  });

  it.each([200, 404])("keeps sending requests when a %i arrived meanwhile", async (status) => {
    server.handlers["GET /tiles/b"] = { status };
    await timeOutRequest(() => Promise.allSettled([cache.read("/tiles/b")]));

    expect(await readBytes("/tiles/a")).toEqual([1]);
  });

  it("sends requests again after 5 s", async () => {
    await timeOutRequest();
    systemTimeSpy.mockReturnValue(5000);

    expect(await readBytes("/tiles/a")).toEqual([1]);
  });

  it("sends requests again after a response to a revalidation", async () => {
    server.handlers["GET /tiles/b"] = { body: Uint8Array.of(2) };
    await readBytes("/tiles/b");
    nowMs += 25 * HOUR_MS;
    await timeOutRequest();
    await readBytes("/tiles/b");

    expect(await readBytes("/tiles/a")).toEqual([1]);
  });

  it("sends requests again after a reconnection", async () => {
    await timeOutRequest();
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    expect(await readBytes("/tiles/a")).toEqual([1]);
  });

  it("sends the request of a query that starts afterwards", async () => {
    const query = { queryKey: ["/tiles/a"], queryFn: () => readBytes("/tiles/a"), gcTime: 0 };
    await timeOutRequest();

    expect(await queryClient.fetchQuery(query)).toEqual([1]);
  });
});

describe("with a stale response", () => {
  beforeEach(async () => {
    await readBytes("/tiles/a");
    nowMs += 25 * HOUR_MS;
  });

  it("serves it without waiting for the server", async () => {
    server.handlers["GET /tiles/a"] = () => new Promise(() => undefined);

    expect(await cache.read("/tiles/a")).toMatchObject({ fetchedAtMs: 0 });
  });

  it("replaces it when its body has changed", async () => {
    server.handlers["GET /tiles/a"] = { body: Uint8Array.of(2) };
    await readBytes("/tiles/a");

    expect(await readBytes("/tiles/a")).toEqual([2]);
    expect(revalidations).toEqual([{ path: "/tiles/a", hasChanged: true }]);
  });

  it("resets its age when the server confirms its ETag", async () => {
    server.handlers["GET /tiles/a"] = ({ headers }) => ({
      status: headers.get("If-None-Match") === '"v1"' ? 304 : 500,
    });
    await readBytes("/tiles/a");

    expect(await cache.read("/tiles/a")).toMatchObject({ fetchedAtMs: 90_000_000 });
    expect(revalidations).toEqual([{ path: "/tiles/a", hasChanged: false }]);
  });

  it.each([
    ["the server fails", { status: 500 }],
    ["a captive portal answers", { body: "Sign in", headers: { "content-type": "text/html" } }],
  ])("keeps it when %s", async (_condition, reply) => {
    server.handlers["GET /tiles/a"] = reply;
    await readBytes("/tiles/a");

    expect(await readBytes("/tiles/a")).toEqual([1]);
  });

  it("deletes it when the server answers 404", async () => {
    server.handlers["GET /tiles/a"] = { status: 404 };
    await readBytes("/tiles/a");

    expect(await listStoredPaths()).toEqual([]);
  });

  it("keeps it after a 404 when it is pinned", async () => {
    await pinResponses(database, "region-1", ["/tiles/a"]);
    server.handlers["GET /tiles/a"] = { status: 404 };
    await readBytes("/tiles/a");

    expect(await listStoredPaths()).toEqual(["/tiles/a"]);
  });
});

describe("with room for two responses", () => {
  async function readInSequence(...paths: string[]) {
    for (const path of paths) {
      server.handlers[`GET ${path}`] = { body: new Uint8Array(1000) };
      nowMs += HOUR_MS;
      await readBytes(path);
    }
  }

  it("evicts the least recently used response", async () => {
    await readInSequence("/tiles/a", "/tiles/b", "/tiles/a", "/tiles/c");

    expect(await listStoredPaths()).toEqual(["/tiles/a", "/tiles/c"]);
  });

  it("neither evicts nor counts a response that has a pin left", async () => {
    await readInSequence("/tiles/a");
    await pinResponses(database, "region-1", ["/tiles/a"]);
    await pinResponses(database, "region-2", ["/tiles/a"]);
    await unpinResponses(database, "region-1");
    await readInSequence("/tiles/b", "/tiles/c", "/tiles/d");

    expect(await listStoredPaths()).toEqual(["/tiles/a", "/tiles/c", "/tiles/d"]);
  });
});
