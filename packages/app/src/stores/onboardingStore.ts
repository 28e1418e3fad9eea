import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface OnboardingState {
  isComplete: boolean;
  completeOnboarding: () => void;
}

export const useOnboardingStore = create<OnboardingState>()(
  persist(
    (set): OnboardingState => ({
      isComplete: false,
      completeOnboarding: () => set({ isComplete: true }),
    }),
    { name: "toposcope.onboarding", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
