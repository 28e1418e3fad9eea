import { createTaskQueue } from "@toposcope/shared/taskQueue";
import { getLiveTotals } from "@toposcope/shared/tracking";
import {
  formatDuration,
  formatElevation,
  formatPreciseDistance,
  type UnitSystem,
} from "@toposcope/shared/units";

import { getErrorCause } from "../data/errorCause";
import { i18n } from "../i18n";
import type { Clock } from "../services/clock";
import type {
  LockScreenAlert,
  LockScreenService,
  LockScreenStatus,
} from "../services/lockScreenService";
import { formatInstruction } from "./guidanceText";
import type { RecorderSnapshot } from "./recorder";
import { getRecordingGuidance, getRecordingStatus, hasSignal, type Recording } from "./recording";

/** Half of the longest permitted gap, because an update has to wait for the next fix. */
const UPDATE_INTERVAL_MS = 15_000;

export interface LockScreenPresenterOptions {
  lockScreen: LockScreenService;
  clock: Clock;
  getUnitSystem: () => UnitSystem;
}

/** Updates the lock screen from recorder changes, since Android suspends timers in the background. */
export class LockScreenPresenter {
  private readonly enqueueTask = createTaskQueue();
  /** A change of either key is shown at once. Undefined until the first snapshot. */
  private statusKey: string | null | undefined;
  private alertKey: string | null | undefined;
  private updatedAtMs = 0;

  constructor(private readonly options: LockScreenPresenterOptions) {}

  presentSnapshot({ isLoaded, recording, error }: RecorderSnapshot): void {
    if (!isLoaded) return;
    this.presentStatus(recording);
    this.presentAlert(recording && describeAlert(recording, error, this.options.getUnitSystem()));
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueueTask(() => Promise.resolve());
  }

  private presentStatus(recording: Recording | null): void {
    const { lockScreen, clock, getUnitSystem } = this.options;
    const nowMs = clock.now().getTime();
    const statusKey = recording && getRecordingStatus(recording, nowMs);
    const isDue = Math.abs(nowMs - this.updatedAtMs) >= UPDATE_INTERVAL_MS;
    if (statusKey === this.statusKey && !isDue) return;

    this.statusKey = statusKey;
    this.updatedAtMs = nowMs;
    const status = recording && describeStatus(recording, nowMs, getUnitSystem());
    this.runUpdate(() => (status ? lockScreen.showStatus(status) : lockScreen.clearStatus()));
  }

  private presentAlert(alert: LockScreenAlert | null): void {
    const { lockScreen } = this.options;
    const alertKey = alert && alert.title;
    if (alertKey === this.alertKey) return;

    this.alertKey = alertKey;
    this.runUpdate(() => (alert ? lockScreen.showAlert(alert) : lockScreen.clearAlert()));
  }

  private runUpdate(update: () => Promise<void>): void {
    this.enqueueTask(update).catch((error) => console.warn("Lock screen update failed", error));
  }
}

function describeStatus(
  recording: Recording,
  nowMs: number,
  unitSystem: UnitSystem,
): LockScreenStatus {
  const status = getRecordingStatus(recording, nowMs);
  const totals = getLiveTotals(recording.state.statistics, nowMs);
  const guidance = hasSignal(status) ? getRecordingGuidance(recording) : null;
  const instruction = guidance && formatInstruction(guidance, unitSystem);
  const stateLabel = i18n.t(`tracking.status.${status}`);
  const distance = formatPreciseDistance(totals.distanceM, unitSystem).text;
  const time = formatDuration(totals.durationS).text;
  const ascent = formatElevation(totals.ascentM, unitSystem).text;

  return {
    title: [stateLabel, distance, time].join(" · "),
    body: instruction ?? i18n.t("tracking.ascentSummary", { ascent }),
    stateLabel,
    figures: [
      { label: i18n.t("tracking.distance"), text: distance },
      { label: i18n.t("tracking.time"), text: time },
      { label: i18n.t("tracking.ascent"), text: ascent },
    ],
    instruction,
    isRecording: status === "recording",
  };
}

function describeAlert(
  recording: Recording,
  error: unknown,
  unitSystem: UnitSystem,
): LockScreenAlert | null {
  if (getErrorCause(error) === "storageFull") {
    return {
      title: i18n.t("tracking.notices.storageFull.title"),
      body: i18n.t("tracking.notices.storageFull.message"),
    };
  }
  const guidance = getRecordingGuidance(recording);
  if (recording.isPaused || guidance?.kind !== "offRoute") return null;
  return {
    title: i18n.t("tracking.guidance.offRouteAlert"),
    body: formatInstruction(guidance, unitSystem),
  };
}
