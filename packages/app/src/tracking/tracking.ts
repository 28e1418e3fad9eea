import type { DeviceFix } from "../services/backgroundLocationService";
import { ClimbVerifier, type ClimbVerifierOptions } from "./climbVerifier";
import { LockScreenPresenter, type LockScreenPresenterOptions } from "./lockScreenPresenter";
import { Recorder, type RecorderOptions } from "./recorder";
import type { Recording } from "./recording";

const SUMMIT_CHECK_INTERVAL_MS = 20_000;

/** The recorder and what follows from its fixes. It imports nothing from React Native. */
export interface Tracking {
  recorder: Recorder;
  climbVerifier: ClimbVerifier;
  /** Resolves when the fix is saved, checked for summits and shown. Never rejects. */
  processFix: (fix: DeviceFix) => Promise<void>;
}

export type TrackingOptions = RecorderOptions & ClimbVerifierOptions & LockScreenPresenterOptions;

export function createTracking(options: TrackingOptions): Tracking {
  const recorder = new Recorder(options);
  const climbVerifier = new ClimbVerifier(options);
  const presenter = new LockScreenPresenter(options);

  recorder.store.subscribe((snapshot, { recording: previous }) => {
    presenter.presentSnapshot(snapshot);
    if (previous && isSummitCheckDue(previous, snapshot.recording)) {
      void climbVerifier.checkActivity(previous.activityId);
    }
  });

  return {
    recorder,
    climbVerifier,
    async processFix(fix) {
      await recorder.receiveFix(fix);
      await Promise.all([presenter.waitUntilIdle(), climbVerifier.waitUntilIdle()]);
    },
  };
}

function isSummitCheckDue(previous: Recording, current: Recording | null): boolean {
  if (current?.isPaused !== previous.isPaused) return true;
  const getIntervalIndex = ({ state }: Recording) =>
    Math.floor((state.lastFix?.t ?? 0) / SUMMIT_CHECK_INTERVAL_MS);
  return getIntervalIndex(current) !== getIntervalIndex(previous);
}
