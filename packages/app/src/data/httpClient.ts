import axios, { type AxiosAdapter, type AxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string, adapter: AxiosAdapter): AxiosInstance {
  if (!/^https?:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`API address "${apiUrl}" is not an HTTP URL: set EXPO_PUBLIC_API_URL`);
  }

  return axios.create({
    adapter,
    baseURL: apiUrl.replace(/\/$/, ""),
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, not as the ECONNABORTED of an aborted request.
    transitional: { clarifyTimeoutError: true },
  });
}
