import { createContext, use } from "react";

import type { AppData } from "../data/appData";

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) throw new Error("useAppData must be called inside AppProviders");
  return appData;
}
