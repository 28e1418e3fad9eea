import { AxiosError, isAxiosError } from "axios";

import { SchemaVersionError } from "../db/schema";
import { getApiErrorCode } from "./apiErrorCode";
import { SignInRequiredError } from "./session";

export type ErrorCause =
  | "unreachable"
  | "timeout"
  | "notFound"
  | "rateLimited"
  | "signedOut"
  | "premiumRequired"
  | "server"
  | "storageFull"
  | "appOutdated"
  | "unknown";

/** Classifies a failure of the data layer by what the user can do about it. */
export function getErrorCause(error: unknown): ErrorCause {
  if (error instanceof SignInRequiredError) return "signedOut";
  if (getApiErrorCode(error) === "premium_required") return "premiumRequired";
  if (isAxiosError(error)) return getRequestErrorCause(error);
  if (error instanceof SchemaVersionError) return "appOutdated";
  // expo-sqlite exposes SQLITE_FULL only through SQLite's own message.
  if (error instanceof Error && error.message.includes("disk is full")) return "storageFull";
  return "unknown";
}

function getRequestErrorCause({ code, response }: AxiosError): ErrorCause {
  if (!response) return code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable";
  if (response.status === 404) return "notFound";
  if (response.status === 429) return "rateLimited";
  return response.status >= 500 ? "server" : "unknown";
}
