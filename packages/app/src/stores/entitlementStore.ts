import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Entitlement, Receipt } from "@toposcope/shared/api";
import { resolveEntitlement, type EntitlementReport } from "@toposcope/shared/entitlement";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The latest reports, persisted so that a plan holds offline. */
interface EntitlementState {
  storeReport: EntitlementReport | null;
  /** It includes purchases from the user's other phones, and counts only while they are signed in. */
  accountReport: (EntitlementReport & { userId: string }) | null;
  /** The receipts of `storeReport`. They are not persisted. */
  receipts: Receipt[];
}

export const useEntitlementStore = create<EntitlementState>()(
  persist((): EntitlementState => ({ storeReport: null, accountReport: null, receipts: [] }), {
    name: "toposcope.entitlement",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ storeReport, accountReport }) => ({ storeReport, accountReport }),
  }),
);

export function selectEntitlement(
  { storeReport, accountReport }: EntitlementState,
  userId: string | undefined,
  now: Date,
): Entitlement {
  const reports = [storeReport, accountReport?.userId === userId ? accountReport : null];
  return resolveEntitlement(
    reports.filter((report) => report !== null),
    now,
  );
}
