import type { SqlExecutor } from "../db/database";
import { evictResponses } from "../db/map/responses";
import { shrinkFile } from "../db/shrinkFile";
import type { AppData } from "./appData";

/** Sizes in bytes. */
export interface StorageUsage {
  offlineRegions: number;
  mapCache: number;
  userData: number;
}

export async function measureStorageUsage(appData: AppData): Promise<StorageUsage> {
  const { mapDatabase, userDatabase } = appData;
  const [offlineRegions, mapCache, userData] = await Promise.all([
    queryBytes(
      mapDatabase,
      `SELECT sum(size_bytes) AS byteCount FROM responses
       WHERE path IN (SELECT path FROM response_pins)`,
    ),
    queryBytes(mapDatabase, "SELECT sum(size_bytes) AS byteCount FROM unpinned_responses"),
    queryBytes(
      userDatabase,
      "SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size",
    ),
  ]);
  return { offlineRegions, mapCache, userData };
}

/** Deletes the map data that no offline region holds. */
export async function clearMapCache({ mapDatabase }: AppData): Promise<void> {
  await evictResponses(mapDatabase, 0);
  await shrinkFile(mapDatabase);
}

async function queryBytes(database: SqlExecutor, sql: string): Promise<number> {
  return (await database.getFirst<{ byteCount: number | null }>(sql))?.byteCount ?? 0;
}
