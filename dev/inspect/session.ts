import { openAppData, type AppData } from "@toposcope/app/src/data/appData";
import { systemClock } from "@toposcope/app/src/services/clock";
import { createMemoryStorage } from "@toposcope/app/testing/memoryStorage";
import { openNodeDatabase } from "@toposcope/app/testing/nodeDatabase";
import { createTerrainService, type TerrainService } from "@toposcope/shared/terrainService";
import axios, { isAxiosError } from "axios";

import { decodeImage, encodeImage } from "./sharpCodec";

export const API_URL = process.env.API_URL || "http://localhost:8080";

/** The app's data layer and terrain service, running in Node on empty in-memory databases. */
export interface Session {
  appData: AppData;
  terrainService: TerrainService;
}

export async function runInSession<Result>(
  task: (session: Session) => Promise<Result>,
): Promise<Result> {
  if (!/^https?:\/\//.test(API_URL)) throw new Error(`API_URL "${API_URL}" is not an HTTP URL.`);

  const appData = await openAppData({
    apiUrl: API_URL,
    clock: systemClock,
    httpAdapter: axios.getAdapter("http"),
    keyValueStorage: createMemoryStorage(),
    openDatabase: () => openNodeDatabase(":memory:"),
    secureStorage: createMemoryStorage(),
  });
  const { readTile } = appData;
  const terrainService = createTerrainService({ readTile, decodeImage, encodeImage });
  try {
    return await task({ appData, terrainService });
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const reason = error.message || error.code;
    throw new Error(`Request ${error.config?.url} to API_URL ${API_URL} failed: ${reason}`, {
      cause: error,
    });
  } finally {
    await appData.close();
  }
}
