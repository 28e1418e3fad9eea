import { getPeak } from "@toposcope/shared/api";

import { useCachedQuery } from "../useCachedQuery";

export function usePeak(id: string) {
  return useCachedQuery([`/peaks/${id}`], (client) => getPeak({ client, path: { id } }));
}
