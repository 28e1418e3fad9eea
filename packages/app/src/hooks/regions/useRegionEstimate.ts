import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { estimateRegion } from "@toposcope/shared/api";
import type { Bbox } from "@toposcope/shared/geo";
import { useDebounce } from "use-debounce";

import { useAppData } from "../../providers/AppDataContext";
import { isBboxTooLarge } from "../../regions/selection";

const DEBOUNCE_DELAY_MS = 250;

/** While `isCurrent` is false, `estimate` describes an earlier rectangle. */
export function useRegionEstimate(bbox: Bbox) {
  const { api: client } = useAppData();
  const [settledKey] = useDebounce(bbox.join(), DEBOUNCE_DELAY_MS);
  const isTooLarge = isBboxTooLarge(bbox);

  const query = useQuery({
    queryKey: ["regions", "estimate", bbox],
    queryFn: async ({ signal }) => (await estimateRegion({ client, query: { bbox }, signal })).data,
    enabled: settledKey === bbox.join() && !isTooLarge,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    estimate: isTooLarge ? undefined : query.data,
    isCurrent: query.isSuccess && !query.isPlaceholderData,
    isTooLarge,
    error: query.error,
    refetch: query.refetch,
  };
}
