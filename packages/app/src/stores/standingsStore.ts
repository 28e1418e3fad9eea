import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Leaderboard, LeaderboardEntry } from "@toposcope/shared/api";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { AcceptedClimb } from "../challenges/challengeSync";

export interface StoredLeaderboard extends Leaderboard {
  /** ISO 8601. */
  fetchedAt: string;
}

/** What the server last sent for one account, persisted so that challenges show offline. */
interface Standings {
  userId: string | null;
  /** By challenge ID. */
  leaderboards: Record<string, StoredLeaderboard>;
  results: LeaderboardEntry[];
}

const NO_STANDINGS: Standings = { userId: null, leaderboards: {}, results: [] };

export const useStandingsStore = create<Standings>()(
  persist(() => NO_STANDINGS, {
    name: "toposcope.standings",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectStandings(state: Standings, userId: string | undefined): Standings {
  return state.userId === userId ? state : NO_STANDINGS;
}

export function saveLeaderboard(userId: string, challengeId: string, board: StoredLeaderboard) {
  const standings = selectStandings(useStandingsStore.getState(), userId);
  const leaderboards = { ...standings.leaderboards, [challengeId]: board };
  useStandingsStore.setState({ ...standings, userId, leaderboards });
}

export function saveProgress({ userId, challengeId, progress }: AcceptedClimb) {
  const stored = selectStandings(useStandingsStore.getState(), userId).leaderboards[challengeId];
  if (stored) saveLeaderboard(userId, challengeId, { ...stored, ownProgress: progress });
}

export function clearStandings() {
  useStandingsStore.setState(NO_STANDINGS);
}

export function saveResults(userId: string, results: LeaderboardEntry[]) {
  useStandingsStore.setState((state) => ({ ...selectStandings(state, userId), userId, results }));
}
