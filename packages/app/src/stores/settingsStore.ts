import AsyncStorage from "@react-native-async-storage/async-storage";
import type { UnitSystem } from "@toposcope/shared/units";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemePreference = "system" | "light" | "dark";

interface SettingsState {
  unitSystem: UnitSystem;
  themePreference: ThemePreference;
  setUnitSystem: (unitSystem: UnitSystem) => void;
  setThemePreference: (themePreference: ThemePreference) => void;
}

export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      // British maps give heights in metres, so the "uk" system is metric here.
      unitSystem: getLocales()[0].measurementSystem === "us" ? "imperial" : "metric",
      themePreference: "system",
      setUnitSystem: (unitSystem) => set({ unitSystem }),
      setThemePreference: (themePreference) => set({ themePreference }),
    }),
    { name: "toposcope.settings", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
