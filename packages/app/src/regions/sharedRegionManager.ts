import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import type { AppData } from "../data/appData";
import type { Services } from "../services/services";
import { RegionManager } from "./regionManager";

// Downloads outlive the interface, which Android can unmount while the process keeps running.
const managersByAppData = new WeakMap<AppData, RegionManager>();

export function getSharedRegionManager(services: Services, appData: AppData): RegionManager {
  const manager =
    managersByAppData.get(appData) ??
    new RegionManager({
      ...services,
      ...appData,
      computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    });
  managersByAppData.set(appData, manager);
  return manager;
}
