import type { CatalogEntry } from "@toposcope/shared/api";
import type { LatLon } from "@toposcope/shared/geo";

import { openNodeDatabase } from "../../../testing/nodeDatabase";
import type { Database } from "../database";
import { openMigratedDatabase } from "../schema";
import { MAP_SCHEMA } from "./mapSchema";
import { evictResponses, saveResponse } from "./responses";
import { updateSearchIndex } from "./searchIndex";
import { listNearbyEntries, searchStoredEntries } from "./searchQueries";

const ORIGIN = { lat: 47, lon: 11 };

type EntryFields = Partial<CatalogEntry> & { name: string };

let database: Database;

async function saveTile(entryFields: EntryFields[], path = "/tiles/catalog/9/271/180") {
  const defaults = { kind: "peak", elevationM: 2000, importance: 0.5, ...ORIGIN };
  const entries = entryFields.map((fields) => ({ id: fields.name, ...defaults, ...fields }));
  const body = Buffer.from(JSON.stringify(entries));
  await saveResponse(database, { path, body, etag: null, fetchedAtMs: 0 });
}

async function searchNames(query: string, origin: LatLon | null = ORIGIN) {
  return (await searchStoredEntries(database, query, origin)).map((entry) => entry.name);
}

beforeEach(async () => {
  database = await openMigratedDatabase(() => openNodeDatabase(":memory:"), MAP_SCHEMA);
});

afterEach(() => database.close());

describe("matching", () => {
  beforeEach(() =>
    saveTile([
      { name: "Mönch" },
      { name: "Großglockner" },
      { name: "Pfeishütte" },
      { name: "Große Seekarspitze" },
      { name: "Matterhorn", alternateNames: ["Monte Cervino", "Mont Cervin"] },
      { name: "富士山" },
    ]),
  );

  it.each([
    ["monch", "Mönch"],
    ["moench", "Mönch"],
    ["grossglockner", "Großglockner"],
    ["seekar", "Große Seekarspitze"],
    ["seek gr", "Große Seekarspitze"],
    ["Pfeis Hütte", "Pfeishütte"],
    ["cervin", "Matterhorn"],
    ["富", "富士山"],
  ])("finds with %s only %s", async (query, expectedName) => {
    expect(await searchNames(query)).toEqual([expectedName]);
  });

  it.each(["", "%", "' OR 1=1 --", "grosse monch"])("finds nothing with %j", async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });

  it("searches without an origin", async () => {
    expect(await searchNames("monch", null)).toEqual(["Mönch"]);
  });
});

describe("ranking", () => {
  it("ranks a whole name above a more important prefix match", async () => {
    await saveTile([{ name: "Serleskamm", importance: 0.7 }, { name: "Serles" }]);

    expect(await searchNames("serles")).toEqual(["Serles", "Serleskamm"]);
  });

  it("ranks the start of a name above a later word", async () => {
    await saveTile([{ name: "Kleine Serles" }, { name: "Serleskamm" }]);

    expect(await searchNames("serl")).toEqual(["Serleskamm", "Kleine Serles"]);
  });

  it("ranks equal matches by importance", async () => {
    await saveTile([{ name: "Rotkopf" }, { name: "Rotwand", importance: 0.6 }]);

    expect(await searchNames("rot")).toEqual(["Rotwand", "Rotkopf"]);
  });

  it("ranks equal matches by distance across the antimeridian", async () => {
    await saveTile([
      { name: "Rotkopf", lon: -179 },
      { name: "Rotwand", lon: 179.9 },
    ]);

    expect(await searchNames("rot", { lat: 47, lon: -179.9 })).toEqual(["Rotwand", "Rotkopf"]);
  });

  it("suggests only entries within 30 km", async () => {
    await saveTile([
      { name: "Near", lon: 11.3 },
      { name: "Far", lon: 11.5, importance: 1 },
    ]);

    expect(await listNearbyEntries(database, ORIGIN)).toMatchObject([{ name: "Near" }]);
  });
});

describe("index maintenance", () => {
  beforeEach(async () => {
    await saveTile([{ name: "Rotkopf" }]);
    await updateSearchIndex(database);
  });

  it("replaces the entries of a replaced tile", async () => {
    await saveTile([{ name: "Rotwand" }]);

    expect(await searchNames("rot")).toEqual(["Rotwand"]);
  });

  it("lists an entry once after it moves to another tile", async () => {
    await saveTile([{ name: "Rotkopf" }], "/tiles/catalog/9/272/180");

    expect(await searchNames("rot")).toEqual(["Rotkopf"]);
  });

  it("answers concurrent searches of a new tile", async () => {
    await saveTile([{ name: "Serles" }]);

    const results = await Promise.all([searchNames("se"), searchNames("ser")]);

    expect(results).toEqual([["Serles"], ["Serles"]]);
  });

  it("deletes the tokens of an evicted tile", async () => {
    await evictResponses(database, 0);

    expect(await database.getAll("SELECT token FROM search_tokens")).toEqual([]);
  });
});
