import { useQuery } from "@tanstack/react-query";

import { listPeakClimbs } from "../db/user/climbs";
import { useAppData } from "../providers/AppDataContext";

/** The prefix of every query on the climbs table. Invalidate it after a write. */
export const CLIMBS_QUERY_KEY = ["climbs"] as const;

export function usePeakClimbs(peakId: string) {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [...CLIMBS_QUERY_KEY, "peak", peakId],
    queryFn: () => listPeakClimbs(userDatabase, peakId),
  });
}
