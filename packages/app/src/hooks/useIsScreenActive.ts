import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

const subscribe = (listener: () => void) => focusManager.subscribe(listener);

/** True while the calling screen is focused and the app is in the foreground. Gates sensors. */
export function useIsScreenActive(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return isScreenFocused && isAppInForeground;
}
