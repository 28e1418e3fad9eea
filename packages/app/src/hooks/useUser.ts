import type { User } from "@toposcope/shared/api";
import { useStore } from "zustand";

import { useAppData } from "../providers/AppDataContext";

/** The signed-in user, also while offline. */
export function useUser(): User | null {
  return useStore(useAppData().session.store, (state) => state.user);
}
