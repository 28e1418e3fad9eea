import { focusManager } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import type { RecorderSnapshot } from "../../tracking/recorder";
import { getSharedTracking } from "../../tracking/sharedTracking";
import type { Tracking } from "../../tracking/tracking";

export function useTracking(): Tracking {
  return getSharedTracking(useServices(), useAppData());
}

/** Renders the caller on every fix, except while the app is in the background. */
export function useRecorderSnapshot(): RecorderSnapshot {
  const { store } = useTracking().recorder;
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFunctions = [
        store.subscribe(() => focusManager.isFocused() && listener()),
        focusManager.subscribe(listener),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
