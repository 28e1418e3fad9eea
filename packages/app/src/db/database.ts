import { createTaskQueue } from "@toposcope/shared/taskQueue";

export type SqlValue = string | number | Uint8Array | null;

/** Runs SQL with positional `?` parameters. */
export interface SqlExecutor {
  getAll: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
  getFirst: <Row>(sql: string, params?: SqlValue[]) => Promise<Row | null>;
  /** Runs one write statement and resolves to the number of changed rows. */
  run: (sql: string, params?: SqlValue[]) => Promise<number>;
  /** Runs several statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
}

/** What a SQLite driver provides. */
export interface SqlConnection extends SqlExecutor {
  close: () => Promise<void>;
}

export interface Database extends SqlConnection {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must write through
   * `transaction`: a write through the database waits for the transaction to end, and deadlocks.
   */
  runTransaction: <Result>(task: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

export type OpenDatabase = (fileName: string) => Promise<Database>;

/**
 * Serializes the writes and transactions of `connection`, so that a rollback never discards an
 * unrelated write. Reads do not wait, and can see the rows of an open transaction.
 */
export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();

  return {
    getAll: connection.getAll,
    getFirst: connection.getFirst,
    run: (sql, params) => enqueueTask(() => connection.run(sql, params)),
    runScript: (sql) => enqueueTask(() => connection.runScript(sql)),
    runTransaction: (task) => enqueueTask(() => runTransaction(connection, task)),
    close: () => enqueueTask(connection.close),
  };
}

async function runTransaction<Result>(
  connection: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await connection.runScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
