import { createHash, webcrypto } from "node:crypto";

import { createApiClient, type RegionPart } from "@toposcope/shared/api";
import { zipSync } from "fflate";

import { createHttpClient } from "../src/data/httpClient";
import { openMapDatabase, type DatabaseFiles } from "../src/db/map/mapDatabase";
import type { RegionDefinition } from "../src/db/map/regions";
import { RegionManager } from "../src/regions/regionManager";
import { createFakeServer, TEST_API_URL } from "./fakeServer";
import { createMemoryStorage } from "./memoryStorage";
import { openNodeDatabase } from "./nodeDatabase";

/** The only conditions tile of `buildRegion`'s rectangle. */
export const CONDITIONS_REQUEST = "GET /regions/conditions/10/543/360";

const MEMORY_FILES: DatabaseFiles = {
  openDatabase: () => openNodeDatabase(":memory:"),
  deleteDatabase: () => Promise.resolve(),
};

export function buildRegion(id = "stubai"): RegionDefinition {
  return { id, name: id, bbox: [11.02, 47, 11.04, 47.01], sizeBytes: 1 };
}

export function buildArchive(bodiesByPath: Record<string, string>, isComplete = true): Uint8Array {
  const responses = Object.keys(bodiesByPath).map((path) => ({ path }));
  const files = { ...bodiesByPath, "/index.json": JSON.stringify({ responses, isComplete }) };
  const entries = Object.entries(files).map(
    ([path, body]) => [path.slice(1), Uint8Array.from(Buffer.from(body))] as const,
  );
  return zipSync(Object.fromEntries(entries), { mtime: "2027-01-01" });
}

/** A region manager on real SQLite, with a server whose parts and replies a test sets. */
export async function createRegionHarness(files = MEMORY_FILES) {
  const server = createFakeServer({
    [CONDITIONS_REQUEST]: { body: buildArchive({ "/forecast": "sunny" }) },
  });
  const device = { now: new Date("2027-01-15T12:00:00Z"), freeBytes: 40e9 };
  const database = await openMapDatabase(files);
  const keyValueStorage = createMemoryStorage();

  /** A further call stands for a restart of the app. */
  async function startManager() {
    const manager = new RegionManager({
      api: createApiClient({
        axios: createHttpClient(TEST_API_URL, server.adapter),
        throwOnError: true,
      }),
      mapDatabase: database,
      keyValueStorage,
      clock: { now: () => device.now },
      computeSha256: (bytes) => webcrypto.subtle.digest("SHA-256", bytes),
      getFreeStorageBytes: () => device.freeBytes,
    });
    await manager.loadRegions();
    return manager;
  }
  const manager = await startManager();

  /** Serves one part of 1 MB per response, and returns the parts' keys in `server.handlers`. */
  function serveParts(bodiesByPath: Record<string, string>): string[] {
    const parts = Object.entries(bodiesByPath).map(([path, body]): RegionPart => {
      const archive = buildArchive({ [path]: body });
      const sha256 = createHash("sha256").update(archive).digest("hex");
      server.handlers[`GET /regions/parts/${sha256}`] = { body: archive };
      return { key: path, sha256, sizeBytes: archive.length, installedBytes: 1e6 };
    });
    server.handlers["GET /regions/pack"] = { body: { parts } };
    server.requests.length = 0;
    return parts.map(({ sha256 }) => `GET /regions/parts/${sha256}`);
  }

  return {
    server,
    device,
    database,
    manager,
    startManager,
    serveParts,
    async downloadRegion(id?: string) {
      await manager.addRegion(buildRegion(id));
      await manager.waitUntilIdle();
    },
    async updateRegion() {
      await manager.startDownload(buildRegion());
      await manager.waitUntilIdle();
    },
    getRegions: () => manager.store.getState().regions,
    /** Lists the part requests since the last `serveParts`. */
    listPartRequests: () => server.requests.filter((request) => request.includes("/parts/")),
    async readBodies() {
      const rows = await database.getAll<{ path: string; body: string | null }>(
        "SELECT path, CAST(body AS TEXT) AS body FROM responses",
      );
      return Object.fromEntries(rows.map(({ path, body }) => [path, body]));
    },
  };
}

export type RegionHarness = Awaited<ReturnType<typeof createRegionHarness>>;
