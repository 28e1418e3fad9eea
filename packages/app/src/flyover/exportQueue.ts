import {
  createFlyover,
  getFlyover,
  type ApiClient,
  type Flyover,
  type FlyoverRequest,
} from "@toposcope/shared/api";
import type { TerrainService } from "@toposcope/shared/terrainService";

import { getApiErrorCode } from "../data/apiErrorCode";
import { getErrorCause, type ErrorCause } from "../data/errorCause";
import type { Database } from "../db/database";
import {
  listUnfinishedExports,
  saveExportState,
  savePlannedRequest,
  type ExportState,
  type FlyoverExport,
  type UnfinishedExport,
  type UnplannedRequest,
} from "../db/user/flyoverExports";

const TRANSIENT_CAUSES: ErrorCause[] = ["unreachable", "timeout", "server", "signedOut"];

interface SyncOptions extends Pick<TerrainService, "planFlyover"> {
  api: ApiClient;
  userDatabase: Database;
  userId: string;
  onFinish: (result: FlyoverExport) => void;
}

/**
 * Sends the user's waiting exports and reads the state of the sent ones. Resolves to the number
 * that remain unfinished. Rejects, and keeps the export, when a later attempt can succeed.
 */
export async function syncExports(options: SyncOptions) {
  const { userDatabase, userId, onFinish } = options;
  let unfinishedCount = 0;
  for (const entry of await listUnfinishedExports(userDatabase, userId)) {
    const state = await requestState(options, entry).then(toExportState, toRefusalState);
    await saveExportState(userDatabase, entry.id, state);
    if (state.status === "ready" || state.status === "failed") onFinish({ ...entry, ...state });
    else unfinishedCount++;
  }
  return unfinishedCount;
}

async function requestState(
  options: SyncOptions,
  { id, request }: UnfinishedExport,
): Promise<Flyover> {
  const client = options.api;
  if (!request) return (await getFlyover({ client, path: { id } })).data;
  const body = "path" in request ? request : await planRequest(options, request);
  return (await createFlyover({ client, body })).data;
}

/** The path for playback can lack terrain that the video shows, so the video gets its own. */
async function planRequest(
  { planFlyover, userDatabase }: SyncOptions,
  { source, ...fields }: UnplannedRequest,
): Promise<FlyoverRequest> {
  const path = await planFlyover({ ...source, requiresCompleteTerrain: true });
  const request = { ...fields, path };
  await savePlannedRequest(userDatabase, request);
  return request;
}

function toExportState({ status, progress, failure, expiresAt }: Flyover): ExportState {
  return { status, progress, failureCode: failure?.code ?? null, expiresAt };
}

function toRefusalState(error: unknown): ExportState {
  const code = getApiErrorCode(error);
  if (code === undefined || TRANSIENT_CAUSES.includes(getErrorCause(error))) throw error;

  const waiting: ExportState = {
    status: "waiting",
    progress: 0,
    failureCode: null,
    expiresAt: null,
  };
  return code === "too_many_exports"
    ? waiting
    : { ...waiting, status: "failed", failureCode: code };
}
