import type { MapSelection } from "@toposcope/map/mapProtocol";
import { router } from "expo-router";
import { create } from "zustand";

interface SelectionState {
  /** What the Map screen highlights, centres on and shows a sheet for. */
  selection: MapSelection | null;
  setSelection: (selection: MapSelection | null) => void;
  clearSelection: () => void;
}

export const useSelectionStore = create<SelectionState>((set) => ({
  selection: null,
  setSelection: (selection) => set({ selection }),
  clearSelection: () => set({ selection: null }),
}));

/** Opens the Map screen from any other, centred on `selection`. */
export function showOnMap(selection: MapSelection): void {
  useSelectionStore.setState({ selection: { ...selection } });
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}
