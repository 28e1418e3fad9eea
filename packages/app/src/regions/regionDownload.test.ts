import { AxiosError } from "axios";

import type { FakeReply } from "../../testing/fakeServer";
import {
  buildArchive,
  buildRegion,
  createRegionHarness,
  type RegionHarness,
} from "../../testing/regionHarness";

const FIVE_BODIES = { "/a": "A", "/b": "B", "/c": "C", "/d": "D", "/e": "E" };

let harness: RegionHarness;

beforeEach(async () => {
  harness = await createRegionHarness();
});

afterEach(() => harness.database.close());

/** Answers the next request with `reply`, and later ones as before. */
function replyOnce(request: string, reply: FakeReply) {
  const { handlers } = harness.server;
  const laterReply = handlers[request]!;
  handlers[request] = () => {
    handlers[request] = laterReply;
    return reply;
  };
}

async function loseConnectionAt40Percent() {
  for (const request of harness.serveParts(FIVE_BODIES).slice(2)) {
    harness.server.handlers[request] = () =>
      Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK));
  }
  await harness.downloadRegion();
}

describe("a download", () => {
  it("stores the parts, their 204 responses and the conditions", async () => {
    harness.serveParts({ "/a": "A", "/empty": "" });

    await harness.downloadRegion();

    expect(await harness.readBodies()).toEqual({ "/a": "A", "/empty": null, "/forecast": "sunny" });
  });

  it("waits until the server has built the parts", async () => {
    harness.serveParts({ "/a": "A" });
    replyOnce("GET /regions/pack", { status: 202, body: { builtPartCount: 0, partCount: 1 } });

    await harness.downloadRegion();

    expect(harness.getRegions()).toMatchObject([{ state: "ready", progress: 1, sizeBytes: 1e6 }]);
  });

  it("fetches a part again when its checksum differs", async () => {
    const [request] = harness.serveParts({ "/a": "A" });
    replyOnce(request!, { body: buildArchive({ "/a": "corrupt" }) });

    await harness.downloadRegion();

    expect(await harness.readBodies()).toMatchObject({ "/a": "A" });
  });

  it("fetches a part again after a 503", async () => {
    const [request] = harness.serveParts({ "/a": "A" });
    replyOnce(request!, { status: 503 });

    await harness.downloadRegion();

    expect(await harness.readBodies()).toMatchObject({ "/a": "A" });
  });

  it("fails when a part stays corrupt", async () => {
    const [request] = harness.serveParts({ "/a": "A" });
    harness.server.handlers[request!] = { body: buildArchive({ "/a": "corrupt" }) };

    await harness.downloadRegion();

    expect(harness.getRegions()).toMatchObject([
      { state: "failed", failure: { cause: "corruptPart" } },
    ]);
  });

  it("fetches no part that another region has installed", async () => {
    harness.serveParts({ "/a": "A" });
    await harness.downloadRegion("first");
    const [, newRequest] = harness.serveParts({ "/a": "A", "/b": "B" });

    await harness.downloadRegion("second");

    expect(harness.listPartRequests()).toEqual([newRequest]);
  });

  it("leaves no data when it is cancelled", async () => {
    const lastRequest = harness.serveParts(FIVE_BODIES)[4]!;
    harness.server.handlers[lastRequest] = async () => {
      await harness.manager.deleteRegion(buildRegion().id);
      return { body: buildArchive({ "/e": "E" }) };
    };

    await harness.downloadRegion();

    expect(await harness.readBodies()).toEqual({});
  });
});

describe("a download that lost its connection at 40%", () => {
  beforeEach(loseConnectionAt40Percent);

  it("keeps its progress and total", () => {
    expect(harness.getRegions()).toMatchObject([
      { state: "failed", progress: 0.4, sizeBytes: 5e6 },
    ]);
  });

  it("resumes with only the missing parts", async () => {
    const requests = harness.serveParts(FIVE_BODIES);

    harness.manager.resumeDownloads();
    await harness.manager.waitUntilIdle();

    expect(harness.listPartRequests()).toEqual(requests.slice(2));
  });

  it("counts on from 40%", async () => {
    harness.serveParts(FIVE_BODIES);
    const progressValues = new Set<number>();
    harness.manager.store.subscribe(({ regions }) => progressValues.add(regions![0]!.progress));

    harness.manager.resumeDownloads();
    await harness.manager.waitUntilIdle();

    expect([...progressValues]).toEqual([0.4, 0.6, 0.8, 1]);
  });

  it("completes after a restart", async () => {
    harness.serveParts(FIVE_BODIES);

    const manager = await harness.startManager();
    await manager.waitUntilIdle();

    expect(manager.store.getState().regions).toMatchObject([{ state: "ready", sizeBytes: 5e6 }]);
  });
});

describe("low storage", () => {
  it("refuses a download with the shortfall, rounded up", async () => {
    harness.serveParts(FIVE_BODIES);
    harness.device.freeBytes = 2.9e6;

    await harness.downloadRegion();

    expect(harness.getRegions()).toMatchObject([
      { progress: 0, failure: { cause: "storageFull", shortfallMb: 5 } },
    ]);
  });

  it("refuses a download whose parts fit only without their overhead", async () => {
    harness.serveParts(FIVE_BODIES);
    harness.device.freeBytes = 7e6;

    await harness.downloadRegion();

    expect(harness.getRegions()).toMatchObject([{ failure: { shortfallMb: 1 } }]);
  });

  describe("when the disk fills during a download", () => {
    beforeEach(async () => {
      harness.serveParts({ "/a": "A", "/large": "x".repeat(1e6) });
      await harness.database.runScript("PRAGMA max_page_count = 100");
      await harness.downloadRegion();
    });

    it("fails the region", () => {
      expect(harness.getRegions()).toMatchObject([
        { state: "failed", failure: { cause: "storageFull" } },
      ]);
    });

    it("leaves only data that deleting the region removes", async () => {
      await harness.manager.deleteRegion(buildRegion().id);

      expect(await harness.readBodies()).toEqual({});
    });
  });
});
