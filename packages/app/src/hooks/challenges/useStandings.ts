import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { getLeaderboard, listChallengeResults } from "@toposcope/shared/api";
import { useEffect, useState } from "react";

import { watchLeaderboard } from "../../challenges/liveLeaderboard";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import {
  saveLeaderboard,
  saveResults,
  selectStandings,
  useStandingsStore,
} from "../../stores/standingsStore";
import { useIsOnline } from "../useIsOnline";
import { useIsScreenActive } from "../useIsScreenActive";
import { useUser } from "../useUser";

export const STANDINGS_QUERY_KEY = ["standings"] as const;

export type LeaderboardQuery = ReturnType<typeof useLeaderboard>;

/** Returns the stored leaderboard at once, and keeps it current while the screen is active. */
export function useLeaderboard(challengeId: string) {
  const { api: client } = useAppData();
  const { clock } = useServices();
  const userId = useUser()?.id;
  const { leaderboards } = useStandingsStore((state) => selectStandings(state, userId));
  const isLive = useLiveUpdates(challengeId, userId);

  const { error, refetch } = useQuery({
    queryKey: [...STANDINGS_QUERY_KEY, userId, challengeId],
    queryFn: userId
      ? async ({ signal }) => {
          const { data } = await getLeaderboard({ client, path: { id: challengeId }, signal });
          saveLeaderboard(userId, challengeId, { ...data, fetchedAt: clock.now().toISOString() });
          return data;
        }
      : skipToken,
    enabled: useIsScreenActive(),
  });

  return { data: leaderboards[challengeId], error: isLive ? null : error, isLive, refetch };
}

/** The user's entry in each challenge that they took part in. */
export function useChallengeResults() {
  const { api: client } = useAppData();
  const userId = useUser()?.id;

  useQuery({
    queryKey: [...STANDINGS_QUERY_KEY, userId, "results"],
    queryFn: userId
      ? async ({ signal }) => {
          const { data } = await listChallengeResults({ client, signal });
          saveResults(userId, data);
          return data;
        }
      : skipToken,
    enabled: useIsScreenActive(),
  });

  return useStandingsStore((state) => selectStandings(state, userId).results);
}

/** Returns whether the WebSocket is connected. */
function useLiveUpdates(challengeId: string, userId: string | undefined): boolean {
  const { apiUrl, session } = useAppData();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    if (!userId || !isOnline || !isScreenActive) return undefined;
    return watchLeaderboard({
      apiUrl,
      challengeId,
      getAccessToken: () => session.getAccessToken(),
      onLeaderboard(data) {
        // A request that is still under way could return an older leaderboard.
        void queryClient.cancelQueries({ queryKey: [...STANDINGS_QUERY_KEY, userId, challengeId] });
        saveLeaderboard(userId, challengeId, { ...data, fetchedAt: clock.now().toISOString() });
        setIsLive(true);
      },
      onDisconnect: () => setIsLive(false),
    });
  }, [apiUrl, challengeId, clock, isOnline, isScreenActive, queryClient, session, userId]);

  return isLive;
}
