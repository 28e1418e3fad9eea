import { createTaskQueue } from "@toposcope/shared/taskQueue";
import { createStore } from "zustand/vanilla";

import type { MapDatabase } from "../db/map/mapDatabase";
import { deleteUnusedParts } from "../db/map/regionParts";
import {
  deleteRegionRecord,
  insertRegion,
  listRegions,
  setRegionName,
  setRegionQueued,
  type RegionDefinition,
  type RegionRecord,
} from "../db/map/regions";
import type { KeyValueStorage } from "../services/keyValueStorage";
import { downloadRegion, installConditions, type DownloadDependencies } from "./downloadRegion";
import { toOfflineRegion, type DownloadStep, type OfflineRegion } from "./region";
import { backUpRegions, restoreRegions } from "./regionBackup";
import {
  getShortfallMb,
  isConnectionFailure,
  toRegionFailure,
  type RegionFailure,
} from "./regionFailure";

const MAX_CONDITIONS_AGE_MS = 3 * 60 * 60_000;

export interface RegionManagerOptions extends DownloadDependencies {
  mapDatabase: MapDatabase;
  keyValueStorage: KeyValueStorage;
}

interface DownloadJob {
  controller: AbortController;
  step: DownloadStep;
}

/** Owns the offline regions, and downloads them one at a time. */
export class RegionManager {
  /** Newest first. Null until `loadRegions` has succeeded. */
  readonly store = createStore<{ regions: OfflineRegion[] | null }>(() => ({ regions: null }));
  private readonly jobs = new Map<string, DownloadJob>();
  /** Failures are not stored, so a restart retries every unfinished download. */
  private readonly failures = new Map<string, RegionFailure>();
  private readonly enqueueTask = createTaskQueue();
  private records: RegionRecord[] = [];

  constructor(private readonly options: RegionManagerOptions) {
    options.mapDatabase.subscribeToReset(() => {
      for (const regionId of this.jobs.keys()) this.abortDownload(regionId);
      this.failures.clear();
      this.loadRegions().catch(logFailure);
    });
  }

  /** Reads the stored regions, and continues the downloads and deletions that a restart ended. */
  async loadRegions(): Promise<void> {
    const { mapDatabase, keyValueStorage } = this.options;
    await restoreRegions(mapDatabase, keyValueStorage).catch(logFailure);
    await this.reloadRecords();
    for (const record of this.records) if (record.isQueued) this.enqueueDownload(record);
    await deleteUnusedParts(mapDatabase).catch(logFailure);
  }

  async addRegion(region: RegionDefinition): Promise<void> {
    await insertRegion(this.options.mapDatabase, { ...region, isQueued: true });
    await this.commitDefinitions();
    this.enqueueDownload(region);
  }

  /** Retries a failed region, or updates a ready one. */
  async startDownload(region: RegionDefinition): Promise<void> {
    await setRegionQueued(this.options.mapDatabase, region.id, true);
    this.enqueueDownload(region);
  }

  /** The region stays usable, with the parts that were already replaced. */
  async cancelUpdate(regionId: string): Promise<void> {
    await setRegionQueued(this.options.mapDatabase, regionId, false);
    this.abortDownload(regionId);
    await this.reloadRecords();
  }

  async renameRegion(regionId: string, name: string): Promise<void> {
    await setRegionName(this.options.mapDatabase, regionId, name);
    await this.commitDefinitions();
  }

  /** Also cancels its download. Parts that another region needs stay installed. */
  async deleteRegion(regionId: string): Promise<void> {
    await deleteRegionRecord(this.options.mapDatabase, regionId);
    this.abortDownload(regionId);
    await this.commitDefinitions();
    await deleteUnusedParts(this.options.mapDatabase);
  }

  /** Queues the downloads that a lost connection interrupted. */
  resumeDownloads(): void {
    for (const record of this.records) {
      if (isConnectionFailure(this.failures.get(record.id) ?? null)) this.enqueueDownload(record);
    }
  }

  /** Refreshes the conditions of the ready regions where they are older than three hours. */
  refreshConditions(): Promise<void> {
    return this.enqueueTask(async () => {
      const now = this.options.clock.now();
      for (const record of this.records.filter((region) => needsConditions(region, now))) {
        // A region that fails stays outdated, so the next call repeats it.
        await installConditions(this.options, record).catch(logFailure);
        await this.reloadRecords();
      }
    });
  }

  /** Resolves when every download that is queued now has completed or failed. */
  waitUntilIdle(): Promise<void> {
    return this.enqueueTask(() => Promise.resolve());
  }

  private enqueueDownload(region: RegionDefinition): void {
    if (this.jobs.has(region.id)) return;
    const job: DownloadJob = { controller: new AbortController(), step: { name: "waiting" } };
    this.jobs.set(region.id, job);
    this.failures.delete(region.id);
    this.publishRegions();
    this.enqueueTask(() => this.runDownload(region, job)).catch(logFailure);
  }

  private async runDownload(region: RegionDefinition, job: DownloadJob): Promise<void> {
    const { signal } = job.controller;
    const onStep = (step: DownloadStep) => {
      job.step = step;
      this.publishRegions();
    };
    const [result] = await Promise.allSettled([
      downloadRegion({ ...this.options, region, signal, onStep }),
    ]);
    await this.reloadRecords().catch(logFailure);
    if (signal.aborted) return;

    this.jobs.delete(region.id);
    if (result.status === "rejected") await this.recordFailure(region.id, job.step, result.reason);
    this.publishRegions();
  }

  private async recordFailure(regionId: string, step: DownloadStep, error: unknown) {
    const { mapDatabase, getFreeStorageBytes } = this.options;
    const remainingBytes = step.name === "transferring" ? step.sizeBytes - step.installedBytes : 0;
    const failure = toRegionFailure(error, getShortfallMb(remainingBytes, getFreeStorageBytes()));
    this.failures.set(regionId, failure);

    // A refused update, as after a sign-out, would otherwise fail again at every launch.
    const isUpdate = this.records.some(({ id, updatedAt }) => id === regionId && updatedAt);
    if (isUpdate && !isConnectionFailure(failure)) {
      await setRegionQueued(mapDatabase, regionId, false).catch(logFailure);
    }
  }

  private abortDownload(regionId: string): void {
    this.jobs.get(regionId)?.controller.abort();
    this.jobs.delete(regionId);
    this.failures.delete(regionId);
  }

  private async commitDefinitions(): Promise<void> {
    await backUpRegions(this.options.mapDatabase, this.options.keyValueStorage).catch(logFailure);
    await this.reloadRecords();
  }

  private async reloadRecords(): Promise<void> {
    this.records = await listRegions(this.options.mapDatabase);
    this.publishRegions();
  }

  private publishRegions(): void {
    const regions = this.records.map((record) =>
      toOfflineRegion(
        record,
        this.jobs.get(record.id)?.step ?? null,
        this.failures.get(record.id) ?? null,
      ),
    );
    this.store.setState({ regions: regions.reverse() });
  }
}

function needsConditions({ updatedAt, conditionsUpdatedAt }: RegionRecord, now: Date): boolean {
  if (!updatedAt) return false;
  if (!conditionsUpdatedAt) return true;
  // The age is negative after the phone's clock has been set back.
  return Math.abs(now.getTime() - Date.parse(conditionsUpdatedAt)) > MAX_CONDITIONS_AGE_MS;
}

/** For maintenance, whose failure, as on a full disk, must not hide or block the regions. */
function logFailure(error: unknown): void {
  console.warn("Failed to maintain the offline regions", error);
}
