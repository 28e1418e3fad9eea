import AsyncStorage from "@react-native-async-storage/async-storage";
import type { CatalogEntry } from "@toposcope/shared/api";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_ENTRY_COUNT = 5;

interface RecentSearchState {
  /** The chosen search results, latest first. */
  entries: CatalogEntry[];
  addEntry: (entry: CatalogEntry) => void;
  setEntries: (entries: CatalogEntry[]) => void;
}

export const useRecentSearchStore = create<RecentSearchState>()(
  persist(
    (set, get): RecentSearchState => ({
      entries: [],
      addEntry(entry) {
        const otherEntries = get().entries.filter(({ id }) => id !== entry.id);
        set({ entries: [entry, ...otherEntries].slice(0, MAX_ENTRY_COUNT) });
      },
      setEntries: (entries) => set({ entries }),
    }),
    { name: "toposcope.recentSearches", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
