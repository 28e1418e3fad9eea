import { getCoverage, listPeaks } from "@toposcope/shared/api";

import { buildServices } from "../../testing/buildServices";
import { createFakeServer, type FakeServer } from "../../testing/fakeServer";
import { openAppData, type AppData } from "./appData";
import { getFetchedAt } from "./cachedApi";
import { getErrorCause } from "./errorCause";

let server: FakeServer;
let appData: AppData;

beforeEach(async () => {
  server = createFakeServer({
    "GET /coverage": { body: { firstView: null, attributions: ["© Österreich"] } },
  });
  appData = await openAppData(buildServices({ httpAdapter: server.adapter }));
});

afterEach(() => appData.close());

it("names EXPO_PUBLIC_API_URL when apiUrl is empty", async () => {
  await expect(openAppData(buildServices({ apiUrl: "" }))).rejects.toThrow("EXPO_PUBLIC_API_URL");
});

it("removes the trailing slashes of apiUrl", async () => {
  const { apiUrl, close } = await openAppData(buildServices({ apiUrl: "https://api.test/v1//" }));
  await close();

  expect(apiUrl).toBe("https://api.test/v1");
});

it("sends requests of api with the base URL and a 10 s timeout", async () => {
  const { config } = await getCoverage({ client: appData.api });

  expect(config).toMatchObject({ url: "https://api.test/coverage", timeout: 10_000 });
});

it("answers cachedApi from map.db when the server is unreachable", async () => {
  await getCoverage({ client: appData.cachedApi });
  await appData.responseCache.waitUntilIdle();
  server.isReachable = false;

  const response = await getCoverage({ client: appData.cachedApi });

  expect(response.data.attributions).toEqual(["© Österreich"]);
  expect(getFetchedAt(response)).toBe("2027-01-15T12:00:00.000Z");
});

it("caches each query string separately", async () => {
  server.handlers["GET /peaks"] = { body: [] };

  await listPeaks({ client: appData.cachedApi, query: { bbox: [0, 0, 1, 1] } });
  await listPeaks({ client: appData.cachedApi, query: { bbox: [0, 0, 2, 2] } });

  expect(server.requests).toHaveLength(2);
});

it("reads a tile by kind and address", async () => {
  server.handlers["GET /tiles/terrain/9/272/179"] = { body: Uint8Array.of(7, 8) };

  expect(await appData.readTile("terrain", { z: 9, x: 272, y: 179 })).toEqual(Uint8Array.of(7, 8));
});

it("lists the catalogue entries in a bbox across the antimeridian by importance", async () => {
  server.handlers["GET /tiles/catalog/9/511/255"] = {
    body: [
      { id: "outside", lat: 0.2, lon: 179.4, importance: 1 },
      { id: "minor", lat: 0.2, lon: 179.9, importance: 0.1 },
    ],
  };
  server.handlers["GET /tiles/catalog/9/0/255"] = {
    body: [{ id: "major", lat: 0.2, lon: -179.9, importance: 0.9 }],
  };

  const entries = await appData.readCatalog([179.8, 0.1, -179.8, 0.3]);

  expect(entries.map((entry) => entry.id)).toEqual(["major", "minor"]);
});

it.each([
  [404, "notFound"],
  [429, "rateLimited"],
  [503, "server"],
])("classifies status %d as %s", async (status, expected) => {
  server.handlers["GET /coverage"] = { status };

  expect(await getCoverage({ client: appData.cachedApi }).catch(getErrorCause)).toBe(expected);
});
