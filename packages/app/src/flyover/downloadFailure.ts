import { getFlyover, type ApiClient } from "@toposcope/shared/api";

import { getApiErrorCode } from "../data/apiErrorCode";
import type { Database } from "../db/database";
import { deleteExport } from "../db/user/flyoverExports";

export function isExpiredVideoError(error: unknown): boolean {
  return getApiErrorCode(error) === "not_found";
}

/**
 * A native download's error has no HTTP status, so this reads the export's state, and rejects with
 * that request's error. It deletes an expired export, so that its subject can be exported again.
 */
export async function assertVideoAvailable(
  { api: client, userDatabase }: { api: ApiClient; userDatabase: Database },
  id: string,
): Promise<void> {
  try {
    await getFlyover({ client, path: { id } });
  } catch (error) {
    if (isExpiredVideoError(error)) await deleteExport(userDatabase, id);
    throw error;
  }
}
