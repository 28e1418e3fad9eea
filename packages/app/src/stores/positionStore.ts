import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Position } from "../services/locationService";

interface PositionState {
  /** The current fix. Null before the first one, after an error, and after a long unwatched time. */
  position: Position | null;
  /** The latest fix of this or an earlier launch. */
  lastKnownPosition: Position | null;
  error: Error | null;
  setPosition: (position: Position) => void;
  setError: (error: Error) => void;
}

export const usePositionStore = create<PositionState>()(
  persist(
    (set): PositionState => ({
      position: null,
      lastKnownPosition: null,
      error: null,
      setPosition: (position) => set({ position, lastKnownPosition: position, error: null }),
      setError: (error) => set({ position: null, error }),
    }),
    {
      name: "toposcope.position",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ lastKnownPosition }) => ({ lastKnownPosition }),
    },
  ),
);
