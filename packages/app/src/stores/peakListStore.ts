import type { Panorama, VisiblePeak } from "@toposcope/shared/panorama";
import { router } from "expo-router";
import { create } from "zustand";

export interface PeakListRequest {
  panorama: Panorama;
  onSelect: (peak: VisiblePeak) => void;
}

/** The arguments of the list screen, which are too large for route parameters. */
export const usePeakListStore = create<{ request: PeakListRequest | null }>(() => ({
  request: null,
}));

export function openPeakList(request: PeakListRequest): void {
  usePeakListStore.setState({ request });
  router.push("/visible-peaks");
}
