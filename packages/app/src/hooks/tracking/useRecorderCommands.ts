import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { RouteSummary } from "@toposcope/shared/route";
import type { ActivityType } from "@toposcope/shared/tracking";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

import { useServices } from "../../providers/ServicesContext";
import { useTrackSetupStore } from "../../stores/trackSetupStore";
import { getDefaultActivityName } from "../../tracking/activityName";
import { ACTIVITIES_QUERY_KEY } from "../activities/useActivities";
import { CLIMBS_QUERY_KEY } from "../useClimbs";
import { usePermission } from "../usePermission";
import { useTracking } from "./useTracking";

interface StartOptions {
  type: ActivityType;
  route: RouteSummary | undefined;
}

export function useStartRecording() {
  const { clock, haptics } = useServices();
  const { recorder } = useTracking();
  const notifications = usePermission("notifications");

  return useMutation({
    async mutationFn({ type, route }: StartOptions) {
      if (notifications.state === "undetermined") await notifications.request();
      const name = route?.name ?? getDefaultActivityName(type, clock.now());
      await recorder.start({ id: randomUUID(), name, type, routeId: route?.id ?? null });
    },
    onSuccess() {
      haptics.playEffect("impact");
      useTrackSetupStore.getState().setRouteId(null);
    },
  });
}

export function useSetPaused() {
  const { haptics } = useServices();
  const { recorder } = useTracking();

  return useMutation({
    mutationFn: (isPaused: boolean) => (isPaused ? recorder.pause() : recorder.resume()),
    onSuccess: () => haptics.playEffect("impact"),
  });
}

/** Opens the activity once it is saved. */
export function useFinishRecording() {
  const { haptics } = useServices();
  const { recorder } = useTracking();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => recorder.finish(),
    onSuccess(activityId) {
      haptics.playEffect("success");
      void queryClient.invalidateQueries({ queryKey: ACTIVITIES_QUERY_KEY });
      router.push(`/activities/${activityId}`);
    },
  });
}

export function useDiscardRecording() {
  const { recorder } = useTracking();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => recorder.discard(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CLIMBS_QUERY_KEY }),
  });
}
