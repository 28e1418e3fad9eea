import type { SqlExecutor } from "../database";
import type { ClimbedPeak } from "./climbs";

export interface UnsyncedClimb extends Pick<
  ClimbedPeak,
  "id" | "peakId" | "peakName" | "climbedAt" | "activityId"
> {
  /** Null for a climb that was made signed out, until the next sign-in. */
  userId: string | null;
}

export async function insertSignOut(database: SqlExecutor, userId: string, time: Date) {
  const sql = "INSERT INTO sign_outs (user_id, signed_out_at) VALUES (?, ?)";
  await database.run(sql, [userId, time.toISOString()]);
}

/**
 * Gives each new verified climb to the account that was signed in at its time, else to the next
 * one. A climb can be verified days later, so the current account alone does not decide.
 */
export async function assignClimbOwners(database: SqlExecutor, currentUserId: string | null) {
  await database.run(
    `UPDATE climbs SET user_id = coalesce(
       (SELECT sign_outs.user_id FROM sign_outs
        WHERE signed_out_at >= climbed_at ORDER BY signed_out_at LIMIT 1),
       ?)
     WHERE verified AND user_id IS NULL`,
    [currentUserId],
  );
}

/** Earliest first. */
export function listUnsyncedClimbs(database: SqlExecutor): Promise<UnsyncedClimb[]> {
  return database.getAll<UnsyncedClimb>(
    `SELECT id, peak_id AS peakId, peak_name AS peakName, climbed_at AS climbedAt,
       activity_id AS activityId, user_id AS userId
     FROM climbs WHERE verified AND NOT is_settled ORDER BY climbed_at, id`,
  );
}

export async function markClimbSettled(database: SqlExecutor, id: string) {
  await database.run("UPDATE climbs SET is_settled = TRUE WHERE id = ?", [id]);
}
