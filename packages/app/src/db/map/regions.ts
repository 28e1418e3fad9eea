import type { Bbox } from "@toposcope/shared/geo";

import type { SqlExecutor } from "../database";

export interface RegionDefinition {
  id: string;
  name: string;
  bbox: Bbox;
  /** The server's estimate, until a manifest gives the exact size. */
  sizeBytes: number;
}

export interface RegionRecord extends RegionDefinition {
  /** True from the request of a download or update until it completes or is cancelled. */
  isQueued: boolean;
  installedBytes: number;
  /** When a download or update last completed. The region works offline once this is set. */
  updatedAt: string | null;
  /** When the forecasts, snow depths, huts and lifts were last stored in full. */
  conditionsUpdatedAt: string | null;
}

type RegionRow = Omit<RegionRecord, "bbox" | "isQueued"> & { bbox: string; isQueued: number };

/** Lists the regions in the order of their creation. */
export async function listRegions(database: SqlExecutor): Promise<RegionRecord[]> {
  const rows = await database.getAll<RegionRow>(
    `SELECT id, name, bbox, size_bytes AS sizeBytes, is_queued AS isQueued, updated_at AS updatedAt,
       conditions_updated_at AS conditionsUpdatedAt,
       (SELECT coalesce(sum(installed_bytes), 0) FROM region_parts JOIN installed_parts USING (key)
        WHERE region_id = regions.id) AS installedBytes
     FROM regions ORDER BY rowid`,
  );
  return rows.map((row) => ({
    ...row,
    bbox: JSON.parse(row.bbox) as Bbox,
    isQueued: row.isQueued === 1,
  }));
}

/** Leaves an existing region with the same id unchanged. */
export async function insertRegion(
  database: SqlExecutor,
  { id, name, bbox, sizeBytes, isQueued }: RegionDefinition & { isQueued: boolean },
) {
  await database.run(
    "INSERT OR IGNORE INTO regions (id, name, bbox, size_bytes, is_queued) VALUES (?, ?, ?, ?, ?)",
    [id, name, JSON.stringify(bbox), sizeBytes, Number(isQueued)],
  );
}

export async function setRegionName(database: SqlExecutor, id: string, name: string) {
  await database.run("UPDATE regions SET name = ? WHERE id = ?", [name, id]);
}

export async function setRegionQueued(database: SqlExecutor, id: string, isQueued: boolean) {
  await database.run("UPDATE regions SET is_queued = ? WHERE id = ?", [Number(isQueued), id]);
}

export async function setRegionSize(database: SqlExecutor, id: string, sizeBytes: number) {
  await database.run("UPDATE regions SET size_bytes = ? WHERE id = ?", [sizeBytes, id]);
}

export async function markRegionReady(database: SqlExecutor, id: string, now: Date) {
  await database.run("UPDATE regions SET is_queued = 0, updated_at = ? WHERE id = ?", [
    now.toISOString(),
    id,
  ]);
}

export async function markConditionsUpdated(database: SqlExecutor, id: string, now: Date) {
  await database.run("UPDATE regions SET conditions_updated_at = ? WHERE id = ?", [
    now.toISOString(),
    id,
  ]);
}

export async function deleteRegionRecord(database: SqlExecutor, id: string) {
  await database.run("DELETE FROM regions WHERE id = ?", [id]);
}
