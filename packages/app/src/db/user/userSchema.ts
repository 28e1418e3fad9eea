import type { DatabaseSchema } from "../schema";
import { CREATE_CLIMBS } from "./migrations/001-climbs";
import { CREATE_ROUTES } from "./migrations/002-routes";
import { CREATE_ACTIVITIES } from "./migrations/003-activities";
import { ADD_CLIMB_SYNC } from "./migrations/004-climb-sync";
import { CREATE_FLYOVER_EXPORTS } from "./migrations/005-flyover-exports";
import { CREATE_TRACK_SAMPLES } from "./migrations/006-track-samples";

/** What the user creates, which exists only on this phone. */
export const USER_SCHEMA: DatabaseSchema = {
  fileName: "user.db",
  synchronous: "FULL",
  migrations: [
    CREATE_CLIMBS,
    CREATE_ROUTES,
    CREATE_ACTIVITIES,
    ADD_CLIMB_SYNC,
    CREATE_FLYOVER_EXPORTS,
    CREATE_TRACK_SAMPLES,
  ],
};
