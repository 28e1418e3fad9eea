import { getErrorCause, type ErrorCause } from "../data/errorCause";

const BYTES_PER_MB = 1e6;
/** Conditions and SQLite's indexes add up to 45% to the stated size of the parts. */
const STORAGE_OVERHEAD_FACTOR = 1.5;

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

export function getRequiredStorageBytes(sizeBytes: number): number {
  return sizeBytes * STORAGE_OVERHEAD_FACTOR;
}

/** Rounds up. Returns 0 when parts of `sizeBytes` fit with their overhead. */
export function getShortfallMb(sizeBytes: number, freeBytes: number): number {
  return Math.max(0, Math.ceil((getRequiredStorageBytes(sizeBytes) - freeBytes) / BYTES_PER_MB));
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
