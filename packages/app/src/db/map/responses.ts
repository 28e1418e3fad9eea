import type { SqlExecutor } from "../database";

export interface StoredResponse {
  /** API path with its query string, such as `/tiles/terrain/9/272/179`. */
  path: string;
  /** Null for a 204 response. */
  body: Uint8Array | null;
  etag: string | null;
  /** When the server last sent or confirmed the body. */
  fetchedAtMs: number;
}

export function findResponse(database: SqlExecutor, path: string) {
  return database.getFirst<StoredResponse & { lastUsedAtMs: number }>(
    `SELECT path, body, etag, fetched_at AS fetchedAtMs, last_used_at AS lastUsedAtMs
     FROM responses WHERE path = ?`,
    [path],
  );
}

/** Inserts or replaces a response, keeping its pins. Resolves to the size recorded for it. */
export async function saveResponse(
  database: SqlExecutor,
  { path, body, etag, fetchedAtMs }: StoredResponse,
): Promise<number> {
  // The path is counted so that responses without a body are bounded by the size limit too.
  const sizeBytes = path.length + (body?.byteLength ?? 0);
  await database.run(
    `INSERT INTO responses (path, etag, fetched_at, last_used_at, size_bytes, body)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (path) DO UPDATE SET
       etag = excluded.etag, fetched_at = excluded.fetched_at, last_used_at = excluded.last_used_at,
       size_bytes = excluded.size_bytes, body = excluded.body`,
    [path, etag, fetchedAtMs, fetchedAtMs, sizeBytes, body],
  );
  return sizeBytes;
}

export async function markResponseUsed(database: SqlExecutor, path: string, nowMs: number) {
  await database.run("UPDATE responses SET last_used_at = ? WHERE path = ?", [nowMs, path]);
}

export async function markResponseFresh(database: SqlExecutor, path: string, nowMs: number) {
  await database.run("UPDATE responses SET fetched_at = ? WHERE path = ?", [nowMs, path]);
}

/** Protects a stored response from eviction until every one of its owners has unpinned it. */
export async function pinResponse(database: SqlExecutor, owner: string, path: string) {
  await database.run("INSERT OR IGNORE INTO response_pins (owner, path) VALUES (?, ?)", [
    owner,
    path,
  ]);
}

export async function unpinResponses(database: SqlExecutor, owner: string) {
  await database.run("DELETE FROM response_pins WHERE owner = ?", [owner]);
}

/** Resolves to false when the response is pinned or absent. */
export async function deleteUnpinnedResponse(database: SqlExecutor, path: string) {
  const rowCount = await database.run(
    "DELETE FROM responses WHERE path IN (SELECT path FROM unpinned_responses WHERE path = ?)",
    [path],
  );
  return rowCount > 0;
}

/** Deletes the least recently used unpinned responses until the rest fit in `maxSizeBytes`. */
export async function evictResponses(database: SqlExecutor, maxSizeBytes: number) {
  await database.run(
    `DELETE FROM responses WHERE path IN (
       SELECT path FROM (
         SELECT path, sum(size_bytes) OVER (ORDER BY last_used_at DESC, path DESC) AS total_bytes
         FROM unpinned_responses
       ) WHERE total_bytes > ?
     )`,
    [maxSizeBytes],
  );
}
