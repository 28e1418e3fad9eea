import type { ApiClient, RegionPart } from "@toposcope/shared/api";
import { formatTileKey, listTilesInBbox, type TileAddress } from "@toposcope/shared/tiles";

import type { Database } from "../db/database";
import {
  addRegionParts,
  deleteUnusedParts,
  installPart,
  listInstalledParts,
  retainRegionParts,
} from "../db/map/regionParts";
import {
  markConditionsUpdated,
  markRegionReady,
  setRegionSize,
  type RegionDefinition,
} from "../db/map/regions";
import { updateSearchIndex } from "../db/map/searchIndex";
import type { Clock } from "../services/clock";
import { decodeArchive } from "./archive";
import type { DownloadStep } from "./region";
import {
  fetchConditionsArchive,
  fetchPartArchive,
  waitForManifest,
  type ComputeSha256,
} from "./regionApi";
import { getShortfallMb, RegionError } from "./regionFailure";

const CONDITIONS_ZOOM = 10;
/** Also the number of parts that are in memory at once. */
const DOWNLOAD_CONCURRENCY = 4;

export interface DownloadDependencies {
  api: ApiClient;
  mapDatabase: Database;
  clock: Clock;
  computeSha256: ComputeSha256;
  getFreeStorageBytes: () => number;
}

interface Download extends DownloadDependencies {
  region: RegionDefinition;
  signal: AbortSignal;
  onStep: (step: DownloadStep) => void;
}

/** Installs the parts that are missing or outdated, so it also resumes and updates a region. */
export async function downloadRegion(download: Download): Promise<void> {
  const { api: client, mapDatabase, region, signal, onStep } = download;

  const parts = await waitForManifest({ client, signal }, region.bbox, (builtFraction) =>
    onStep({ name: "building", builtFraction }),
  );
  const keys = [
    ...parts.map((part) => part.key),
    ...listConditionsTiles(region).map(formatConditionsKey),
  ];
  await mapDatabase.runTransaction(async (transaction) => {
    await addRegionParts(transaction, region.id, keys);
    await setRegionSize(transaction, region.id, sumInstalledBytes(parts));
  });

  await installMissingParts(download, parts);
  await installConditions(download, region, signal);
  await updateSearchIndex(mapDatabase);

  await mapDatabase.runTransaction(async (transaction) => {
    if (signal.aborted) return;
    await retainRegionParts(transaction, region.id, keys);
    await markRegionReady(transaction, region.id, download.clock.now());
  });
  await deleteUnusedParts(mapDatabase);
}

async function installMissingParts(download: Download, parts: RegionPart[]): Promise<void> {
  const { api: client, mapDatabase, clock, computeSha256, region, signal, onStep } = download;
  const installedParts = await listInstalledParts(mapDatabase, region.id);
  const installedDigests = new Set(installedParts.map((part) => part.sha256));
  const missingParts = parts.filter((part) => !installedDigests.has(part.sha256));
  const sizeBytes = sumInstalledBytes(parts);
  assertFreeStorage(sizeBytes - sumInstalledBytes(installedParts), download.getFreeStorageBytes());

  let installedBytes = sizeBytes - sumInstalledBytes(missingParts);
  onStep({ name: "transferring", installedBytes, sizeBytes });
  await runConcurrently(missingParts, async (part) => {
    const archive = await fetchPartArchive({ client, signal }, part, computeSha256);
    await installPart(mapDatabase, part, decodeArchive(archive, clock.now()));
    installedBytes += part.installedBytes;
    onStep({ name: "transferring", installedBytes, sizeBytes });
  });
}

/** Stores the region's current forecasts, snow depths, huts and lifts. */
export async function installConditions(
  { api: client, mapDatabase, clock }: DownloadDependencies,
  region: RegionDefinition,
  signal?: AbortSignal,
): Promise<void> {
  let isComplete = true;
  await runConcurrently(listConditionsTiles(region), async (tile) => {
    const content = decodeArchive(
      await fetchConditionsArchive({ client, signal }, tile),
      clock.now(),
    );
    const part = { key: formatConditionsKey(tile), sha256: null, installedBytes: 0 };
    await installPart(mapDatabase, part, content);
    isComplete &&= content.isComplete;
  });
  if (isComplete) await markConditionsUpdated(mapDatabase, region.id, clock.now());
}

function listConditionsTiles({ bbox }: RegionDefinition): TileAddress[] {
  return listTilesInBbox(bbox, CONDITIONS_ZOOM);
}

function formatConditionsKey(tile: TileAddress): string {
  return `conditions/${formatTileKey(tile)}`;
}

function sumInstalledBytes(parts: { installedBytes: number }[]): number {
  return parts.reduce((totalBytes, part) => totalBytes + part.installedBytes, 0);
}

function assertFreeStorage(missingBytes: number, freeBytes: number): void {
  const shortfallMb = getShortfallMb(missingBytes, freeBytes);
  if (shortfallMb === 0) return;
  throw new RegionError(
    { cause: "storageFull", shortfallMb },
    `The region needs ${missingBytes} more bytes plus overhead, and ${freeBytes} are free`,
  );
}

/** After a failure, starts no further task, and rejects when the running ones have ended. */
async function runConcurrently<Item>(items: Item[], runTask: (item: Item) => Promise<void>) {
  const sharedIterator = items.values();
  const errors: unknown[] = [];

  async function runWorker() {
    for (const item of sharedIterator) {
      if (errors.length > 0) return;
      await runTask(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, runWorker));
  if (errors.length > 0) throw errors[0];
}
