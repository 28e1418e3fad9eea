import { openDatabaseAsync } from "expo-sqlite";

import { createDatabase, type Database } from "../../db/database";

export async function openExpoDatabase(fileName: string): Promise<Database> {
  const connection = await openDatabaseAsync(fileName);

  return createDatabase({
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: (sql, params = []) => connection.getFirstAsync(sql, params),
    run: async (sql, params = []) => (await connection.runAsync(sql, params)).changes,
    runScript: (sql) => connection.execAsync(sql),
    close: () => connection.closeAsync(),
  });
}
