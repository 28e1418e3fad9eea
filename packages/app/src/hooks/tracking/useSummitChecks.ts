import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useEffect } from "react";

import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import { ACTIVITIES_QUERY_KEY } from "../activities/useActivities";
import { CLIMBS_QUERY_KEY } from "../useClimbs";
import { useTracking } from "./useTracking";

/** A climb can count for a challenge until 30 days after the end of its month. */
const RECHECK_PERIOD_DAYS = 61;

/** Checks tracks whenever peak data may have become available. */
export function useSummitChecks(): void {
  const { clock, haptics } = useServices();
  const { responseCache } = useAppData();
  const { climbVerifier } = useTracking();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      climbVerifier.subscribe(({ activity, newClimbs: [climb] }) => {
        if (climb) void queryClient.invalidateQueries({ queryKey: CLIMBS_QUERY_KEY });
        if (activity.state === "finished") {
          void queryClient.invalidateQueries({ queryKey: ACTIVITIES_QUERY_KEY });
        } else if (climb) {
          haptics.playEffect("success");
        }
      }),
    [climbVerifier, haptics, queryClient],
  );

  useEffect(() => {
    function checkPendingActivities(isAvailable: boolean) {
      if (isAvailable) void climbVerifier.checkPendingActivities();
    }
    checkPendingActivities(true);
    const unsubscribeFunctions = [
      onlineManager.subscribe(checkPendingActivities),
      focusManager.subscribe(checkPendingActivities),
      responseCache.subscribe(({ path, hasChanged }) => {
        if (!hasChanged || !path.startsWith("/tiles/catalog/")) return;
        const startedSince = dayjs(clock.now()).subtract(RECHECK_PERIOD_DAYS, "day");
        void climbVerifier.recheckActivities(startedSince.toDate());
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [climbVerifier, clock, responseCache]);
}
