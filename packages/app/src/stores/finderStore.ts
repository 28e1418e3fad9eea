import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Pose } from "@toposcope/shared/finder";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type FinderMode = "camera" | "panorama";

export const NO_CALIBRATION: Pose = { azimuthDeg: 0, pitchDeg: 0, rollDeg: 0 };

interface FinderState {
  /** Added to the sensors' pose. */
  calibration: Pose;
  /** Null until the camera has measured it. */
  focalLength35mm: number | null;
  preferredMode: FinderMode;
  updateCalibration: (angles: Partial<Pose>) => void;
  setFocalLength35mm: (focalLength35mm: number) => void;
  setPreferredMode: (preferredMode: FinderMode) => void;
}

export const useFinderStore = create<FinderState>()(
  persist(
    (set): FinderState => ({
      calibration: NO_CALIBRATION,
      focalLength35mm: null,
      preferredMode: "camera",
      updateCalibration: (angles) =>
        set((state) => ({ calibration: { ...state.calibration, ...angles } })),
      setFocalLength35mm: (focalLength35mm) => set({ focalLength35mm }),
      setPreferredMode: (preferredMode) => set({ preferredMode }),
    }),
    { name: "toposcope.finder", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
