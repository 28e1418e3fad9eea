import { useQuery } from "@tanstack/react-query";
import type { Photo } from "@toposcope/shared/api";
import { fromByteArray } from "base64-js";

import { useAppData } from "../../providers/AppDataContext";

/** Reads a photo through map.db, so that it also shows offline, and returns a `data:` URI. */
export function usePhotoUri({ url }: Photo) {
  const { responseCache } = useAppData();
  return useQuery({
    queryKey: [url],
    queryFn: async () => {
      const { body } = await responseCache.read(url);
      if (!body) throw new Error(`Photo ${url} has no body`);
      return `data:image/jpeg;base64,${fromByteArray(body)}`;
    },
    staleTime: Infinity,
    // A URI takes hundreds of kilobytes, so it is released with its last view.
    gcTime: 0,
  });
}
