import type { LocalDate } from "@toposcope/shared/api";
import type { LatLon } from "@toposcope/shared/geo";

import type { SqlExecutor, SqlValue } from "../database";

/** One ascent of a peak. `lat`, `lon` and `elevationM` are the summit's. */
export interface ClimbedPeak extends LatLon {
  id: string;
  peakId: string;
  peakName: string;
  elevationM: number | null;
  /** The calendar date of `climbedAt` on the phone, at the time of the climb. */
  date: LocalDate;
  /** ISO 8601 in UTC. */
  climbedAt: string;
  activityId: string | null;
  /** True when a track recorded in the app reached the summit. */
  verified: boolean;
}

type ClimbRow = Omit<ClimbedPeak, "verified"> & { verified: number };

/** Resolves to false, storing nothing, when the activity already has a climb of the peak. */
export async function insertClimb(database: SqlExecutor, climb: ClimbedPeak): Promise<boolean> {
  const { id, peakId, peakName, elevationM, lat, lon, date, climbedAt, activityId } = climb;
  const verified = Number(climb.verified);
  const rowCount = await database.run(
    `INSERT INTO climbs
       (id, peak_id, peak_name, elevation_m, lat, lon, date, climbed_at, activity_id, verified)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (activity_id, peak_id) DO NOTHING`,
    [id, peakId, peakName, elevationM, lat, lon, date, climbedAt, activityId, verified],
  );
  return rowCount > 0;
}

export async function deleteClimb(database: SqlExecutor, id: string): Promise<void> {
  await database.run("DELETE FROM climbs WHERE id = ?", [id]);
}

/** Latest first. */
export function listClimbs(database: SqlExecutor): Promise<ClimbedPeak[]> {
  return selectClimbs(database, "TRUE", []);
}

/** Latest first. */
export function listPeakClimbs(database: SqlExecutor, peakId: string): Promise<ClimbedPeak[]> {
  return selectClimbs(database, "peak_id = ?", [peakId]);
}

async function selectClimbs(database: SqlExecutor, condition: string, params: SqlValue[]) {
  const rows = await database.getAll<ClimbRow>(
    `SELECT id, peak_id AS peakId, peak_name AS peakName, elevation_m AS elevationM, lat, lon,
       date, climbed_at AS climbedAt, activity_id AS activityId, verified
     FROM climbs WHERE ${condition} ORDER BY climbed_at DESC`,
    params,
  );
  return rows.map((row) => ({ ...row, verified: row.verified === 1 }));
}
