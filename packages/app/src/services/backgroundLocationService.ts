import type { Fix } from "@toposcope/shared/tracking";

import type { Unsubscribe } from "./unsubscribe";

export interface DeviceFix extends Fix {
  id: string;
  /** True when a mock location provider supplied the fix. */
  isMock: boolean;
}

/**
 * Location that continues while the app is closed. The service stores each fix until it is
 * deleted, whether or not JavaScript is running.
 */
export interface BackgroundLocationService {
  /** Configures the service. The interface calls it once per launch, a headless task never. */
  prepare: () => Promise<void>;
  /** Does not wait for a fix. `start` and `stop` are idempotent. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  subscribe: (onFix: (fix: DeviceFix) => void) => Unsubscribe;
  /** Oldest first. */
  readStoredFixes: (limit: number) => Promise<DeviceFix[]>;
  deleteStoredFixes: (ids: string[]) => Promise<void>;
}
