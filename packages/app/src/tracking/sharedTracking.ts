import { getCatalogTile } from "@toposcope/shared/api";
import { randomUUID } from "expo-crypto";

import type { AppData } from "../data/appData";
import { getSharedAppData } from "../data/sharedAppData";
import type { DeviceFix } from "../services/backgroundLocationService";
import type { Services } from "../services/services";
import { useSettingsStore } from "../stores/settingsStore";
import { createTracking, type Tracking } from "./tracking";

// Android's headless task and the interface share one recorder, because two would count fixes twice.
const trackingByAppData = new WeakMap<AppData, Tracking>();

export function getSharedTracking(services: Services, appData: AppData): Tracking {
  const tracking =
    trackingByAppData.get(appData) ??
    createTracking({
      ...services,
      database: appData.userDatabase,
      createId: randomUUID,
      getUnitSystem: () => useSettingsStore.getState().unitSystem,
      readCatalogTile: async ({ x, y }) =>
        (await getCatalogTile({ client: appData.cachedApi, path: { x, y } })).data,
    });
  trackingByAppData.set(appData, tracking);
  return tracking;
}

/** Records a fix while no interface is mounted. */
export async function processHeadlessFix(services: Services, fix: DeviceFix): Promise<void> {
  await getSharedTracking(services, await getSharedAppData(services)).processFix(fix);
}
