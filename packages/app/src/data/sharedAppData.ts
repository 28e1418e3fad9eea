import type { Services } from "../services/services";
import { openAppData, type AppData } from "./appData";

// On Android the headless task and the interface run in one JavaScript process, in either order.
// Two connections to user.db would lock each other.
const appDataByServices = new WeakMap<Services, Promise<AppData>>();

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
