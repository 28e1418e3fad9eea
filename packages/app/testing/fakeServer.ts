import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

export const TEST_API_URL = "https://api.test";

export interface FakeReply {
  /** Defaults to 200. */
  status?: number;
  /** Bytes, or a value that is sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

type FakeHandler =
  FakeReply | ((request: InternalAxiosRequestConfig) => FakeReply | Promise<FakeReply>);

export interface FakeServer {
  adapter: AxiosAdapter;
  /** Keyed by method and path without the query string, as in "GET /coverage". Others get 404. */
  handlers: Record<string, FakeHandler>;
  /** The key of every request received. */
  requests: string[];
  isReachable: boolean;
}

/** An in-process API for `Services.httpAdapter`. A test changes its fields to change its replies. */
export function createFakeServer(handlers: FakeServer["handlers"] = {}): FakeServer {
  const server: FakeServer = { adapter: handleRequest, handlers, requests: [], isReachable: true };

  async function handleRequest(config: InternalAxiosRequestConfig) {
    if (!server.isReachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const key = `${config.method?.toUpperCase()} ${new URL(config.url ?? "", TEST_API_URL).pathname}`;
    server.requests.push(key);
    const handler = server.handlers[key] ?? { status: 404 };
    const {
      status = 200,
      body,
      headers = {},
    } = typeof handler === "function" ? await handler(config) : handler;

    const content = body instanceof Uint8Array ? body : (JSON.stringify(body) ?? "");
    const data =
      config.responseType === "arraybuffer"
        ? Uint8Array.from(Buffer.from(content)).buffer
        : content;
    const response = { config, data, headers, status, statusText: "" };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`${key} failed with status ${status}`, undefined, config, null, response);
  }

  return server;
}
