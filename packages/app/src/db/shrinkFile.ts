import type { SqlExecutor } from "./database";

/**
 * Applies the write-ahead log, which returns the space of deleted rows. SQLite refuses this while
 * a read is open on the connection; its next automatic checkpoint then shrinks the file.
 */
export async function shrinkFile(database: SqlExecutor): Promise<void> {
  try {
    await database.runScript("PRAGMA wal_checkpoint(TRUNCATE)");
  } catch (error) {
    if (!String(error).includes("is locked")) throw error;
  }
}
