import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { openNodeDatabase } from "../../testing/nodeDatabase";
import { openMigratedDatabase } from "./schema";

const CREATE_ITEMS = "CREATE TABLE items (name TEXT)";
const INSERT_ITEM = "INSERT INTO items VALUES ('first')";

let fileName: string;

beforeEach(() => {
  fileName = path.join(mkdtempSync(path.join(tmpdir(), "toposcope-")), "test.db");
});

afterEach(() => rmSync(path.dirname(fileName), { recursive: true }));

async function migrateAndListItems(migrations: string[]) {
  const database = await openMigratedDatabase(openNodeDatabase, {
    fileName,
    synchronous: "NORMAL",
    migrations,
  });
  const items = await database.getAll("SELECT name FROM items");
  await database.close();
  return items;
}

it("applies only the migrations that a file lacks", async () => {
  await migrateAndListItems([CREATE_ITEMS]);

  expect(await migrateAndListItems([CREATE_ITEMS, INSERT_ITEM])).toEqual([{ name: "first" }]);
});

it("rolls back every statement of a failed migration", async () => {
  await expect(migrateAndListItems([CREATE_ITEMS, `${INSERT_ITEM}; INVALID`])).rejects.toThrow();

  expect(await migrateAndListItems([CREATE_ITEMS])).toEqual([]);
});

it("refuses a file from a newer release without modifying it", async () => {
  await migrateAndListItems([CREATE_ITEMS, INSERT_ITEM]);
  const originalContent = readFileSync(fileName, "hex");

  await expect(migrateAndListItems([CREATE_ITEMS])).rejects.toThrow(
    "has schema version 2; this release supports 1",
  );
  expect(readFileSync(fileName, "hex")).toBe(originalContent);
});

it("returns the disk space of deleted rows", async () => {
  await migrateAndListItems([
    CREATE_ITEMS,
    "INSERT INTO items VALUES (zeroblob(1000000))",
    "DELETE FROM items",
  ]);

  expect(statSync(fileName).size).toBeLessThan(20_000);
});
