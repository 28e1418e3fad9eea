import type { RecordingState, TrackFix } from "@toposcope/shared/tracking";

import type { SqlExecutor } from "../database";
import type { Activity } from "./activities";
import { insertFixes } from "./fixes";

/** The one activity that is not finished. */
export interface StoredRecording extends Pick<Activity, "name" | "source" | "routeId"> {
  activityId: string;
  isPaused: boolean;
  state: RecordingState;
}

type RecordingRow = Omit<StoredRecording, "isPaused" | "state"> & {
  isPaused: number;
  state: string;
};

export async function findRecording(database: SqlExecutor): Promise<StoredRecording | null> {
  const row = await database.getFirst<RecordingRow>(
    `SELECT id AS activityId, name, source, route_id AS routeId, state = 'paused' AS isPaused,
       recording_state AS state
     FROM activities WHERE recording_state IS NOT NULL`,
  );
  if (!row) return null;
  return { ...row, isPaused: row.isPaused === 1, state: JSON.parse(row.state) as RecordingState };
}

/** `newFixes` are the last fixes that `state` counts. Call it inside a transaction. */
export async function saveRecording(
  transaction: SqlExecutor,
  { activityId, source, isPaused, state }: StoredRecording,
  newFixes: TrackFix[],
): Promise<void> {
  await insertFixes(transaction, activityId, state.fixCount - newFixes.length, newFixes);
  await transaction.run(
    "UPDATE activities SET state = ?, source = ?, fix_count = ?, recording_state = ? WHERE id = ?",
    [isPaused ? "paused" : "recording", source, state.fixCount, JSON.stringify(state), activityId],
  );
}
