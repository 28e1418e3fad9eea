import { AxiosError, isAxiosError } from "axios";

import { SchemaVersionError } from "../db/schema";
import { getApiErrorCode } from "./apiErrorCode";
import { SignInRequiredError } from "./session";

const ERROR_CAUSES = [
  "unreachable",
  "timeout",
  "notFound",
  "rateLimited",
  "signedOut",
  "premiumRequired",
  "server",
  "storageFull",
  "appOutdated",
  "unknown",
] as const;

export type ErrorCause = (typeof ERROR_CAUSES)[number];

/** Classifies a failure of the data layer by what the user can do about it. */
export function getErrorCause(error: unknown): ErrorCause {
  if (error instanceof SignInRequiredError) return "signedOut";
  if (getApiErrorCode(error) === "premium_required") return "premiumRequired";
  if (isAxiosError(error)) return getRequestErrorCause(error);
  if (error instanceof SchemaVersionError) return "appOutdated";
  if (!(error instanceof Error)) return "unknown";
  // expo-sqlite exposes SQLITE_FULL only through SQLite's own message.
  if (error.message.includes("disk is full")) return "storageFull";
  return ERROR_CAUSES.find((cause) => "code" in error && error.code === cause) ?? "unknown";
}

/** Rethrows with the cause in `code`, because an error loses its class across the page bridge. */
export function rethrowWithCauseCode(error: unknown): never {
  throw Object.assign(new Error(String(error)), { code: getErrorCause(error) });
}

function getRequestErrorCause({ code, response }: AxiosError): ErrorCause {
  if (!response) return code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable";
  if (response.status === 404) return "notFound";
  if (response.status === 429) return "rateLimited";
  return response.status >= 500 ? "server" : "unknown";
}
