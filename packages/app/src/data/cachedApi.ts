import { createApiClient, type ApiClient } from "@toposcope/shared/api";
import type { AxiosAdapter, AxiosResponse } from "axios";

import type { ResponseCache } from "./responseCache";

const FETCHED_AT_HEADER = "x-fetched-at";

/** Creates a client for the generated SDK that answers JSON GET operations from `cache`. */
export function createCachedApi(cache: ResponseCache): ApiClient {
  // The client has no base URL, so `url` is the API path with its query string.
  const adapter: AxiosAdapter = async (config) => {
    const { method, url } = config;
    if (method !== "get" || !url)
      throw new Error(`cachedApi supports only GET, got ${method} ${url}`);

    const { body, fetchedAtMs } = await cache.read(url);
    return {
      config,
      data: body && new TextDecoder().decode(body),
      headers: { [FETCHED_AT_HEADER]: new Date(fetchedAtMs).toISOString() },
      status: body ? 200 : 204,
      statusText: "",
    };
  };

  return createApiClient({
    adapter,
    throwOnError: true,
    transitional: { silentJSONParsing: false },
  });
}

/** Returns when the server last sent or confirmed a response of the cached client, in ISO 8601. */
export function getFetchedAt(response: AxiosResponse): string {
  return String(response.headers[FETCHED_AT_HEADER]);
}
