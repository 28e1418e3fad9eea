import type { Database, OpenDatabase } from "./database";

export interface DatabaseSchema {
  fileName: string;
  /** "FULL" survives power loss. "NORMAL" writes faster and can lose the last commits. */
  synchronous: "FULL" | "NORMAL";
  /** SQL scripts, append-only. `PRAGMA user_version` is the number of scripts applied. */
  migrations: readonly string[];
}

/** The file was written by a newer release of the app. */
export class SchemaVersionError extends Error {
  constructor({ fileName, migrations }: DatabaseSchema, version: number) {
    super(`${fileName} has schema version ${version}; this release supports ${migrations.length}`);
    this.name = "SchemaVersionError";
  }
}

/** Opens the schema's file and applies each pending migration in its own transaction. */
export async function openMigratedDatabase(
  openDatabase: OpenDatabase,
  schema: DatabaseSchema,
): Promise<Database> {
  const database = await openDatabase(schema.fileName);
  try {
    await migrateDatabase(database, schema);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function migrateDatabase(database: Database, schema: DatabaseSchema): Promise<void> {
  const row = await database.getFirst<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > schema.migrations.length) throw new SchemaVersionError(schema, version);

  // auto_vacuum returns deleted rows' disk space. It takes effect only on a file with no content.
  if (version === 0) await database.runScript("PRAGMA auto_vacuum = FULL");
  await database.runScript(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = ${schema.synchronous};
    PRAGMA foreign_keys = ON;
  `);

  for (const [index, migration] of schema.migrations.entries()) {
    if (index < version) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.runScript(migration);
      await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
