import {
  buildArchive,
  buildRegion,
  CONDITIONS_REQUEST,
  createRegionHarness,
  type RegionHarness,
} from "../../testing/regionHarness";
import { evictResponses } from "../db/map/responses";

const STORED_BODIES = { "/a": "A", "/b": "B", "/forecast": "sunny" };

let harness: RegionHarness;

beforeEach(async () => {
  harness = await createRegionHarness();
  harness.serveParts({ "/a": "A", "/b": "B" });
  await harness.downloadRegion();
});

afterEach(() => harness.database.close());

it("keeps a region whole when the cache is cleared", async () => {
  await evictResponses(harness.database, 0);

  expect(await harness.readBodies()).toEqual(STORED_BODIES);
});

it("keeps a region whole when an overlapping one is deleted", async () => {
  harness.serveParts({ "/b": "B", "/c": "C" });
  await harness.downloadRegion("overlapping");

  await harness.manager.deleteRegion("overlapping");

  expect(await harness.readBodies()).toEqual(STORED_BODIES);
});

it("keeps a new name across a restart", async () => {
  await harness.manager.renameRegion(buildRegion().id, "Holiday");

  const manager = await harness.startManager();

  expect(manager.store.getState().regions).toMatchObject([{ name: "Holiday", state: "ready" }]);
});

describe("an update", () => {
  it("fetches only the changed parts", async () => {
    const [, changedRequest] = harness.serveParts({ "/a": "A", "/b": "changed" });

    await harness.updateRegion();

    expect(harness.listPartRequests()).toEqual([changedRequest]);
  });

  it("replaces changed parts and deletes removed ones", async () => {
    harness.serveParts({ "/b": "changed" });

    await harness.updateRegion();

    expect(await harness.readBodies()).toEqual({ "/b": "changed", "/forecast": "sunny" });
  });

  it("leaves the region usable when it fails", async () => {
    const [request] = harness.serveParts({ "/b": "changed" });
    harness.server.handlers[request!] = { status: 404 };

    await harness.updateRegion();

    expect(harness.getRegions()).toMatchObject([
      { state: "ready", failure: { cause: "notFound" } },
    ]);
    expect(await harness.readBodies()).toEqual(STORED_BODIES);
  });

  it("is not repeated after a restart when the server refused it", async () => {
    harness.server.handlers["GET /regions/pack"] = { status: 403 };
    await harness.updateRegion();

    const manager = await harness.startManager();

    expect(manager.store.getState().regions).toMatchObject([{ state: "ready", failure: null }]);
  });

  it("leaves the region usable when it is cancelled", async () => {
    const [request] = harness.serveParts({ "/b": "changed" });
    harness.server.handlers[request!] = async () => {
      await harness.manager.cancelUpdate(buildRegion().id);
      return { status: 500 };
    };

    await harness.updateRegion();

    expect(harness.getRegions()).toMatchObject([{ state: "ready", failure: null }]);
    expect(await harness.readBodies()).toEqual(STORED_BODIES);
  });
});

describe("refreshConditions", () => {
  async function refreshConditionsAt(time: string, archive: Uint8Array) {
    harness.server.handlers[CONDITIONS_REQUEST] = { body: archive };
    harness.device.now = new Date(`2027-01-15T${time}:00Z`);
    await harness.manager.refreshConditions();
  }

  it("keeps conditions that are younger than three hours", async () => {
    await refreshConditionsAt("14:59", buildArchive({ "/forecast": "storm" }));

    expect(await harness.readBodies()).toMatchObject({ "/forecast": "sunny" });
  });

  it("replaces conditions that are older than three hours", async () => {
    await refreshConditionsAt("15:01", buildArchive({ "/forecast": "storm" }));

    expect(await harness.readBodies()).toMatchObject({ "/forecast": "storm" });
  });

  it("keeps the previous forecast when the weather source has failed", async () => {
    await refreshConditionsAt("15:01", buildArchive({ "/hut": "open" }, false));

    expect(await harness.readBodies()).toMatchObject({ "/forecast": "sunny", "/hut": "open" });
  });

  it("refreshes the next region after one has failed", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    await harness.downloadRegion("sellrain");
    const replies = [{ status: 404 }, { body: buildArchive({ "/forecast": "storm" }) }];
    harness.server.handlers[CONDITIONS_REQUEST] = () => replies.shift()!;
    harness.device.now = new Date("2027-01-15T15:01:00Z");

    await harness.manager.refreshConditions();

    expect(await harness.readBodies()).toMatchObject({ "/forecast": "storm" });
  });

  it("repeats an incomplete refresh", async () => {
    await refreshConditionsAt("15:01", buildArchive({}, false));

    await refreshConditionsAt("15:06", buildArchive({ "/forecast": "storm" }));

    expect(await harness.readBodies()).toMatchObject({ "/forecast": "storm" });
  });
});
