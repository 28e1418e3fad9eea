import { createAsyncCache } from "./asyncCache";

const loadOldValue = () => Promise.resolve("old");
const loadNewValue = () => Promise.resolve("new");

it("shares one load between concurrent reads", async () => {
  const getValue = createAsyncCache<string>(2);

  const values = await Promise.all([getValue("a", loadOldValue), getValue("a", loadNewValue)]);

  expect(values).toEqual(["old", "old"]);
});

it("evicts the least recently used entry", async () => {
  const getValue = createAsyncCache<string>(2);

  for (const key of ["a", "b", "a", "c"]) await getValue(key, loadOldValue);

  expect(await getValue("a", loadNewValue)).toBe("old");
  expect(await getValue("b", loadNewValue)).toBe("new");
});

it("retries a load that failed", async () => {
  const getValue = createAsyncCache<string>(2);
  await expect(getValue("a", () => Promise.reject(new Error("offline")))).rejects.toThrow(
    "offline",
  );

  expect(await getValue("a", loadNewValue)).toBe("new");
});
