import AsyncStorage from "@react-native-async-storage/async-storage";
import type { MapCamera, MapLayers, SteepnessFilter } from "@toposcope/map/mapProtocol";
import dayjs from "dayjs";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type Season = "summer" | "winter";
export type LayerName = Exclude<keyof MapLayers, "winter">;

const SUMMER_LAYERS: MapLayers = {
  trails: true,
  pistes: false,
  touring: false,
  huts: true,
  cableCars: true,
  steepness: false,
  snowDepth: false,
  winter: false,
};

const WINTER_LAYERS = {
  ...SUMMER_LAYERS,
  trails: false,
  pistes: true,
  touring: true,
  winter: true,
};

interface MapStoreState {
  season: Season;
  layersBySeason: Record<Season, MapLayers>;
  is3d: boolean;
  /** Where the Map screen last came to rest. */
  camera: MapCamera | null;
  steepnessFilter: SteepnessFilter | null;
  steepnessFilterSetAtMs: number;
  setSeason: (season: Season) => void;
  setLayer: (name: LayerName, isVisible: boolean) => void;
  setIs3d: (is3d: boolean) => void;
  setCamera: (camera: MapCamera) => void;
  updateSteepnessFilter: (changes: Partial<SteepnessFilter>, now: Date) => void;
  clearSteepnessFilter: () => void;
  /** A filter follows one day's avalanche bulletin, so it ends with the local day. */
  expireSteepnessFilter: (now: Date) => void;
}

const EMPTY_FILTER: SteepnessFilter = {
  aspectSectors: [],
  minElevationM: null,
  maxElevationM: null,
};

/** Returns null for a filter that selects everything. */
function mergeFilter(filter: SteepnessFilter | null, changes: Partial<SteepnessFilter>) {
  const merged = { ...EMPTY_FILTER, ...filter, ...changes };
  const { aspectSectors, minElevationM, maxElevationM } = merged;
  if (aspectSectors.length === 0 && minElevationM === null && maxElevationM === null) return null;

  // An empty elevation range would dim every slope, so the changed limit lifts the other.
  const isRangeEmpty = (minElevationM ?? -Infinity) >= (maxElevationM ?? Infinity);
  return isRangeEmpty ? { ...EMPTY_FILTER, aspectSectors, ...changes } : merged;
}

export const useMapStore = create<MapStoreState>()(
  persist(
    (set, get): MapStoreState => ({
      season: "summer",
      layersBySeason: { summer: SUMMER_LAYERS, winter: WINTER_LAYERS },
      is3d: true,
      camera: null,
      steepnessFilter: null,
      steepnessFilterSetAtMs: 0,
      setSeason: (season) => set({ season }),
      setLayer(name, isVisible) {
        const { season, layersBySeason } = get();
        const layers = { ...layersBySeason[season], [name]: isVisible };
        set({ layersBySeason: { ...layersBySeason, [season]: layers } });
      },
      setIs3d: (is3d) => set({ is3d }),
      setCamera: (camera) => set({ camera }),
      updateSteepnessFilter: (changes, now) =>
        set({
          steepnessFilter: mergeFilter(get().steepnessFilter, changes),
          steepnessFilterSetAtMs: now.getTime(),
        }),
      clearSteepnessFilter: () => set({ steepnessFilter: null }),
      expireSteepnessFilter(now) {
        const { steepnessFilter, steepnessFilterSetAtMs, clearSteepnessFilter } = get();
        const isSameDay = dayjs(now).isSame(steepnessFilterSetAtMs, "day");
        if (steepnessFilter && !isSameDay) clearSteepnessFilter();
      },
    }),
    { name: "toposcope.map", storage: createJSONStorage(() => AsyncStorage) },
  ),
);

/** The user's layers for the current season. */
export function useMapLayers(): MapLayers {
  return useMapStore((state) => state.layersBySeason[state.season]);
}
