import { router } from "expo-router";
import { useEffect } from "react";

import type { GatePath } from "../data/accessGate";

const closeListeners = new Map<GatePath, () => void>();

/**
 * Opens a screen that interrupts an action, and resolves to true when it closes. Resolves to false
 * at once when another action waits for that screen, so that a double tap does not act twice.
 */
export function openGateScreen(pathname: GatePath, feature: string): Promise<boolean> {
  if (closeListeners.has(pathname)) return Promise.resolve(false);

  router.push({ pathname, params: { feature } });
  return new Promise((resolve) => closeListeners.set(pathname, () => resolve(true)));
}

/** Reports to `openGateScreen` that the calling screen has closed, by whatever means. */
export function useGateScreen(pathname: GatePath): void {
  useEffect(
    () => () => {
      closeListeners.get(pathname)?.();
      closeListeners.delete(pathname);
    },
    [pathname],
  );
}
