import Sqlite from "better-sqlite3";

import { createDatabase, type Database, type SqlValue } from "../src/db/database";

/** Opens a SQLite file, or ":memory:", in Node. For tests and command-line tools. */
export async function openNodeDatabase(filePath: string): Promise<Database> {
  const connection = await callDriver(() => new Sqlite(filePath));

  return createDatabase({
    getAll: <Row>(sql: string, params: SqlValue[] = []) =>
      callDriver(() => connection.prepare<SqlValue[], Row>(sql).all(...params)),
    getFirst: <Row>(sql: string, params: SqlValue[] = []) =>
      callDriver(() => connection.prepare<SqlValue[], Row>(sql).get(...params) ?? null),
    run: (sql, params = []) => callDriver(() => connection.prepare(sql).run(...params).changes),
    runScript: (sql) => callDriver(() => void connection.exec(sql)),
    close: () => callDriver(() => void connection.close()),
  });
}

function callDriver<Result>(operation: () => Result): Promise<Result> {
  try {
    return Promise.resolve(operation());
  } catch (error) {
    // The driver's errors come from outside Jest's VM context, where they fail `instanceof Error`.
    return Promise.reject(new Error(String(error), { cause: error }));
  }
}
