import { createTaskQueue } from "@toposcope/shared/taskQueue";
import {
  applyFixes,
  createRecordingState,
  createRouteIndex,
  getFinalTotals,
  pauseRecordingState,
  resumeRecordingState,
  type TrackFix,
} from "@toposcope/shared/tracking";
import { createStore } from "zustand/vanilla";

import type { Database } from "../db/database";
import {
  deleteActivity,
  finishActivity,
  insertActivity,
  type Activity,
} from "../db/user/activities";
import { listFixes } from "../db/user/fixes";
import { findRecording, saveRecording } from "../db/user/recordings";
import { getRoute } from "../db/user/routes";
import type { BackgroundLocationService, DeviceFix } from "../services/backgroundLocationService";
import type { Clock } from "../services/clock";
import type { Recording } from "./recording";

const STORED_FIX_PAGE_SIZE = 500;
/** A fix from further in the future would make all that follow it look counted. */
const MAX_CLOCK_SKEW_MS = 10 * 60_000;

export interface RecorderSnapshot {
  /** False until the unfinished activity, if any, has been read. */
  isLoaded: boolean;
  recording: Recording | null;
  /** True for a recording that was running before this launch, until the user acts on it. */
  isRecovered: boolean;
  /** Why fixes cannot be saved. They are kept, and the next fix retries. */
  error: unknown;
}

export interface RecorderOptions {
  database: Database;
  backgroundLocation: BackgroundLocationService;
  clock: Clock;
}

/**
 * Moves fixes from the location service to user.db. A fix and the state that results from it are
 * committed together, and only then is the fix deleted from the service. The process can
 * therefore end at any point: the next one reads the fix again, and ignores it if it is counted.
 */
export class Recorder {
  readonly store = createStore<RecorderSnapshot>(() => ({
    isLoaded: false,
    recording: null,
    isRecovered: false,
    error: null,
  }));

  private readonly enqueueTask = createTaskQueue();
  /** On a full disk the service cannot store a fix either, so this is its only copy. */
  private readonly unsavedFixes: DeviceFix[] = [];

  constructor(private readonly options: RecorderOptions) {}

  /** Call at launch. It leaves a stopped service stopped until the user resumes. Never rejects. */
  recover(): Promise<void> {
    return this.runInBackground(async () => {
      this.store.setState({ isRecovered: this.isRunning() });
      await this.options.backgroundLocation.prepare();
      if (!this.isRunning()) await this.options.backgroundLocation.stop();
      await this.mergeFixes();
    });
  }

  /** Never rejects: a failure is reported in `store`. */
  receiveFix(fix: DeviceFix): Promise<void> {
    this.unsavedFixes.push(fix);
    return this.savePendingFixes();
  }

  savePendingFixes(): Promise<void> {
    return this.runInBackground(() => this.mergeFixes());
  }

  start(activity: Pick<Activity, "id" | "name" | "type" | "routeId">): Promise<void> {
    return this.runCommand(async () => {
      const { database, backgroundLocation, clock } = this.options;
      const { id: activityId, name, type, routeId } = activity;
      const unfinishedId = this.store.getState().recording?.activityId;
      if (unfinishedId) throw new Error(`Activity ${unfinishedId} is not finished`);

      const now = clock.now();
      const source = "recorded";
      const state = createRecordingState(type, now.getTime());
      const route = await this.loadRoute(routeId);
      const recording: Recording = {
        activityId,
        name,
        source,
        routeId,
        route,
        isPaused: false,
        state,
      };
      await backgroundLocation.start();
      await database.runTransaction(async (transaction) => {
        await insertActivity(transaction, { ...activity, source, startedAt: now.toISOString() });
        await saveRecording(transaction, recording, []);
      });
      this.store.setState({ recording });
    });
  }

  pause(): Promise<void> {
    return this.runCommand(async () => {
      const recording = await this.stopAndMergeFixes();
      const state = pauseRecordingState(recording.state, this.options.clock.now().getTime());
      await this.commitRecording({ ...recording, isPaused: true, state });
    });
  }

  /** Starts a new segment after a pause. After a recovery, it restarts the location service. */
  resume(): Promise<void> {
    return this.runCommand(async () => {
      const recording = this.requireRecording();
      const state = resumeRecordingState(recording.state, this.options.clock.now().getTime());
      await this.options.backgroundLocation.start();
      if (recording.isPaused) await this.commitRecording({ ...recording, isPaused: false, state });
    });
  }

  /** Resolves to the activity's ID. A paused or recovered activity ends at its last fix. */
  finish(): Promise<string> {
    return this.runCommand(async () => {
      const { database, clock } = this.options;
      const { activityId, isPaused, state } = await this.stopAndMergeFixes();
      const isInterrupted = isPaused || this.store.getState().isRecovered;
      const endedAt = isInterrupted && state.lastFix ? new Date(state.lastFix.t) : clock.now();
      const totals = getFinalTotals(state, endedAt.getTime());
      const fixes = await listFixes(database, activityId);
      await database.runTransaction((transaction) =>
        finishActivity(transaction, activityId, { totals, fixes, endedAt }),
      );
      this.store.setState({ recording: null });
      return activityId;
    });
  }

  discard(): Promise<void> {
    return this.runCommand(async () => {
      await this.options.backgroundLocation.stop();
      await deleteActivity(this.options.database, this.requireRecording().activityId);
      this.store.setState({ recording: null });
      await this.mergeFixes();
    });
  }

  /** A command that fails leaves the recording as it was, with the service in the matching state. */
  private runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const { backgroundLocation } = this.options;
      await this.loadRecording();
      try {
        const result = await command();
        this.store.setState({ isRecovered: false });
        return result;
      } catch (error) {
        await (this.isRunning() ? backgroundLocation.start() : backgroundLocation.stop());
        throw error;
      }
    });
  }

  private runInBackground(task: () => Promise<void>): Promise<void> {
    return this.enqueueTask(() =>
      this.loadRecording()
        .then(task)
        .catch((error: unknown) => this.store.setState({ error })),
    );
  }

  private async loadRecording(): Promise<void> {
    if (this.store.getState().isLoaded) return;
    const stored = await findRecording(this.options.database);
    const recording = stored && { ...stored, route: await this.loadRoute(stored.routeId) };
    this.store.setState({ isLoaded: true, recording });
  }

  private async loadRoute(routeId: string | null) {
    const route = routeId === null ? null : await getRoute(this.options.database, routeId);
    return route && createRouteIndex(route);
  }

  private async stopAndMergeFixes(): Promise<Recording> {
    await this.options.backgroundLocation.stop();
    await this.mergeFixes();
    return this.requireRecording();
  }

  private async mergeFixes(): Promise<void> {
    const { backgroundLocation } = this.options;
    let isLastPage = false;
    while (!isLastPage) {
      const storedFixes = await backgroundLocation.readStoredFixes(STORED_FIX_PAGE_SIZE);
      isLastPage = storedFixes.length < STORED_FIX_PAGE_SIZE;
      // A received fix that overtook the next page would make that page's fixes look counted.
      const pageEndMs = isLastPage ? Infinity : storedFixes.at(-1)!.t;
      const laterIndex = this.unsavedFixes.findIndex(({ t }) => t > pageEndMs);
      const receivedCount = laterIndex < 0 ? this.unsavedFixes.length : laterIndex;

      await this.appendFixes([...storedFixes, ...this.unsavedFixes.slice(0, receivedCount)]);
      this.unsavedFixes.splice(0, receivedCount);
      await backgroundLocation.deleteStoredFixes(storedFixes.map(({ id }) => id));
    }
    if (this.store.getState().error) this.store.setState({ error: null });
  }

  private async appendFixes(fixes: DeviceFix[]): Promise<void> {
    if (!this.isRunning()) return;
    const recording = this.requireRecording();
    const maxTimeMs = this.options.clock.now().getTime() + MAX_CLOCK_SKEW_MS;
    const pastFixes = fixes.filter(({ t }) => t <= maxTimeMs);
    const { state, trackFixes } = applyFixes(recording.state, pastFixes, recording.route);
    if (state === recording.state) return;

    const source = fixes.some(({ isMock }) => isMock) ? "mock" : recording.source;
    await this.commitRecording({ ...recording, source, state }, trackFixes);
  }

  private async commitRecording(recording: Recording, newFixes: TrackFix[] = []): Promise<void> {
    await this.options.database.runTransaction((transaction) =>
      saveRecording(transaction, recording, newFixes),
    );
    this.store.setState({ recording });
  }

  private isRunning(): boolean {
    return this.store.getState().recording?.isPaused === false;
  }

  private requireRecording(): Recording {
    const { recording } = this.store.getState();
    if (!recording) throw new Error("There is no unfinished activity");
    return recording;
  }
}
