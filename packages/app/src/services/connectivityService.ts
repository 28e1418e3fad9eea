import type { Unsubscribe } from "./unsubscribe";

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
