import type { ErrorBody } from "@toposcope/shared/api";
import { isAxiosError } from "axios";

/** Returns the `code` of the server's error body, such as "premium_required". */
export function getApiErrorCode(error: unknown): string | undefined {
  return isAxiosError<Partial<ErrorBody> | null>(error) ? error.response?.data?.code : undefined;
}
