import { buildDatedFileName, GPX_MIME_TYPE } from "@toposcope/shared/gpx";
import { getImportedTotals, writeTrackGpx, type ImportedTrack } from "@toposcope/shared/tracking";

import type { Database } from "../db/database";
import {
  finishActivity,
  insertActivity,
  MAX_ACTIVITY_NAME_LENGTH,
  type Activity,
} from "../db/user/activities";
import { insertFixes, listFixes } from "../db/user/fixes";

export async function exportActivity(
  database: Database,
  { id, name, startedAt }: Pick<Activity, "id" | "name" | "startedAt">,
) {
  return {
    fileName: buildDatedFileName(name, new Date(startedAt), "gpx"),
    mimeType: GPX_MIME_TYPE,
    text: writeTrackGpx(name, await listFixes(database, id)),
  };
}

/** Stores every point of `track` as a finished activity, or nothing. */
export async function importActivity(
  database: Database,
  track: ImportedTrack,
  { id, name, type }: Pick<Activity, "id" | "name" | "type">,
): Promise<void> {
  const { fixes } = track;
  const totals = getImportedTotals(track, type);

  await database.runTransaction(async (transaction) => {
    await insertActivity(transaction, {
      id,
      name: [...name].slice(0, MAX_ACTIVITY_NAME_LENGTH).join(""),
      type,
      source: "imported",
      routeId: null,
      startedAt: new Date(fixes[0]!.t).toISOString(),
    });
    await insertFixes(transaction, id, 0, fixes);
    await finishActivity(transaction, id, { totals, fixes, endedAt: new Date(fixes.at(-1)!.t) });
  });
}
