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

/** Restores the state from localStorage, saves each change, and sets `window.toposcopeSimulator`. */
export function attachSimulatorToWindow(): void {
  updateSimulator(
    JSON.parse(localStorage.getItem(SIMULATOR_STORAGE_KEY) ?? "{}") as SimulatorPatch,
  );
  useSimulatorStore.subscribe((state) =>
    localStorage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify(state)),
  );
  window.toposcopeSimulator = { getState: useSimulatorStore.getState, update: updateSimulator };
}
