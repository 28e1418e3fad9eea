// The end-to-end tests import this file, so it must not depend on React Native.
export interface DatabaseMonitor {
  /** Counts the queued and running writes of all databases. */
  getPendingWriteCount: () => number;
  /** Runs SQL on an open database, in one transaction. */
  runScript: (fileName: string, sql: string) => Promise<void>;
}

declare global {
  interface Window {
    toposcopeDatabase: DatabaseMonitor;
  }
}
