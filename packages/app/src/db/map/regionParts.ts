import type { Database, SqlExecutor } from "../database";
import { shrinkFile } from "../shrinkFile";
import { pinResponses, saveResponses, unpinResponses, type StoredResponse } from "./responses";

export interface InstalledPart {
  key: string;
  /** Null for conditions, which no manifest lists. */
  sha256: string | null;
  installedBytes: number;
}

export interface PartContent {
  responses: StoredResponse[];
  /** When false, the responses of the previous version that are absent here stay installed. */
  isComplete: boolean;
}

export async function addRegionParts(database: SqlExecutor, regionId: string, keys: string[]) {
  await database.run(
    "INSERT OR IGNORE INTO region_parts (region_id, key) SELECT ?, value FROM json_each(?)",
    [regionId, JSON.stringify(keys)],
  );
}

export async function retainRegionParts(database: SqlExecutor, regionId: string, keys: string[]) {
  await database.run(
    "DELETE FROM region_parts WHERE region_id = ? AND key NOT IN (SELECT value FROM json_each(?))",
    [regionId, JSON.stringify(keys)],
  );
}

export function listInstalledParts(database: SqlExecutor, regionId: string) {
  return database.getAll<InstalledPart>(
    `SELECT key, sha256, installed_bytes AS installedBytes
     FROM region_parts JOIN installed_parts USING (key) WHERE region_id = ?`,
    [regionId],
  );
}

/** Replaces any other version of the part in one transaction, unless no region needs it any more. */
export function installPart(database: Database, part: InstalledPart, content: PartContent) {
  const { key, sha256, installedBytes } = part;

  return database.runTransaction(async (transaction) => {
    if (!(await transaction.getFirst("SELECT 1 FROM region_parts WHERE key = ?", [key]))) return;

    if (content.isComplete) await releaseResponses(transaction, key);
    const paths = content.responses.map((response) => response.path);
    await saveResponses(transaction, content.responses);
    await pinResponses(transaction, key, paths);
    await transaction.run(
      "INSERT OR REPLACE INTO installed_parts (key, sha256, installed_bytes) VALUES (?, ?, ?)",
      [key, sha256, installedBytes],
    );
  });
}

/** Takes one transaction per part, so that a deletion needs almost no free space. */
export async function deleteUnusedParts(database: Database): Promise<void> {
  const parts = await database.getAll<{ key: string }>("SELECT key FROM unused_parts");
  if (parts.length === 0) return;

  for (const { key } of parts) {
    await database.runTransaction(async (transaction) => {
      // A download that started meanwhile can need the part again.
      const rowCount = await transaction.run(
        "DELETE FROM installed_parts WHERE key IN (SELECT key FROM unused_parts WHERE key = ?)",
        [key],
      );
      if (rowCount > 0) await releaseResponses(transaction, key);
    });
  }
  await shrinkFile(database);
}

/** Unpins the responses of a part, and deletes those that no other part holds. */
async function releaseResponses(transaction: SqlExecutor, key: string): Promise<void> {
  const pins = await transaction.getAll<{ path: string }>(
    "SELECT path FROM response_pins WHERE owner = ?",
    [key],
  );
  if (pins.length === 0) return;

  await unpinResponses(transaction, key);
  await transaction.run(
    `DELETE FROM responses WHERE path IN (SELECT value FROM json_each(?))
       AND path NOT IN (SELECT path FROM response_pins)`,
    [JSON.stringify(pins.map((pin) => pin.path))],
  );
}
