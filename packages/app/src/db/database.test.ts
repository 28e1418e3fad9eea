import { openNodeDatabase } from "../../testing/nodeDatabase";
import type { Database } from "./database";

let database: Database;

beforeEach(async () => {
  database = await openNodeDatabase(":memory:");
  await database.runScript("CREATE TABLE items (name TEXT)");
});

afterEach(() => database.close());

function runFailingTransaction(): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run("INSERT INTO items VALUES (?)", ["inside"]);
    throw new Error("task failed");
  });
}

it("commits a transaction whose task resolves", async () => {
  await database.runTransaction((transaction) =>
    transaction.run("INSERT INTO items VALUES (?)", ["inside"]),
  );

  expect(await database.getAll("SELECT name FROM items")).toEqual([{ name: "inside" }]);
});

it("rolls back a transaction whose task rejects", async () => {
  await expect(runFailingTransaction()).rejects.toThrow("task failed");

  expect(await database.getAll("SELECT name FROM items")).toEqual([]);
});

it("keeps a concurrent write when a transaction rolls back", async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.run("INSERT INTO items VALUES (?)", ["outside"]),
  ]);

  expect(await database.getAll("SELECT name FROM items")).toEqual([{ name: "outside" }]);
});

it("runs concurrent transactions one after the other", async () => {
  const insertRowCount = () =>
    database.runTransaction(async (transaction) => {
      const rows = await transaction.getAll("SELECT name FROM items");
      await transaction.run("INSERT INTO items VALUES (?)", [String(rows.length)]);
    });

  await Promise.all([insertRowCount(), insertRowCount()]);

  expect(await database.getAll("SELECT name FROM items")).toEqual([{ name: "0" }, { name: "1" }]);
});

it("reports a full disk as the cause of a failed transaction", async () => {
  await database.runScript("PRAGMA max_page_count = 2");

  const result = database.runTransaction((transaction) =>
    transaction.run("INSERT INTO items VALUES (?)", ["x".repeat(100_000)]),
  );

  await expect(result).rejects.toThrow("disk is full");
});
