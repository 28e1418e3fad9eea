import { getCoverage } from "@toposcope/shared/api";

import { useCachedQuery } from "./useCachedQuery";

/** The server's first view and data attributions. */
export function useCoverage() {
  return useCachedQuery(["/coverage"], (client) => getCoverage({ client }));
}
