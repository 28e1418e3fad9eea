import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ActivityType } from "@toposcope/shared/tracking";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What the next recording starts with. */
interface TrackSetupState {
  type: ActivityType;
  routeId: string | null;
  setType: (type: ActivityType) => void;
  setRouteId: (routeId: string | null) => void;
}

export const useTrackSetupStore = create<TrackSetupState>()(
  persist(
    (set): TrackSetupState => ({
      type: "hike",
      routeId: null,
      setType: (type) => set({ type }),
      setRouteId: (routeId) => set({ routeId }),
    }),
    {
      name: "toposcope.trackSetup",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ type }) => ({ type }),
    },
  ),
);
