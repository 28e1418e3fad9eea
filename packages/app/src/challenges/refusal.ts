import type { ProgressRefusal } from "@toposcope/shared/api";

import { getApiErrorCode } from "../data/apiErrorCode";

export type Refusal = ProgressRefusal | "invalid_request" | "not_found";

export const REFUSALS = [
  "challenge_closed",
  "climb_in_future",
  "climb_outside_month",
  "climb_unverified",
  "invalid_request",
  "not_found",
  "peak_not_in_challenge",
] as const satisfies Refusal[];

/** Returns null for a failure that a retry can overcome, which includes any reply of a proxy. */
export function getRefusal(error: unknown): Refusal | null {
  const code = getApiErrorCode(error);
  return REFUSALS.find((refusal) => refusal === code) ?? null;
}
