import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  INITIAL_DRAFT_STATE,
  reduceDraft,
  type Draft,
  type DraftAction,
  type DraftState,
} from "@toposcope/shared/route";
import { router } from "expo-router";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const usePlannerStore = create<DraftState>()(
  persist(() => INITIAL_DRAFT_STATE, {
    name: "toposcope.planner",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns false when the reducer refused the action. */
export function dispatchDraftAction(action: DraftAction): boolean {
  const state = usePlannerStore.getState();
  const nextState = reduceDraft(state, action);
  usePlannerStore.setState(nextState);
  return nextState !== state;
}

/** Opens the planner with a new draft. Undo restores the one that it replaces. */
export function openPlanner(draft: Partial<Draft>): void {
  dispatchDraftAction({ type: "replace", draft });
  router.push("/planner");
}
