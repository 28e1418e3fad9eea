import { useMutation, useQueryClient } from "@tanstack/react-query";
import { readGpxFile } from "@toposcope/shared/gpx";
import type { ActivityType, ImportedTrack } from "@toposcope/shared/tracking";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

import { deleteActivity, renameActivity, type Activity } from "../../db/user/activities";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import { useTerrainService } from "../../providers/TerrainProvider";
import { exportActivity, importActivity } from "../../tracking/activityGpx";
import { useTracking } from "../tracking/useTracking";
import { CLIMBS_QUERY_KEY } from "../useClimbs";
import { ACTIVITIES_QUERY_KEY } from "./useActivities";

export function useRenameActivity(activityId: string) {
  const { userDatabase } = useAppData();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (name: string) => renameActivity(userDatabase, activityId, name),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACTIVITIES_QUERY_KEY }),
  });
}

/** Leaves the activity's screen once it is deleted. */
export function useDeleteActivity(activityId: string) {
  const { userDatabase } = useAppData();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteActivity(userDatabase, activityId),
    onSuccess() {
      router.back();
      void queryClient.invalidateQueries({ queryKey: ACTIVITIES_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: CLIMBS_QUERY_KEY });
    },
  });
}

export function useExportActivity(activity: Activity) {
  const { userDatabase } = useAppData();
  const { files } = useServices();
  return useMutation({
    mutationFn: async () => files.shareText(await exportActivity(userDatabase, activity)),
  });
}

/** `data` is null when the user closes the picker. */
export function usePickTrack() {
  const { files } = useServices();
  const { readTrackGpx } = useTerrainService();
  return useMutation({
    async mutationFn() {
      const document = await files.pickDocument();
      return document && readGpxFile(document, readTrackGpx);
    },
    // A track can take tens of megabytes.
    gcTime: 0,
  });
}

/** Opens the activity once it is stored. */
export function useImportActivity(track: ImportedTrack, name: string) {
  const { userDatabase } = useAppData();
  const { climbVerifier } = useTracking();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(type: ActivityType) {
      const id = randomUUID();
      await importActivity(userDatabase, track, { id, name, type });
      return id;
    },
    onSuccess(activityId) {
      void climbVerifier.checkActivity(activityId);
      void queryClient.invalidateQueries({ queryKey: ACTIVITIES_QUERY_KEY });
      router.push(`/activities/${activityId}`);
    },
  });
}
