import type {
  BackgroundLocationService,
  DeviceFix,
} from "@toposcope/app/src/services/backgroundLocationService";
import type { LockScreenService } from "@toposcope/app/src/services/lockScreenService";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";

import type { BackgroundState, FixDelivery } from "../simulator/backgroundState";
import { simulatedClock } from "../simulator/simulatedClock";
import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";

export const backgroundStore = createStore<BackgroundState>()(
  persist(
    (): BackgroundState => ({
      isLocationServiceRunning: false,
      storedFixes: [],
      statusNotification: null,
      alertNotification: null,
    }),
    { name: "toposcope.simulator.background" },
  ),
);

const fixListeners = new Set<(fix: DeviceFix) => void>();

export const simulatedBackgroundLocation: BackgroundLocationService = {
  prepare: () => Promise.resolve(),
  start: () => updateBackground({ isLocationServiceRunning: true }),
  stop: () => updateBackground({ isLocationServiceRunning: false }),
  subscribe(onFix) {
    fixListeners.add(onFix);
    return () => fixListeners.delete(onFix);
  },
  readStoredFixes: (limit) =>
    Promise.resolve(backgroundStore.getState().storedFixes.slice(0, limit)),
  deleteStoredFixes(ids) {
    const { storedFixes } = backgroundStore.getState();
    return updateBackground({ storedFixes: storedFixes.filter(({ id }) => !ids.includes(id)) });
  },
};

export const simulatedLockScreen: LockScreenService = {
  showStatus: (status) =>
    showNotification({
      statusNotification: { ...status, shownAtMs: simulatedClock.now().getTime() },
    }),
  clearStatus: () => updateBackground({ statusNotification: null }),
  showAlert: (alertNotification) => showNotification({ alertNotification }),
  clearAlert: () => updateBackground({ alertNotification: null }),
};

export function attachBackgroundToWindow(): void {
  window.toposcopeBackground = { getState: backgroundStore.getState, deliverFixes };
}

export function deliverFixes({ fixes, notifiesApp = true }: FixDelivery): void {
  const { fixedTimeMs, freeStorageBytes } = useSimulatorStore.getState();
  const { lat, lon, ele, acc, t } = fixes.at(-1)!;
  updateSimulator({
    position: { lat, lon, altitudeM: ele, accuracyM: acc },
    fixedTimeMs: fixedTimeMs === null ? null : Math.max(fixedTimeMs, t),
  });

  const { isLocationServiceRunning, storedFixes } = backgroundStore.getState();
  if (!isLocationServiceRunning) return;
  const newFixes = fixes.map((fix) => ({ ...fix, id: String(fix.t), isMock: false }));
  if (freeStorageBytes > 0)
    backgroundStore.setState({ storedFixes: [...storedFixes, ...newFixes] });
  if (notifiesApp) newFixes.forEach((fix) => fixListeners.forEach((listener) => listener(fix)));
}

function showNotification(changes: Partial<BackgroundState>): Promise<void> {
  const isGranted = useSimulatorStore.getState().permissions.notifications === "granted";
  return updateBackground(isGranted ? changes : {});
}

function updateBackground(changes: Partial<BackgroundState>): Promise<void> {
  backgroundStore.setState(changes);
  return Promise.resolve();
}
