import type { Flyover, FlyoverRequest } from "@toposcope/shared/api";
import type { FlyoverSource } from "@toposcope/shared/flyover";

import type { SqlExecutor } from "../database";

/** Exactly one of the two is set. */
export interface FlyoverSubjectId {
  routeId?: string;
  activityId?: string;
}

export interface ExportOwner extends FlyoverSubjectId {
  userId: string;
  /** Changes with whatever the video shows, so that an edited route gets a new video. */
  revision: string;
}

export interface ExportState {
  /** "waiting" has not reached the server. */
  status: "waiting" | Flyover["status"];
  progress: number;
  failureCode: string | null;
  expiresAt: string | null;
}

export interface FlyoverExport extends ExportState {
  id: string;
  title: string;
}

/** A request whose camera path is planned from `source` when it is sent. */
export interface UnplannedRequest extends Omit<FlyoverRequest, "path"> {
  source: FlyoverSource;
}

export interface UnfinishedExport {
  id: string;
  title: string;
  /** Null once the server has it. */
  request: UnplannedRequest | FlyoverRequest | null;
}

/** Replaces the subject's previous export. */
export async function insertExport(
  database: SqlExecutor,
  owner: ExportOwner,
  request: UnplannedRequest,
): Promise<void> {
  const { userId, routeId = null, activityId = null, revision } = owner;
  await database.run(
    `INSERT OR REPLACE INTO flyover_exports
       (id, user_id, route_id, activity_id, title, revision, status, progress, request)
     VALUES (?, ?, ?, ?, ?, ?, 'waiting', 0, ?)`,
    [request.id, userId, routeId, activityId, request.title, revision, JSON.stringify(request)],
  );
}

/** Resolves to null when there is no export, or it has expired. */
export function findExport(
  database: SqlExecutor,
  owner: ExportOwner,
  now: Date,
): Promise<FlyoverExport | null> {
  const { userId, routeId = null, activityId = null, revision } = owner;
  return database.getFirst<FlyoverExport>(
    `SELECT id, title, status, progress, failure_code AS failureCode, expires_at AS expiresAt
     FROM flyover_exports
     WHERE user_id = ? AND (route_id = ? OR activity_id = ?) AND revision = ?
       AND (expires_at IS NULL OR expires_at > ?)`,
    [userId, routeId, activityId, revision, now.toISOString()],
  );
}

export async function listUnfinishedExports(
  database: SqlExecutor,
  userId: string,
): Promise<UnfinishedExport[]> {
  const rows = await database.getAll<{ id: string; title: string; request: string | null }>(
    `SELECT id, title, request FROM flyover_exports
     WHERE user_id = ? AND status NOT IN ('ready', 'failed') ORDER BY rowid`,
    [userId],
  );
  return rows.map(({ request, ...row }) => ({
    ...row,
    request: request === null ? null : (JSON.parse(request) as UnfinishedExport["request"]),
  }));
}

export async function savePlannedRequest(
  database: SqlExecutor,
  request: FlyoverRequest,
): Promise<void> {
  await database.run("UPDATE flyover_exports SET request = ? WHERE id = ?", [
    JSON.stringify(request),
    request.id,
  ]);
}

export async function saveExportState(
  database: SqlExecutor,
  id: string,
  state: ExportState,
): Promise<void> {
  const { status, progress, failureCode, expiresAt } = state;
  await database.run(
    `UPDATE flyover_exports
     SET status = ?, progress = ?, failure_code = ?, expires_at = ?, request = iif(? = 'waiting', request, NULL)
     WHERE id = ?`,
    [status, progress, failureCode, expiresAt, status, id],
  );
}

export async function deleteExport(database: SqlExecutor, id: string): Promise<void> {
  await database.run("DELETE FROM flyover_exports WHERE id = ?", [id]);
}
