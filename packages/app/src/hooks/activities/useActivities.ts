import { useQuery } from "@tanstack/react-query";

import {
  getActivity,
  getTrackSamples,
  listFinishedActivities,
  type Activity,
} from "../../db/user/activities";
import { useAppData } from "../../providers/AppDataContext";

/** The prefix of every query on an activity's changeable fields. Invalidate it after a write. */
export const ACTIVITIES_QUERY_KEY = ["activities"] as const;

export function useActivities() {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [...ACTIVITIES_QUERY_KEY, "list"],
    queryFn: () => listFinishedActivities(userDatabase),
  });
}

/** `data` is null for an activity that does not exist. */
export function useActivity(activityId: string) {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [...ACTIVITIES_QUERY_KEY, "detail", activityId],
    queryFn: () => getActivity(userDatabase, activityId),
  });
}

export function useTrackSamples(activity: Activity) {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: ["trackSamples", activity.id],
    queryFn: () => getTrackSamples(userDatabase, activity),
    staleTime: Infinity,
  });
}
