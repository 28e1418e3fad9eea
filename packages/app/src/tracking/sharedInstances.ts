import { getCatalogTile } from "@toposcope/shared/api";
import { randomUUID } from "expo-crypto";

import { openAppData, type AppData } from "../data/appData";
import type { DeviceFix } from "../services/backgroundLocationService";
import type { Services } from "../services/services";
import { useSettingsStore } from "../stores/settingsStore";
import { createTracking, type Tracking } from "./tracking";

// On Android the headless task and the interface run in one JavaScript process, in either order.
// Two connections to user.db would lock each other, and two recorders would count fixes twice.
const appDataByServices = new WeakMap<Services, Promise<AppData>>();
const trackingByAppData = new WeakMap<AppData, Tracking>();

/** Opens the data layer on the first call, and again after a failure. */
export function getSharedAppData(services: Services): Promise<AppData> {
  const appData =
    appDataByServices.get(services) ??
    openAppData(services).catch((error: unknown) => {
      appDataByServices.delete(services);
      throw error;
    });
  appDataByServices.set(services, appData);
  return appData;
}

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
