import type { SqlExecutor } from "../db/database";
import { insertRegion, listRegions, type RegionDefinition } from "../db/map/regions";
import type { KeyValueStorage } from "../services/keyValueStorage";

const BACKUP_KEY = "toposcope.regions";

/** Copies the regions' names and rectangles to a store that outlives a corrupt map.db. */
export async function backUpRegions(database: SqlExecutor, storage: KeyValueStorage) {
  const definitions = (await listRegions(database)).map(
    ({ id, name, bbox, sizeBytes }): RegionDefinition => ({ id, name, bbox, sizeBytes }),
  );
  await storage.setItem(BACKUP_KEY, JSON.stringify(definitions));
}

/** Adds the regions that map.db has lost, without their data. */
export async function restoreRegions(database: SqlExecutor, storage: KeyValueStorage) {
  const definitions = JSON.parse((await storage.getItem(BACKUP_KEY)) ?? "[]") as RegionDefinition[];
  for (const definition of definitions) {
    await insertRegion(database, { ...definition, isQueued: false });
  }
}
