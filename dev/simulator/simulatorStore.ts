import { create } from "zustand";
import { subscribeWithSelector } from "zustand/middleware";

import {
  applySimulatorPatch,
  DEFAULT_SIMULATOR_STATE,
  SIMULATOR_STORAGE_KEY,
  type SimulatorPatch,
} from "./simulatorState";

export const useSimulatorStore = create(subscribeWithSelector(() => DEFAULT_SIMULATOR_STATE));

export function updateSimulator(patch: SimulatorPatch): void {
  useSimulatorStore.setState((state) => applySimulatorPatch(state, patch));
}

/** Restores the state from `storage`, and saves each change there. */
export function persistSimulator(storage: Pick<Storage, "getItem" | "setItem">): void {
  useSimulatorStore.subscribe((state) =>
    storage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify(state)),
  );
  updateSimulator(JSON.parse(storage.getItem(SIMULATOR_STORAGE_KEY) ?? "{}") as SimulatorPatch);
}

/** Persists the state in localStorage, and sets `window.toposcopeSimulator`. */
export function attachSimulatorToWindow(): void {
  persistSimulator(localStorage);
  window.toposcopeSimulator = { getState: useSimulatorStore.getState, update: updateSimulator };
}
