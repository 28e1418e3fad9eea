import { useQuery } from "@tanstack/react-query";
import type { FlyoverPath, FlyoverRequest } from "@toposcope/shared/api";
import type { FlyoverSource } from "@toposcope/shared/flyover";
import type { TravelMode } from "@toposcope/shared/route";
import type { ActivityType } from "@toposcope/shared/tracking";

import type { Database } from "../../db/database";
import { getActivity, getTrackSamples } from "../../db/user/activities";
import type { FlyoverSubjectId } from "../../db/user/flyoverExports";
import { getRoute } from "../../db/user/routes";
import { useAppData } from "../../providers/AppDataContext";
import { useTerrainService } from "../../providers/TerrainProvider";

interface Description {
  title: string;
  kind: TravelMode | ActivityType | "imported";
  lineStyle: FlyoverRequest["lineStyle"];
  /** When the line last changed. */
  changedAt: string;
}

/** A route or an activity, with its camera path. */
export interface FlyoverSubject extends Description {
  id: FlyoverSubjectId;
  source: FlyoverSource;
  path: FlyoverPath;
}

type StoredSubject = (Description & FlyoverSource) | null;

async function readRoute(database: Database, routeId: string): Promise<StoredSubject> {
  const route = await getRoute(database, routeId);
  if (!route) return null;
  const { name, profile, updatedAt, samples, ascentM } = route;
  const kind = profile?.mode ?? "imported";
  return { title: name, kind, lineStyle: "route", changedAt: updatedAt, samples, ascentM };
}

async function readActivity(database: Database, activityId: string): Promise<StoredSubject> {
  const activity = await getActivity(database, activityId);
  if (!activity) return null;
  const { name, type, startedAt, ascentM } = activity;
  const samples = await getTrackSamples(database, activity);
  return { title: name, kind: type, lineStyle: "track", changedAt: startedAt, samples, ascentM };
}

/** `data` is null when the subject does not exist or has no length. */
export function useFlyoverSubject(id: FlyoverSubjectId) {
  const { userDatabase } = useAppData();
  const terrainService = useTerrainService();

  return useQuery({
    queryKey: ["flyoverSubject", id],
    async queryFn(): Promise<FlyoverSubject | null> {
      const stored = id.routeId
        ? await readRoute(userDatabase, id.routeId)
        : await readActivity(userDatabase, id.activityId ?? "");
      if (!stored?.samples.at(-1)?.distanceM) return null;
      const { samples, ascentM, ...description } = stored;
      const source = { samples, ascentM };
      return { ...description, id, source, path: await terrainService.planFlyover(source) };
    },
    // The subject cannot change while its flyover is open, but can before the next.
    staleTime: Infinity,
    gcTime: 0,
  });
}
