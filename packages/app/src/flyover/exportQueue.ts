import {
  createFlyover,
  getFlyover,
  type ApiClient,
  type Flyover,
  type FlyoverRequest,
} from "@toposcope/shared/api";

import { getApiErrorCode } from "../data/apiErrorCode";
import { getErrorCause, type ErrorCause } from "../data/errorCause";
import type { Database } from "../db/database";
import {
  listUnfinishedExports,
  saveExportState,
  type ExportState,
  type UnfinishedExport,
} from "../db/user/flyoverExports";

const TRANSIENT_CAUSES: ErrorCause[] = ["unreachable", "timeout", "server", "signedOut"];

interface SyncOptions {
  api: ApiClient;
  userDatabase: Database;
  userId: string;
  onFinish: (result: Pick<FlyoverRequest, "title"> & ExportState) => void;
}

/**
 * Sends the user's waiting exports and reads the state of the sent ones. Resolves to the number
 * that remain unfinished. Rejects, and keeps the export, when a later attempt can succeed.
 */
export async function syncExports({ api, userDatabase, userId, onFinish }: SyncOptions) {
  let unfinishedCount = 0;
  for (const entry of await listUnfinishedExports(userDatabase, userId)) {
    const state = await requestState(api, entry).then(toExportState, toRefusalState);
    await saveExportState(userDatabase, entry.id, state);
    if (state.status === "ready" || state.status === "failed") onFinish({ ...entry, ...state });
    else unfinishedCount++;
  }
  return unfinishedCount;
}

async function requestState(
  client: ApiClient,
  { id, request }: UnfinishedExport,
): Promise<Flyover> {
  const response = request
    ? await createFlyover({ client, body: request })
    : await getFlyover({ client, path: { id } });
  return response.data;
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
