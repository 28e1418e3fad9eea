import type { CatalogEntry } from "@toposcope/shared/api";
import { EARTH_RADIUS_M, toDegrees, toRadians, type LatLon } from "@toposcope/shared/geo";
import { listFoldedWords } from "@toposcope/shared/search";

import type { Database, SqlValue } from "../database";
import { updateSearchIndex } from "./searchIndex";

const MAX_RESULT_COUNT = 20;
const MAX_SUGGESTION_COUNT = 10;
/** Exceeds MAX_RESULT_COUNT because several tokens of one entry can match. */
const MAX_CANDIDATE_COUNT = 100;

/** Weights of a result's score, in which importance (0 to 1) has the weight 1. */
const NAME_START_WEIGHT = 0.25;
const WHOLE_NAME_WEIGHT = 0.5;
const PROXIMITY_WEIGHT = 0.35;

/** The distances at which proximity has fallen from 1 to 0.5. */
const SEARCH_HALF_DISTANCE_M = 25_000;
const SUGGESTION_HALF_DISTANCE_M = 6000;
export const SUGGESTION_RADIUS_M = 30_000;

/** Sorts after every character, so it ends the range of the tokens with a given prefix. */
const MAX_CODE_POINT = "\u{10FFFF}";

const HAS_TOKEN_SQL = `
  AND EXISTS (
    SELECT 1 FROM search_tokens AS other
    WHERE other.entry_id = candidate.entry_id AND other.token BETWEEN ? AND ?
  )`;

/**
 * Finds the stored entries in which every word of `query` starts a token, ranked by match,
 * importance and distance from `origin`.
 */
export async function searchStoredEntries(
  database: Database,
  query: string,
  origin: LatLon | null,
): Promise<CatalogEntry[]> {
  const words = listFoldedWords(query);
  if (words.length === 0) return [];

  const proximitySql = origin ? buildProximitySql(origin, SEARCH_HALF_DISTANCE_M) : "0";
  return selectEntries(
    database,
    `SELECT json FROM (
       SELECT entry_id, importance
         + ${NAME_START_WEIGHT} * is_name_start
         + ${WHOLE_NAME_WEIGHT} * (name_length = ?)
         + ${PROXIMITY_WEIGHT} * ${proximitySql} AS score
       FROM search_tokens AS candidate
       WHERE token BETWEEN ? AND ? ${HAS_TOKEN_SQL.repeat(words.length - 1)}
       ORDER BY score DESC LIMIT ${MAX_CANDIDATE_COUNT}
     ) CROSS JOIN catalog_entries ON id = entry_id
     GROUP BY id ORDER BY max(score) DESC, id LIMIT ${MAX_RESULT_COUNT}`,
    [words.join(" ").length, ...words.flatMap((word) => [word, word + MAX_CODE_POINT])],
  );
}

/** Lists the notable stored entries around `origin`, ranked by importance and distance. */
export function listNearbyEntries(database: Database, origin: LatLon): Promise<CatalogEntry[]> {
  const radiusDeg = toArcDeg(SUGGESTION_RADIUS_M);
  return selectEntries(
    database,
    `SELECT json FROM catalog_entries
     WHERE lat BETWEEN ? AND ? AND ${buildSquaredDistanceSql(origin)} <= ?
     ORDER BY importance * ${buildProximitySql(origin, SUGGESTION_HALF_DISTANCE_M)} DESC
     LIMIT ${MAX_SUGGESTION_COUNT}`,
    [origin.lat - radiusDeg, origin.lat + radiusDeg, radiusDeg ** 2],
  );
}

async function selectEntries(database: Database, sql: string, params: SqlValue[]) {
  // A failed write, as on a full disk, leaves the tiles indexed so far searchable.
  await updateSearchIndex(database).catch((error: unknown) =>
    console.warn("Failed to update the search index in map.db", error),
  );
  const rows = await database.getAll<{ json: string }>(sql, params);
  return rows.map((row) => JSON.parse(row.json) as CatalogEntry);
}

function toArcDeg(distanceM: number): number {
  return toDegrees(distanceM / EARTH_RADIUS_M);
}

function buildProximitySql(origin: LatLon, halfDistanceM: number): string {
  return `(1 / (1 + ${buildSquaredDistanceSql(origin)} / ${toArcDeg(halfDistanceM) ** 2}))`;
}

/** Equirectangular, in degrees of arc. SQLite's math functions are a compile-time option. */
function buildSquaredDistanceSql({ lat, lon }: LatLon): string {
  const northSql = `(lat - (${lat}))`;
  const eastSql = `((180 - abs(180 - abs(lon - (${lon})))) * ${Math.cos(toRadians(lat))})`;
  return `(${northSql} * ${northSql} + ${eastSql} * ${eastSql})`;
}
