import type { DatabaseSchema } from "../schema";

/** What the user creates, which exists only on this phone. */
export const USER_SCHEMA: DatabaseSchema = {
  fileName: "user.db",
  synchronous: "FULL",
  migrations: [],
};
