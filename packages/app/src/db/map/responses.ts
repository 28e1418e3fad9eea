import type { SqlExecutor } from "../database";

const MAX_INSERT_ROW_COUNT = 100;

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

/** The path is counted so that responses without a body are bounded by the size limit too. */
function getSizeBytes({ path, body }: StoredResponse): number {
  return path.length + (body?.byteLength ?? 0);
}

/** Inserts or replaces a response, keeping its pins. Resolves to the size recorded for it. */
export async function saveResponse(
  database: SqlExecutor,
  response: StoredResponse,
): Promise<number> {
  await saveResponses(database, [response]);
  return getSizeBytes(response);
}

/** Writes many rows per statement, because each statement is a call into native code. */
export async function saveResponses(database: SqlExecutor, responses: StoredResponse[]) {
  for (let start = 0; start < responses.length; start += MAX_INSERT_ROW_COUNT) {
    const rows = responses.slice(start, start + MAX_INSERT_ROW_COUNT).map((response) => {
      const { path, etag, fetchedAtMs, body } = response;
      return [path, etag, fetchedAtMs, fetchedAtMs, getSizeBytes(response), body];
    });
    await database.run(
      `INSERT INTO responses (path, etag, fetched_at, last_used_at, size_bytes, body)
       VALUES ${rows.map(() => "(?, ?, ?, ?, ?, ?)").join()}
       ON CONFLICT (path) DO UPDATE SET
         etag = excluded.etag, fetched_at = excluded.fetched_at, last_used_at = excluded.last_used_at,
         size_bytes = excluded.size_bytes, body = excluded.body`,
      rows.flat(),
    );
  }
}

export async function markResponseUsed(database: SqlExecutor, path: string, nowMs: number) {
  await database.run("UPDATE responses SET last_used_at = ? WHERE path = ?", [nowMs, path]);
}

export async function markResponseFresh(database: SqlExecutor, path: string, nowMs: number) {
  await database.run("UPDATE responses SET fetched_at = ? WHERE path = ?", [nowMs, path]);
}

/** Protects stored responses from eviction until every one of their owners has unpinned them. */
export async function pinResponses(database: SqlExecutor, owner: string, paths: string[]) {
  await database.run(
    "INSERT OR IGNORE INTO response_pins (owner, path) SELECT ?, value FROM json_each(?)",
    [owner, JSON.stringify(paths)],
  );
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
