import type { CatalogEntry } from "@toposcope/shared/api";
import { listSearchTokens } from "@toposcope/shared/search";

import type { Database, SqlExecutor } from "../database";

/**
 * Indexes the catalogue tiles that were stored or replaced since the last call, whichever code
 * stored them. The rows of a deleted tile are removed by their foreign keys.
 */
export async function updateSearchIndex(database: Database): Promise<void> {
  const tiles = await database.getAll<{ path: string }>("SELECT path FROM unindexed_tiles");
  for (const { path } of tiles) {
    await database.runTransaction((transaction) => indexTile(transaction, path));
  }
}

async function indexTile(transaction: SqlExecutor, path: string): Promise<void> {
  const tile = await transaction.getFirst<{ json: string }>(
    "SELECT coalesce(CAST(body AS TEXT), '[]') AS json FROM unindexed_tiles WHERE path = ?",
    [path],
  );
  // A concurrent call has indexed the tile, or it has been evicted.
  if (!tile) return;

  await transaction.run("DELETE FROM catalog_entries WHERE tile_path = ?", [path]);
  // REPLACE takes over an entry that has moved here from another tile.
  await transaction.run(
    `INSERT OR REPLACE INTO catalog_entries (id, tile_path, lat, lon, importance, json)
     SELECT value ->> 'id', ?, value ->> 'lat', value ->> 'lon', value ->> 'importance', value
     FROM json_each(?)`,
    [path, tile.json],
  );
  await insertTokens(transaction, JSON.parse(tile.json) as CatalogEntry[]);
  await transaction.run("INSERT INTO indexed_tiles (path) VALUES (?)", [path]);
}

/** Passes the rows as one JSON parameter, because each statement is a call into native code. */
async function insertTokens(transaction: SqlExecutor, entries: CatalogEntry[]): Promise<void> {
  const rows = entries.flatMap(({ id, name, alternateNames = [] }) =>
    listSearchTokens([name, ...alternateNames]).map((token) => ({ ...token, entryId: id })),
  );
  await transaction.run(
    `INSERT INTO search_tokens (token, entry_id, is_name_start, name_length, lat, lon, importance)
     SELECT value ->> 'text', entry.id, value ->> 'isNameStart', value ->> 'nameLength',
       entry.lat, entry.lon, entry.importance
     FROM json_each(?) CROSS JOIN catalog_entries AS entry ON entry.id = value ->> 'entryId'`,
    [JSON.stringify(rows)],
  );
}
