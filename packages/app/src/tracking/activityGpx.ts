import { buildDatedFileName, GPX_MIME_TYPE, writeGpx, type Gpx } from "@toposcope/shared/gpx";
import { computeTotals, splitIntoSegments, type TrackFix } from "@toposcope/shared/tracking";

import type { Database } from "../db/database";
import {
  finishActivity,
  insertActivity,
  MAX_ACTIVITY_NAME_LENGTH,
  type Activity,
} from "../db/user/activities";
import { insertFixes, listFixes } from "../db/user/fixes";

/** GPX has no accuracy, so the statistics assume that of a receiver under open sky. */
const IMPORTED_ACCURACY_M = 5;

export async function exportActivity(
  database: Database,
  { id, name, startedAt }: Pick<Activity, "id" | "name" | "startedAt">,
) {
  const segments = splitIntoSegments(await listFixes(database, id)).map((fixes) =>
    fixes.map(({ lat, lon, ele, t }) => ({ lat, lon, elevationM: ele, timeMs: t })),
  );
  return {
    fileName: buildDatedFileName(name, new Date(startedAt), "gpx"),
    mimeType: GPX_MIME_TYPE,
    text: writeGpx({ name, segments }),
  };
}

/** Null for a file without times, which is a route and not an activity. */
export function getGpxStartTimeMs({ segments }: Gpx): number | null {
  return segments.flat().find(({ timeMs }) => timeMs !== null)?.timeMs ?? null;
}

/** Stores every point of `gpx` as a finished activity, or nothing. */
export async function importActivity(
  database: Database,
  gpx: Gpx,
  { id, name, type }: Pick<Activity, "id" | "name" | "type">,
): Promise<void> {
  const startTimeMs = getGpxStartTimeMs(gpx);
  if (startTimeMs === null) throw new Error(`No point of "${name}" has a time`);
  const fixes = toTrackFixes(gpx, startTimeMs);
  const totals = computeTotals(type, splitIntoSegments(fixes));

  await database.runTransaction(async (transaction) => {
    await insertActivity(transaction, {
      id,
      name: [...name].slice(0, MAX_ACTIVITY_NAME_LENGTH).join(""),
      type,
      source: "imported",
      routeId: null,
      startedAt: new Date(startTimeMs).toISOString(),
    });
    await insertFixes(transaction, id, 0, fixes);
    await finishActivity(transaction, id, { totals, fixes, endedAt: new Date(fixes.at(-1)!.t) });
  });
}

/** Within a segment, a missing or decreasing time is replaced by the preceding one. */
function toTrackFixes({ segments }: Gpx, startTimeMs: number): TrackFix[] {
  let t = startTimeMs;
  return segments.flatMap((points, segmentIndex) => {
    t = points.find(({ timeMs }) => timeMs !== null)?.timeMs ?? t;
    return points.map(({ lat, lon, elevationM, timeMs }) => {
      t = Math.max(t, timeMs ?? t);
      return { lat, lon, ele: elevationM, t, acc: IMPORTED_ACCURACY_M, segmentIndex };
    });
  });
}
