import type { DatabaseSchema } from "../schema";
import { CREATE_RESPONSES } from "./migrations/001-responses";
import { CREATE_SEARCH_INDEX } from "./migrations/002-search-index";
import { CREATE_REGIONS } from "./migrations/003-regions";

/** Data from the server, all of which can be downloaded again. */
export const MAP_SCHEMA: DatabaseSchema = {
  fileName: "map.db",
  synchronous: "NORMAL",
  migrations: [CREATE_RESPONSES, CREATE_SEARCH_INDEX, CREATE_REGIONS],
};
