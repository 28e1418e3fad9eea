import type { Database } from "@toposcope/app/src/db/database";
import { openExpoDatabase } from "@toposcope/app/src/services/native/expoDatabase";

import { useSimulatorStore } from "../simulator/simulatorStore";

const databasesByFileName = new Map<string, Database>();
let pendingWriteCount = 0;

export function attachDatabaseToWindow(): void {
  window.toposcopeDatabase = {
    getPendingWriteCount: () => pendingWriteCount,
    runScript: (fileName, sql) =>
      databasesByFileName.get(fileName)!.runTransaction(({ runScript }) => runScript(sql)),
  };
}

/** Writes fail with SQLite's own message while the simulated phone has no free storage. */
export async function openSimulatedDatabase(fileName: string): Promise<Database> {
  const database = await openExpoDatabase(fileName);
  databasesByFileName.set(fileName, database);
  return {
    ...database,
    run: (sql, params) => runWrite(() => database.run(sql, params)),
    runTransaction: (task) => runWrite(() => database.runTransaction(task)),
  };
}

function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  const isFull = useSimulatorStore.getState().freeStorageBytes === 0;
  if (isFull) return Promise.reject(new Error("database or disk is full"));

  pendingWriteCount++;
  return write().finally(() => pendingWriteCount--);
}
