import { getHut } from "@toposcope/shared/api";

import { useCachedQuery } from "../useCachedQuery";

export function useHut(id: string) {
  return useCachedQuery([`/huts/${id}`], (client) => getHut({ client, path: { id } }));
}
