import { useQuery } from "@tanstack/react-query";

import { listClimbs, type ClimbedPeak } from "../../db/user/climbs";
import { useAppData } from "../../providers/AppDataContext";
import { CLIMBS_QUERY_KEY } from "../useClimbs";

/** Every climb, latest first. */
export function useClimbLog() {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [...CLIMBS_QUERY_KEY, "log"],
    queryFn: () => listClimbs(userDatabase),
  });
}

/** In the order climbed. */
export function useActivityClimbs(activityId: string): ClimbedPeak[] {
  const climbs = useClimbLog().data ?? [];
  return climbs.filter((climb) => climb.activityId === activityId).reverse();
}
