import { openAppData, type AppData } from "@toposcope/app/src/data/appData";
import { MAP_SCHEMA } from "@toposcope/app/src/db/map/mapSchema";
import { systemClock } from "@toposcope/app/src/services/clock";
import { createMemoryStorage } from "@toposcope/app/testing/memoryStorage";
import { openNodeDatabase } from "@toposcope/app/testing/nodeDatabase";
import type { ErrorBody } from "@toposcope/shared/api";
import { createTerrainService, type TerrainService } from "@toposcope/shared/terrainService";
import axios, { AxiosError, isAxiosError, type AxiosAdapter } from "axios";
import { InvalidArgumentError } from "commander";
import { existsSync } from "node:fs";

import { decodeImage, encodeImage } from "./sharpCodec";

export const API_URL = process.env.API_URL || "http://localhost:8080";

let offlineFilePath: string | undefined;

/** Makes every session read the map database at `filePath`, and refuse all requests. */
export function selectOfflineFile(filePath: string): void {
  offlineFilePath = filePath;
  if (!existsSync(offlineFilePath)) throw new InvalidArgumentError("The file does not exist.");
}

const refuseRequest: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config));

/** The app's data layer and terrain service, running in Node. */
export interface Session {
  appData: AppData;
  terrainService: TerrainService;
}

export async function runInSession<Result>(
  task: (session: Session) => Promise<Result>,
  mapFilePath = offlineFilePath ?? ":memory:",
): Promise<Result> {
  if (!/^https?:\/\//.test(API_URL)) throw new Error(`API_URL "${API_URL}" is not an HTTP URL.`);

  const appData = await openAppData({
    apiUrl: API_URL,
    clock: systemClock,
    // The app replaces a corrupt file. A file that the user names is never deleted.
    deleteDatabase: () =>
      Promise.reject(new Error(`${mapFilePath} is not an intact map database.`)),
    httpAdapter: offlineFilePath ? refuseRequest : axios.getAdapter("http"),
    keyValueStorage: createMemoryStorage(),
    openDatabase: (fileName) =>
      openNodeDatabase(fileName === MAP_SCHEMA.fileName ? mapFilePath : ":memory:"),
    secureStorage: createMemoryStorage(),
  });
  const { readTile } = appData;
  const terrainService = createTerrainService({ readTile, decodeImage, encodeImage });
  try {
    return await task({ appData, terrainService });
  } catch (error) {
    if (!isAxiosError<Partial<ErrorBody> | null>(error)) throw error;
    if (offlineFilePath) {
      throw new Error(`${offlineFilePath} does not hold ${error.config?.url}.`, { cause: error });
    }
    const reason = error.response?.data?.message ?? (error.message || error.code);
    throw new Error(`Request ${error.config?.url} to API_URL ${API_URL} failed: ${reason}`, {
      cause: error,
    });
  } finally {
    await appData.close();
  }
}
