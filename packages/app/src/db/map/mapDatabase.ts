import type { Unsubscribe } from "../../services/unsubscribe";
import type { Database, OpenDatabase } from "../database";
import { openMigratedDatabase } from "../schema";
import { MAP_SCHEMA } from "./mapSchema";

export interface MapDatabase extends Database {
  /** Calls `listener` when the file was found corrupt. Later calls see an empty database. */
  subscribeToReset: (listener: () => void) => Unsubscribe;
}

export interface DatabaseFiles {
  openDatabase: OpenDatabase;
  deleteDatabase: (fileName: string) => Promise<void>;
}

/** expo-sqlite exposes SQLITE_CORRUPT and SQLITE_NOTADB only through SQLite's own messages. */
function isCorruptionError(error: unknown): boolean {
  return /database disk image is malformed|file is not a database|malformed database schema/.test(
    String(error),
  );
}

/** Opens map.db, and replaces it with an empty file whenever SQLite reports it as corrupt. */
export async function openMapDatabase(files: DatabaseFiles): Promise<MapDatabase> {
  const listeners = new Set<() => void>();
  let connection = openMigratedDatabase(files.openDatabase, MAP_SCHEMA).catch(recreateFile);
  await connection;

  async function recreateFile(cause: unknown): Promise<Database> {
    if (!isCorruptionError(cause)) throw cause;
    await files.deleteDatabase(MAP_SCHEMA.fileName);
    return openMigratedDatabase(files.openDatabase, MAP_SCHEMA);
  }

  async function runOperation<Result>(operation: (database: Database) => Promise<Result>) {
    const usedConnection = connection;
    const database = await usedConnection;
    try {
      return await operation(database);
    } catch (error) {
      if (isCorruptionError(error) && connection === usedConnection) {
        connection = database.close().then(() => recreateFile(error));
        for (const listener of listeners) listener();
      }
      throw error;
    }
  }

  return {
    getAll: (sql, params) => runOperation((database) => database.getAll(sql, params)),
    getFirst: (sql, params) => runOperation((database) => database.getFirst(sql, params)),
    run: (sql, params) => runOperation((database) => database.run(sql, params)),
    runScript: (sql) => runOperation((database) => database.runScript(sql)),
    runTransaction: (task) => runOperation((database) => database.runTransaction(task)),
    close: async () => (await connection).close(),
    subscribeToReset(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
