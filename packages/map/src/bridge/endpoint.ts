import type { BridgeMessage, MethodTable, SendRequest } from "./messages";

/** A character takes at most three bytes, which keeps a WebView message below 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

export interface EndpointOptions<LocalMethods, Event> {
  methods: LocalMethods;
  postMessage: (text: string) => void;
  onReady?: () => void;
  onEvent?: (event: Event) => void;
}

/** One side of the bridge. The app and the page each hold one. */
export interface Endpoint<RemoteMethods extends MethodTable<RemoteMethods>, Event> {
  request: SendRequest<RemoteMethods>;
  emitEvent: (event: Event) => void;
  reportReady: () => void;
  receiveMessage: (text: string) => void;
  /** Rejects pending and later requests with a `BridgeClosedError`, and stops sending. */
  close: () => void;
}

export class BridgeClosedError extends Error {
  override name = "BridgeClosedError";

  constructor(method: string) {
    super(`The bridge closed before the response to method "${method}".`);
  }
}

interface PendingRequest {
  method: string;
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/** Returns a short `text` unchanged, and a long one as "chunk" messages. */
function splitMessage(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) return [text];

  const chunks: BridgeMessage<never>[] = [];
  for (let start = 0; start < text.length; start += MAX_CHUNK_LENGTH) {
    const end = start + MAX_CHUNK_LENGTH;
    chunks.push({ type: "chunk", text: text.slice(start, end), isLast: end >= text.length });
  }
  return chunks.map((chunk) => JSON.stringify(chunk));
}

export function createEndpoint<
  LocalMethods extends MethodTable<LocalMethods>,
  RemoteMethods extends MethodTable<RemoteMethods>,
  Event = never,
>(options: EndpointOptions<LocalMethods, Event>): Endpoint<RemoteMethods, Event> {
  const methods = new Map<string, unknown>(Object.entries(options.methods));
  const pendingRequests = new Map<number, PendingRequest>();
  const receivedChunks: string[] = [];
  let nextRequestId = 0;
  let isClosed = false;

  function sendMessage(message: BridgeMessage<Event>): void {
    if (isClosed) return;
    for (const text of splitMessage(JSON.stringify(message))) options.postMessage(text);
  }

  function sendRequest(method: string, params: unknown): Promise<unknown> {
    if (isClosed) return Promise.reject(new BridgeClosedError(method));
    return new Promise((resolve, reject) => {
      const id = nextRequestId++;
      pendingRequests.set(id, { method, resolve, reject });
      sendMessage({ type: "request", id, method, params });
    });
  }

  async function serveRequest(id: number, method: string, params: unknown): Promise<void> {
    try {
      const handler = methods.get(method);
      if (typeof handler !== "function") throw new Error(`Unknown method "${method}".`);
      sendMessage({ type: "response", id, result: await Reflect.apply(handler, null, [params]) });
    } catch (thrown) {
      const { name, message, code }: Error & { code?: unknown } =
        thrown instanceof Error ? thrown : new Error(String(thrown));
      sendMessage({ type: "error", id, name, message, code });
    }
  }

  function takePendingRequest(id: number): PendingRequest | undefined {
    const request = pendingRequests.get(id);
    pendingRequests.delete(id);
    return request;
  }

  function receiveMessage(text: string): void {
    const message = JSON.parse(text) as BridgeMessage<Event>;
    switch (message.type) {
      case "ready":
        return options.onReady?.();
      case "event":
        return options.onEvent?.(message.event);
      case "request":
        return void serveRequest(message.id, message.method, message.params);
      case "response":
        return takePendingRequest(message.id)?.resolve(message.result);
      case "error":
        return takePendingRequest(message.id)?.reject(
          Object.assign(new Error(message.message), { name: message.name, code: message.code }),
        );
      case "chunk":
        receivedChunks.push(message.text);
        if (message.isLast) receiveMessage(receivedChunks.splice(0).join(""));
    }
  }

  function close(): void {
    isClosed = true;
    pendingRequests.forEach(({ method, reject }) => reject(new BridgeClosedError(method)));
    pendingRequests.clear();
  }

  return {
    request: sendRequest as SendRequest<RemoteMethods>,
    emitEvent: (event) => sendMessage({ type: "event", event }),
    reportReady: () => sendMessage({ type: "ready" }),
    receiveMessage,
    close,
  };
}
