import type { TrackFix } from "@toposcope/shared/tracking";

import type { SqlExecutor } from "../database";

/** Each statement and parameter crosses the native bridge, so rows are bound as one JSON text. */
const INSERT_BATCH_SIZE = 5000;
const NO_LIMIT = -1;

export async function insertFixes(
  database: SqlExecutor,
  activityId: string,
  firstIndex: number,
  fixes: TrackFix[],
): Promise<void> {
  for (let offset = 0; offset < fixes.length; offset += INSERT_BATCH_SIZE) {
    const rows = fixes
      .slice(offset, offset + INSERT_BATCH_SIZE)
      .map(({ segmentIndex, t, lat, lon, ele, acc }) => [
        segmentIndex,
        Math.round(t),
        lat,
        lon,
        ele,
        acc,
      ]);
    await database.run(
      `INSERT INTO fixes
         (activity_id, fix_index, segment_index, time_ms, lat, lon, elevation_m, accuracy_m)
       SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
       FROM json_each(?)`,
      [activityId, firstIndex + offset, JSON.stringify(rows)],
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
