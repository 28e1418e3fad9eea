import type { CatalogEntry } from "@toposcope/shared/api";
import { getDistanceM } from "@toposcope/shared/geo";
import { createTaskQueue } from "@toposcope/shared/taskQueue";
import { CATALOG_TILE_ZOOM, listTilesAround, type TileAddress } from "@toposcope/shared/tiles";
import {
  findSummitTimeMs,
  SUMMIT_RADIUS_M,
  thinFixes,
  type TrackFix,
} from "@toposcope/shared/tracking";
import dayjs from "dayjs";

import type { Database } from "../db/database";
import {
  getActivity,
  listUncheckedActivities,
  resetCheckedFixCounts,
  setCheckedFixCount,
  type Activity,
} from "../db/user/activities";
import { insertClimb, type ClimbedPeak } from "../db/user/climbs";
import { listFixes } from "../db/user/fixes";
import type { Unsubscribe } from "../services/unsubscribe";

const FIX_BATCH_SIZE = 2000;

export interface SummitCheck {
  /** As it was before the check. */
  activity: Activity;
  newClimbs: ClimbedPeak[];
}

export interface ClimbVerifierOptions {
  database: Database;
  /** Rejects when the tile is neither stored nor reachable. */
  readCatalogTile: (address: TileAddress) => Promise<CatalogEntry[]>;
  createId: () => string;
}

/**
 * Logs the summits that stored tracks reach. Fixes whose catalogue tile is unavailable stay
 * unchecked for a later call. No method rejects.
 */
export class ClimbVerifier {
  private readonly enqueueTask = createTaskQueue();
  private readonly listeners = new Set<(check: SummitCheck) => void>();
  private isRecheckQueued = false;

  constructor(private readonly options: ClimbVerifierOptions) {}

  /** Calls `listener` after each check of an activity, once its climbs are committed. */
  subscribe(listener: (check: SummitCheck) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  checkActivity(activityId: string): Promise<void> {
    return this.checkActivities(async (database) => {
      const activity = await getActivity(database, activityId);
      return activity ? [activity] : [];
    });
  }

  checkPendingActivities(): Promise<void> {
    return this.checkActivities(listUncheckedActivities);
  }

  /** Checks tracks from their first fix again. Each changed catalogue tile calls it, so calls coalesce. */
  recheckActivities(startedSince: Date): Promise<void> {
    if (this.isRecheckQueued) return this.waitUntilIdle();

    this.isRecheckQueued = true;
    return this.checkActivities(async (database) => {
      this.isRecheckQueued = false;
      await resetCheckedFixCounts(database, startedSince);
      return listUncheckedActivities(database);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueueTask(() => Promise.resolve());
  }

  private checkActivities(loadActivities: (database: Database) => Promise<Activity[]>) {
    return this.enqueueTask(async () => {
      for (const activity of await loadActivities(this.options.database)) {
        const newClimbs = await this.checkRemainingFixes(activity);
        this.listeners.forEach((listener) => listener({ activity, newClimbs }));
      }
    }).catch((error: unknown) => console.warn("Summit check failed", error));
  }

  private async checkRemainingFixes(activity: Activity): Promise<ClimbedPeak[]> {
    const { database } = this.options;
    const newClimbs: ClimbedPeak[] = [];
    let hasUncheckedBatch = false;

    for (let index = activity.checkedFixCount; index < activity.fixCount; index += FIX_BATCH_SIZE) {
      // The preceding fix completes the line to the first unchecked one.
      const firstIndex = Math.max(0, index - 1);
      const endIndex = Math.min(activity.fixCount, index + FIX_BATCH_SIZE);
      const limit = endIndex - firstIndex;
      const fixes = await listFixes(database, activity.id, { firstIndex, limit });
      const { peaks, isComplete } = await this.readNearbyPeaks(fixes);
      newClimbs.push(...(await this.saveClimbs(activity, fixes, peaks)));

      hasUncheckedBatch ||= !isComplete;
      if (!hasUncheckedBatch) await setCheckedFixCount(database, activity.id, endIndex);
      // A recording is checked every few seconds, so its cost must not grow with the backlog.
      else if (activity.state !== "finished") break;
    }
    return newClimbs;
  }

  private async readNearbyPeaks(fixes: TrackFix[]) {
    const points = thinFixes(fixes, SUMMIT_RADIUS_M);
    const addresses = listTilesAround(points, 2 * SUMMIT_RADIUS_M, CATALOG_TILE_ZOOM);
    const results = await Promise.allSettled(addresses.map(this.options.readCatalogTile));

    const center = fixes[0]!;
    const radiusM = Math.max(...fixes.map((fix) => getDistanceM(center, fix))) + SUMMIT_RADIUS_M;
    const peaks = results
      .flatMap((result) => (result.status === "fulfilled" ? result.value : []))
      .filter((entry) => entry.kind === "peak" && getDistanceM(center, entry) <= radiusM);
    return { peaks, isComplete: results.every(({ status }) => status === "fulfilled") };
  }

  /** Returns the climbs that the activity did not have yet. */
  private async saveClimbs(activity: Activity, fixes: TrackFix[], peaks: CatalogEntry[]) {
    const climbs = peaks.flatMap((peak) => {
      const timeMs = findSummitTimeMs(fixes, peak);
      return timeMs === null ? [] : [this.createClimb(activity, peak, timeMs)];
    });
    if (climbs.length === 0) return [];

    return this.options.database.runTransaction(async (transaction) => {
      const newClimbs: ClimbedPeak[] = [];
      // The activity can have been deleted while the catalogue was loading.
      if (!(await getActivity(transaction, activity.id))) return newClimbs;
      for (const climb of climbs) if (await insertClimb(transaction, climb)) newClimbs.push(climb);
      return newClimbs;
    });
  }

  private createClimb(activity: Activity, peak: CatalogEntry, timeMs: number): ClimbedPeak {
    return {
      id: this.options.createId(),
      peakId: peak.id,
      peakName: peak.name,
      elevationM: peak.elevationM,
      lat: peak.lat,
      lon: peak.lon,
      date: dayjs(timeMs).format("YYYY-MM-DD"),
      climbedAt: new Date(timeMs).toISOString(),
      activityId: activity.id,
      verified: activity.source === "recorded",
    };
  }
}
