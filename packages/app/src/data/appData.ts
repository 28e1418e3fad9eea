import { createApiClient, type ApiClient, type CatalogEntry } from "@toposcope/shared/api";
import type { Bbox } from "@toposcope/shared/geo";
import { formatTileKey, type TileReader } from "@toposcope/shared/tiles";
import type { AxiosAdapter } from "axios";

import { ChallengeSync } from "../challenges/challengeSync";
import type { Database } from "../db/database";
import { openMapDatabase, type DatabaseFiles, type MapDatabase } from "../db/map/mapDatabase";
import { openMigratedDatabase } from "../db/schema";
import { USER_SCHEMA } from "../db/user/userSchema";
import type { Clock } from "../services/clock";
import type { KeyValueStorage } from "../services/keyValueStorage";
import { createAuthenticatedApi } from "./authenticatedApi";
import { createCachedApi } from "./cachedApi";
import { readCatalog } from "./catalog";
import { createHttpClient, normalizeApiUrl } from "./httpClient";
import { ResponseCache } from "./responseCache";
import { Session } from "./session";

const MAX_CACHE_SIZE_BYTES = 300e6;

/** The data layer. It imports nothing from React Native, so it also runs in Node. */
export interface AppData {
  /** Always asks the server. For writes, and for reads that belong to an account. */
  api: ApiClient;
  /** Has no trailing slash. For requests that use neither client. */
  apiUrl: string;
  /** Reads through map.db. For public JSON data that has to work offline. */
  cachedApi: ApiClient;
  challengeSync: ChallengeSync;
  responseCache: ResponseCache;
  session: Session;
  readTile: TileReader;
  readCatalog: (bbox: Bbox) => Promise<CatalogEntry[]>;
  mapDatabase: MapDatabase;
  userDatabase: Database;
  close: () => Promise<void>;
}

export interface AppDataOptions extends DatabaseFiles {
  apiUrl: string;
  clock: Clock;
  httpAdapter: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
}

export async function openAppData(options: AppDataOptions): Promise<AppData> {
  const { clock, httpAdapter, openDatabase } = options;
  const apiUrl = normalizeApiUrl(options.apiUrl);
  const http = createHttpClient(apiUrl, httpAdapter);
  const session = new Session({
    ...options,
    client: createApiClient({ axios: http, throwOnError: true }),
  });
  await session.restoreUser();

  const userDatabase = await openMigratedDatabase(openDatabase, USER_SCHEMA);
  const mapDatabase = await openMapDatabase(options).catch(async (error: unknown) => {
    await userDatabase.close();
    throw error;
  });

  const responseCache = new ResponseCache({
    database: mapDatabase,
    http,
    clock,
    maxSizeBytes: MAX_CACHE_SIZE_BYTES,
  });
  const api = createAuthenticatedApi(http, session);
  const cachedApi = createCachedApi(responseCache);

  return {
    api,
    apiUrl,
    cachedApi,
    challengeSync: new ChallengeSync({ ...options, api, cachedApi, session, userDatabase }),
    responseCache,
    session,
    readTile: async (kind, address) =>
      (await responseCache.read(`/tiles/${kind}/${formatTileKey(address)}`)).body,
    readCatalog: (bbox) => readCatalog(cachedApi, bbox),
    mapDatabase,
    userDatabase,
    async close() {
      await responseCache.waitUntilIdle();
      await Promise.all([mapDatabase.close(), userDatabase.close()]);
    },
  };
}
