import { useMutation } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import type { AppData } from "../data/appData";
import { getSharedAppData } from "../data/sharedAppData";
import { useServices } from "../providers/ServicesContext";
import type { Services } from "../services/services";
import { useEntitlementStore } from "../stores/entitlementStore";
import { useMapStore } from "../stores/mapStore";
import { useOnboardingStore } from "../stores/onboardingStore";
import { usePlannerStore } from "../stores/plannerStore";
import { usePositionStore } from "../stores/positionStore";
import { useSettingsStore } from "../stores/settingsStore";
import { useStandingsStore } from "../stores/standingsStore";
import { loadFonts } from "../theme/loadFonts";

/** Stores whose persisted state the first screen needs. */
const PERSISTED_STORES = [
  useEntitlementStore,
  useMapStore,
  useOnboardingStore,
  usePlannerStore,
  usePositionStore,
  useSettingsStore,
  useStandingsStore,
];

/** Loads fonts and settings and opens the databases, then hides the splash screen. */
export function useStartup() {
  const services = useServices();
  const {
    data: appData,
    error,
    mutate: start,
  } = useMutation({ mutationFn: () => startApp(services) });

  useEffect(() => start(), [start]);

  useEffect(() => {
    if (appData ?? error) SplashScreen.hide();
  }, [appData, error]);

  return { appData, error, retry: () => start() };
}

async function startApp(services: Services): Promise<AppData> {
  await Promise.all([
    loadFonts(),
    ...PERSISTED_STORES.map(async (store) => store.persist.rehydrate()),
  ]);
  return getSharedAppData(services);
}
