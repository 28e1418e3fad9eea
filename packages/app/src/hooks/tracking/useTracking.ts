import { useStore } from "zustand";

import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import type { RecorderSnapshot } from "../../tracking/recorder";
import { getSharedTracking } from "../../tracking/sharedInstances";
import type { Tracking } from "../../tracking/tracking";

export function useTracking(): Tracking {
  return getSharedTracking(useServices(), useAppData());
}

/** `recording` changes with every fix, so select as little of it as possible. */
export function useRecorderSnapshot<Value>(selectValue: (snapshot: RecorderSnapshot) => Value) {
  return useStore(useTracking().recorder.store, selectValue);
}
