import type { TrackFix } from "@toposcope/shared/tracking";

import type { SqlExecutor } from "../database";

/** Each statement crosses the native bridge, so an import inserts many rows at once. */
const INSERT_BATCH_SIZE = 500;
const NO_LIMIT = -1;

export async function insertFixes(
  database: SqlExecutor,
  activityId: string,
  firstIndex: number,
  fixes: TrackFix[],
): Promise<void> {
  const rows = fixes.map(({ segmentIndex, t, lat, lon, ele, acc }, offset) => {
    return [activityId, firstIndex + offset, segmentIndex, Math.round(t), lat, lon, ele, acc];
  });
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    await database.run(
      `INSERT INTO fixes
         (activity_id, fix_index, segment_index, time_ms, lat, lon, elevation_m, accuracy_m)
       VALUES ${batch.map(() => "(?, ?, ?, ?, ?, ?, ?, ?)").join(", ")}`,
      batch.flat(),
    );
  }
}

/** In recording order. */
export function listFixes(
  database: SqlExecutor,
  activityId: string,
  { firstIndex = 0, limit = NO_LIMIT } = {},
): Promise<TrackFix[]> {
  return database.getAll<TrackFix>(
    `SELECT lat, lon, elevation_m AS ele, time_ms AS t, accuracy_m AS acc,
       segment_index AS segmentIndex
     FROM fixes WHERE activity_id = ? AND fix_index >= ? ORDER BY fix_index LIMIT ?`,
    [activityId, firstIndex, limit],
  );
}
