import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type FinderMode = "camera" | "panorama";

interface FinderState {
  /** Added to the compass azimuth. */
  calibrationDeg: number;
  /** Null until the camera has measured it. */
  focalLength35mm: number | null;
  preferredMode: FinderMode;
  setCalibrationDeg: (calibrationDeg: number) => void;
  setFocalLength35mm: (focalLength35mm: number) => void;
  setPreferredMode: (preferredMode: FinderMode) => void;
}

export const useFinderStore = create<FinderState>()(
  persist(
    (set): FinderState => ({
      calibrationDeg: 0,
      focalLength35mm: null,
      preferredMode: "camera",
      setCalibrationDeg: (calibrationDeg) => set({ calibrationDeg }),
      setFocalLength35mm: (focalLength35mm) => set({ focalLength35mm }),
      setPreferredMode: (preferredMode) => set({ preferredMode }),
    }),
    { name: "toposcope.finder", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
