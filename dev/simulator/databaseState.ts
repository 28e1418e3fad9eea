// The end-to-end tests import this file, so it must not depend on React Native.
export interface DatabaseMonitor {
  /** Counts the queued and running writes of all databases. */
  getPendingWriteCount: () => number;
}

declare global {
  interface Window {
    toposcopeDatabase: DatabaseMonitor;
  }
}
