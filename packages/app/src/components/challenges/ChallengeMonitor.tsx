import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { CHALLENGE_LIST_PATH } from "../../hooks/challenges/useChallenges";
import { STANDINGS_QUERY_KEY } from "../../hooks/challenges/useStandings";
import { useTracking } from "../../hooks/tracking/useTracking";
import { useAppData } from "../../providers/AppDataContext";
import { clearStandings, saveProgress } from "../../stores/standingsStore";

/** Syncs climbs at launch, and whenever there is a new one or a new chance to send it. */
export function ChallengeMonitor() {
  const { challengeSync, responseCache, session } = useAppData();
  const { climbVerifier } = useTracking();
  const queryClient = useQueryClient();

  useEffect(() => {
    function syncIf(isDue: boolean) {
      if (isDue) void challengeSync.syncClimbs();
    }
    const unsubscribeFunctions = [
      challengeSync.startSyncing((acceptedClimb) => {
        saveProgress(acceptedClimb);
        void queryClient.invalidateQueries({ queryKey: STANDINGS_QUERY_KEY });
      }),
      climbVerifier.subscribe(({ newClimbs }) => syncIf(newClimbs.some((climb) => climb.verified))),
      responseCache.subscribe(({ path }) => syncIf(path === CHALLENGE_LIST_PATH)),
      session.store.subscribe(({ user }) => {
        if (!user) clearStandings();
      }),
      onlineManager.subscribe(syncIf),
      focusManager.subscribe(syncIf),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [challengeSync, climbVerifier, queryClient, responseCache, session]);

  return null;
}
