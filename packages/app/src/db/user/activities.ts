import { createOutline, type Outline } from "@toposcope/shared/route";
import {
  sampleTrack,
  type ActivityType,
  type TrackFix,
  type TrackSample,
  type TrackTotals,
} from "@toposcope/shared/tracking";

import type { Database, SqlExecutor, SqlValue } from "../database";
import { listFixes } from "./fixes";

export const MAX_ACTIVITY_NAME_LENGTH = 60;

/** An activity without its points, which `listFixes` reads. */
export interface Activity extends TrackTotals {
  id: string;
  name: string;
  type: ActivityType;
  state: "recording" | "paused" | "finished";
  /** "mock" is a recording with a fix from a mock location provider. */
  source: "recorded" | "mock" | "imported";
  routeId: string | null;
  /** ISO 8601 in UTC, as is `endedAt`. */
  startedAt: string;
  endedAt: string | null;
  fixCount: number;
  /** The number of leading fixes that have been checked for summits. */
  checkedFixCount: number;
  outline: Outline;
}

type NewActivity = Pick<Activity, "id" | "name" | "type" | "source" | "routeId" | "startedAt">;

export async function insertActivity(database: SqlExecutor, activity: NewActivity): Promise<void> {
  const { id, name, type, source, routeId, startedAt } = activity;
  await database.run(
    `INSERT INTO activities (id, name, type, state, source, route_id, started_at)
     VALUES (?, ?, ?, 'recording', ?, ?, ?)`,
    [id, name, type, source, routeId, startedAt],
  );
}

/** `fixes` is the whole track. Call it inside a transaction. */
export async function finishActivity(
  transaction: SqlExecutor,
  id: string,
  { totals, fixes, endedAt }: { totals: TrackTotals; fixes: TrackFix[]; endedAt: Date },
): Promise<void> {
  const { distanceM, durationS, ascentM, descentM, maxElevationM, liftAscentM, runCount } = totals;
  const samples = sampleTrack(fixes, distanceM);
  const values = [distanceM, durationS, ascentM, descentM, maxElevationM, liftAscentM, runCount];
  await transaction.run(
    `UPDATE activities SET state = 'finished', recording_state = NULL, distance_m = ?,
       duration_s = ?, ascent_m = ?, descent_m = ?, max_elevation_m = ?, lift_ascent_m = ?,
       run_count = ?, outline = ?, fix_count = ?, ended_at = ?
     WHERE id = ?`,
    [...values, JSON.stringify(createOutline(samples)), fixes.length, endedAt.toISOString(), id],
  );
  const sql = "INSERT OR REPLACE INTO track_samples (activity_id, samples) VALUES (?, ?)";
  await transaction.run(sql, [id, JSON.stringify(samples)]);
}

export async function getActivity(database: SqlExecutor, id: string): Promise<Activity | null> {
  const [activity] = await selectActivities(database, "id = ?", [id]);
  return activity ?? null;
}

/** Latest first. */
export function listFinishedActivities(database: SqlExecutor): Promise<Activity[]> {
  return selectActivities(database, "state = 'finished'");
}

export function listUncheckedActivities(database: SqlExecutor): Promise<Activity[]> {
  return selectActivities(database, "checked_fix_count < fix_count");
}

/** Returns a finished activity's track, at the resolution that a map or chart needs. */
export async function getTrackSamples(
  database: SqlExecutor,
  { id, distanceM }: Pick<Activity, "id" | "distanceM">,
): Promise<TrackSample[]> {
  const sql = "SELECT samples FROM track_samples WHERE activity_id = ?";
  const row = await database.getFirst<{ samples: string }>(sql, [id]);
  if (row) return JSON.parse(row.samples) as TrackSample[];
  return sampleTrack(await listFixes(database, id), distanceM);
}

export async function renameActivity(database: SqlExecutor, id: string, name: string) {
  await database.run("UPDATE activities SET name = ? WHERE id = ?", [name, id]);
}

export async function setCheckedFixCount(database: SqlExecutor, id: string, fixCount: number) {
  await database.run("UPDATE activities SET checked_fix_count = ? WHERE id = ?", [fixCount, id]);
}

export async function resetCheckedFixCounts(database: SqlExecutor, startedSince: Date) {
  const sql = "UPDATE activities SET checked_fix_count = 0 WHERE started_at >= ?";
  await database.run(sql, [startedSince.toISOString()]);
}

/** Also deletes the activity's fixes and unverified climbs. Its verified climbs stay, unlinked. */
export function deleteActivity(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run("DELETE FROM climbs WHERE activity_id = ? AND NOT verified", [id]);
    await transaction.run("UPDATE climbs SET activity_id = NULL WHERE activity_id = ?", [id]);
    await transaction.run("DELETE FROM activities WHERE id = ?", [id]);
  });
}

async function selectActivities(database: SqlExecutor, condition: string, params: SqlValue[] = []) {
  const rows = await database.getAll<Omit<Activity, "outline"> & { outline: string }>(
    `SELECT id, name, type, state, source, route_id AS routeId, started_at AS startedAt,
       ended_at AS endedAt, distance_m AS distanceM, duration_s AS durationS, ascent_m AS ascentM,
       descent_m AS descentM, max_elevation_m AS maxElevationM, lift_ascent_m AS liftAscentM,
       run_count AS runCount, fix_count AS fixCount, checked_fix_count AS checkedFixCount, outline
     FROM activities WHERE ${condition} ORDER BY started_at DESC`,
    params,
  );
  return rows.map((row): Activity => ({ ...row, outline: JSON.parse(row.outline) as Outline }));
}
