import { mkdtemp, rm, stat, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { openNodeDatabase } from "../../testing/nodeDatabase";
import { buildRegion, createRegionHarness, type RegionHarness } from "../../testing/regionHarness";

let filePath: string;
let harness: RegionHarness;

async function openHarness() {
  harness = await createRegionHarness({
    openDatabase: () => openNodeDatabase(filePath),
    deleteDatabase: () => rm(filePath),
  });
}

async function downloadMegabyte() {
  await openHarness();
  harness.serveParts({ "/large": "x".repeat(1e6) });
  await harness.downloadRegion();
  // Moves every page from the log and the page cache into the file.
  await harness.database.runScript("PRAGMA wal_checkpoint(TRUNCATE); PRAGMA shrink_memory");
}

beforeEach(async () => {
  filePath = path.join(await mkdtemp(path.join(tmpdir(), "toposcope-")), "map.db");
});

afterEach(async () => {
  await harness.database.close();
  await rm(path.dirname(filePath), { recursive: true });
});

it("returns a deleted region's disk space", async () => {
  await downloadMegabyte();

  await harness.manager.deleteRegion(buildRegion().id);

  expect((await stat(filePath)).size + (await stat(`${filePath}-wal`)).size).toBeLessThan(150e3);
});

it("recreates a map.db that is not a database", async () => {
  await writeFile(filePath, "not a database".repeat(100));

  await openHarness();

  expect(await harness.readBodies()).toEqual({});
});

describe("when map.db is found corrupt while open", () => {
  beforeEach(async () => {
    await downloadMegabyte();
    const reload = new Promise((resolve) => harness.manager.store.subscribe(resolve));
    await truncate(filePath, 8192);
    await expect(harness.readBodies()).rejects.toThrow("malformed");
    await reload;
  });

  it("lists its regions as failed", () => {
    expect(harness.getRegions()).toMatchObject([
      { name: "stubai", state: "failed", failure: { cause: "dataLost" } },
    ]);
  });

  it("downloads a region again on retry", async () => {
    await harness.updateRegion();

    expect(harness.getRegions()).toMatchObject([{ state: "ready" }]);
  });
});
