// The end-to-end tests import this file, so it must not depend on React Native.
import type { DeviceFix } from "@toposcope/app/src/services/backgroundLocationService";
import type {
  LockScreenAlert,
  LockScreenStatus,
} from "@toposcope/app/src/services/lockScreenService";
import type { Fix } from "@toposcope/shared/tracking";

/** What the simulated phone's system holds outside the app. It survives a reload. */
export interface BackgroundState {
  isLocationServiceRunning: boolean;
  storedFixes: DeviceFix[];
  statusNotification: (LockScreenStatus & { shownAtMs: number }) | null;
  alertNotification: LockScreenAlert | null;
}

export interface FixDelivery {
  fixes: Fix[];
  /** False only stores the fixes, as the service does after a crash. Reload the page next. */
  notifiesApp?: boolean;
}

declare global {
  interface Window {
    toposcopeBackground: {
      getState: () => BackgroundState;
      /** Moves the phone through the fixes. A fixed clock advances to the last one. */
      deliverFixes: (delivery: FixDelivery) => void;
    };
  }
}
