import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";

import { createQueryClient } from "../data/queryClient";
import { useServices } from "./ServicesContext";

/** Provides React Query, and tells it about connectivity and the app's foreground state. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { connectivity } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => onlineManager.setEventListener(connectivity.subscribe), [connectivity]);

  useEffect(() => {
    // iOS is "inactive" under a system prompt, while the screen is still visible.
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState !== "background"),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
