import { randomUUID } from "node:crypto";

import type { ActivityType, Fix } from "@toposcope/shared/tracking";

import { openMigratedDatabase } from "../src/db/schema";
import { getActivity } from "../src/db/user/activities";
import { USER_SCHEMA } from "../src/db/user/userSchema";
import type {
  BackgroundLocationService,
  DeviceFix,
} from "../src/services/backgroundLocationService";
import type { LockScreenService } from "../src/services/lockScreenService";
import { createTracking, type TrackingOptions } from "../src/tracking/tracking";
import { openNodeDatabase } from "./nodeDatabase";

export const ACTIVITY_ID = "activity-1";

const MERGE_BATCH_SIZE = 200;

const resolveEmpty = () => Promise.resolve();

export function buildLockScreen(overrides: Partial<LockScreenService> = {}): LockScreenService {
  return {
    showStatus: resolveEmpty,
    clearStatus: resolveEmpty,
    showAlert: resolveEmpty,
    clearAlert: resolveEmpty,
    ...overrides,
  };
}

export class FakeBackgroundLocation implements BackgroundLocationService {
  isRunning = false;
  storedFixes: DeviceFix[] = [];

  prepare = resolveEmpty;
  start = () => this.setRunning(true);
  stop = () => this.setRunning(false);
  subscribe = () => () => undefined;
  readStoredFixes = (limit: number) => Promise.resolve(this.storedFixes.slice(0, limit));

  deleteStoredFixes = (ids: string[]) => {
    this.storedFixes = this.storedFixes.filter(({ id }) => !ids.includes(id));
    return Promise.resolve();
  };

  private setRunning(isRunning: boolean): Promise<void> {
    this.isRunning = isRunning;
    return Promise.resolve();
  }
}

export function toDeviceFix(fix: Fix): DeviceFix {
  return { id: String(fix.t), isMock: false, ...fix };
}

export type TrackingHarness = Awaited<ReturnType<typeof openTrackingHarness>>;

/** Runs the app's tracking code in Node, on an in-memory user.db, with a clock that follows fixes. */
export async function openTrackingHarness(
  timeMs: number,
  overrides: Partial<TrackingOptions> = {},
) {
  const database = await openMigratedDatabase(() => openNodeDatabase(":memory:"), USER_SCHEMA);
  const backgroundLocation = new FakeBackgroundLocation();
  const clock = { timeMs, now: () => new Date(clock.timeMs) };
  const options: TrackingOptions = {
    database,
    backgroundLocation,
    clock,
    createId: randomUUID,
    getUnitSystem: () => "metric",
    lockScreen: buildLockScreen(),
    readCatalogTile: () => Promise.resolve([]),
    ...overrides,
  };

  return {
    database,
    backgroundLocation,
    clock,
    ...createTracking(options),

    startRecording(type: ActivityType = "hike", routeId: string | null = null) {
      return this.recorder.start({ id: ACTIVITY_ID, name: "Morning hike", type, routeId });
    },
    /** Stores fixes as the service does while no JavaScript is running. */
    storeFixes(fixes: Fix[]) {
      backgroundLocation.storedFixes.push(...fixes.map(toDeviceFix));
      clock.timeMs = Math.max(clock.timeMs, ...fixes.map(({ t }) => t));
    },
    async deliverFixes(fixes: Fix[]) {
      for (const fix of fixes) {
        this.storeFixes([fix]);
        await this.processFix(toDeviceFix(fix));
      }
    },
    /** As `deliverFixes`, but commits many fixes at a time, as the recorder does after a restart. */
    async mergeFixes(fixes: Fix[]) {
      for (let index = 0; index < fixes.length; index += MERGE_BATCH_SIZE) {
        this.storeFixes(fixes.slice(index, index + MERGE_BATCH_SIZE));
        await this.recorder.savePendingFixes();
      }
    },
    /** Discards everything in memory, as the end of the process does. */
    restartProcess() {
      Object.assign(this, createTracking(options));
    },
    async finishRecording() {
      await this.recorder.finish();
      await this.climbVerifier.waitUntilIdle();
      return (await getActivity(database, ACTIVITY_ID))!;
    },
  };
}
