import { useQuery } from "@tanstack/react-query";
import { sampleTrack } from "@toposcope/shared/tracking";

import {
  getActivity,
  getActivityPreview,
  listFinishedActivities,
  type Activity,
} from "../../db/user/activities";
import { listFixes } from "../../db/user/fixes";
import { useAppData } from "../../providers/AppDataContext";

/** The prefix of every query on an activity's changeable fields. Invalidate it after a write. */
export const ACTIVITIES_QUERY_KEY = ["activities"] as const;

const TRACK_SAMPLE_COUNT = 3000;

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

/** The track of a finished activity, at the resolution that a map or chart needs. */
export function useTrackSamples({ id, distanceM }: Activity) {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: ["trackSamples", id],
    queryFn: async () =>
      sampleTrack(await listFixes(userDatabase, id), distanceM, TRACK_SAMPLE_COUNT),
    staleTime: Infinity,
  });
}

export function useActivityPreview(activityId: string) {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: ["activityPreview", activityId],
    queryFn: () => getActivityPreview(userDatabase, activityId),
    staleTime: Infinity,
  });
}
