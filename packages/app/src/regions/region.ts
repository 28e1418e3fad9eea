import type { RegionRecord } from "../db/map/regions";
import type { RegionFailure } from "./regionFailure";

export const MAX_REGION_NAME_LENGTH = 60;

export type RegionState = "queued" | "downloading" | "ready" | "failed";

export type DownloadStep =
  | { name: "waiting" }
  | { name: "building"; builtFraction: number }
  | { name: "transferring"; installedBytes: number; sizeBytes: number };

export interface OfflineRegion extends Omit<RegionRecord, "isQueued" | "installedBytes"> {
  state: RegionState;
  /** The installed share of `sizeBytes`, from 0 to 1. */
  progress: number;
  /** The share of the parts that the server has built, while it builds them. */
  builtFraction: number | null;
  /** Also set on a ready region whose update failed. */
  failure: RegionFailure | null;
}

/** Combines a stored region with its download, which is either running, failed or absent. */
export function toOfflineRegion(
  { isQueued, installedBytes, ...record }: RegionRecord,
  step: DownloadStep | null,
  failure: RegionFailure | null,
): OfflineRegion {
  const progress = computeProgress(installedBytes, record.sizeBytes);
  const region = { ...record, progress, builtFraction: null, failure };

  if (step?.name === "transferring") {
    const { sizeBytes } = step;
    return {
      ...region,
      state: "downloading",
      sizeBytes,
      progress: computeProgress(step.installedBytes, sizeBytes),
    };
  }
  if (step?.name === "building")
    return { ...region, state: "queued", builtFraction: step.builtFraction };
  if (step || (isQueued && !failure)) return { ...region, state: "queued" };
  if (record.updatedAt) return { ...region, state: "ready", progress: 1 };
  return { ...region, state: "failed", failure: failure ?? { cause: "dataLost" } };
}

function computeProgress(installedBytes: number, sizeBytes: number): number {
  return Math.min(1, installedBytes / Math.max(1, sizeBytes));
}

export function isDownloadActive({ state }: OfflineRegion): boolean {
  return state === "queued" || state === "downloading";
}
