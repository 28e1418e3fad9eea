import type { BridgeMessage, MethodTable, SendRequest } from "./messages";

export interface EndpointOptions<LocalMethods, Event, Message = string> {
  methods: LocalMethods;
  postMessage: (message: Message) => void;
  onReady?: () => void;
  onEvent?: (event: Event) => void;
}

/** One side of a bridge. */
export interface Endpoint<
  RemoteMethods extends MethodTable<RemoteMethods>,
  Event,
  Message = string,
> {
  request: SendRequest<RemoteMethods>;
  emitEvent: (event: Event) => void;
  reportReady: () => void;
  receiveMessage: (message: Message) => void;
  /** Rejects pending and later requests with a `BridgeClosedError`, and stops sending. */
  close: () => void;
}

export type MessageEndpoint<
  RemoteMethods extends MethodTable<RemoteMethods>,
  Event = never,
> = Endpoint<RemoteMethods, Event, BridgeMessage<Event>>;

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

/** Creates an endpoint that exchanges message objects, as a page and its worker do. */
export function createMessageEndpoint<
  LocalMethods extends MethodTable<LocalMethods>,
  RemoteMethods extends MethodTable<RemoteMethods>,
  Event = never,
>(
  options: EndpointOptions<LocalMethods, Event, BridgeMessage<Event>>,
): MessageEndpoint<RemoteMethods, Event> {
  const methods = new Map<string, unknown>(Object.entries(options.methods));
  const pendingRequests = new Map<number, PendingRequest>();
  let nextRequestId = 0;
  let isClosed = false;

  function sendMessage(message: BridgeMessage<Event>): void {
    if (!isClosed) options.postMessage(message);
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

  function receiveMessage(message: BridgeMessage<Event>): void {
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
