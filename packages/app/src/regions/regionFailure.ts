import { getErrorCause, type ErrorCause } from "../data/errorCause";

const BYTES_PER_MB = 1e6;

export type RegionFailure =
  | { cause: "storageFull"; shortfallMb: number }
  | { cause: Exclude<ErrorCause, "storageFull"> | "corruptPart" | "dataLost" };

export class RegionError extends Error {
  constructor(
    readonly failure: RegionFailure,
    message: string,
  ) {
    super(message);
    this.name = "RegionError";
  }
}

/** Rounds up. Returns 0 when `requiredBytes` fit. */
export function getShortfallMb(requiredBytes: number, freeBytes: number): number {
  return Math.max(0, Math.ceil((requiredBytes - freeBytes) / BYTES_PER_MB));
}

/** `shortfallMb` applies when `error` reports a full disk. */
export function toRegionFailure(error: unknown, shortfallMb: number): RegionFailure {
  if (error instanceof RegionError) return error.failure;
  const cause = getErrorCause(error);
  return cause === "storageFull" ? { cause, shortfallMb: Math.max(1, shortfallMb) } : { cause };
}

/** Such a download resumes without the user. */
export function isConnectionFailure(failure: RegionFailure | null): boolean {
  return failure?.cause === "unreachable" || failure?.cause === "timeout";
}
