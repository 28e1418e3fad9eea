import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

/** Removes trailing slashes, so that an API path can be appended. */
export function normalizeApiUrl(apiUrl: string): string {
  if (!/^https?:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`API address "${apiUrl}" is not an HTTP URL: set EXPO_PUBLIC_API_URL`);
  }
  return apiUrl.replace(/\/+$/, "");
}

export function createHttpClient(apiUrl: string, adapter: AxiosAdapter): AxiosInstance {
  const http = axios.create({
    adapter,
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, not as the ECONNABORTED of an aborted request.
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(rejectCaptivePortalResponse);
  return http;
}

/** The API never sends HTML. A Wi-Fi sign-in page does, and must not replace cached data. */
function rejectCaptivePortalResponse(response: AxiosResponse): AxiosResponse {
  const { config, headers } = response;
  if (!String(headers["content-type"]).startsWith("text/html")) return response;
  throw new AxiosError(`${config.url} returned an HTML page`, AxiosError.ERR_NETWORK, config);
}
