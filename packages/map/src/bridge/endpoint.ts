import { createMessageEndpoint, type Endpoint, type EndpointOptions } from "./messageEndpoint";
import type { BridgeMessage, MethodTable } from "./messages";

/** A character takes at most three bytes, which keeps a WebView message below 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

/** A part of a long message's text. The parts of one message are sent consecutively. */
interface Chunk {
  type: "chunk";
  text: string;
  isLast: boolean;
}

/** Returns a short `text` unchanged, and a long one as chunks. */
function splitMessage(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) return [text];

  const chunks: Chunk[] = [];
  for (let start = 0; start < text.length; start += MAX_CHUNK_LENGTH) {
    const end = start + MAX_CHUNK_LENGTH;
    chunks.push({ type: "chunk", text: text.slice(start, end), isLast: end >= text.length });
  }
  return chunks.map((chunk) => JSON.stringify(chunk));
}

/** Creates an endpoint that exchanges JSON text, which is all that a WebView carries. */
export function createEndpoint<
  LocalMethods extends MethodTable<LocalMethods>,
  RemoteMethods extends MethodTable<RemoteMethods>,
  Event = never,
>(options: EndpointOptions<LocalMethods, Event>): Endpoint<RemoteMethods, Event> {
  const receivedChunks: string[] = [];
  const endpoint = createMessageEndpoint<LocalMethods, RemoteMethods, Event>({
    ...options,
    postMessage(message) {
      for (const text of splitMessage(JSON.stringify(message))) options.postMessage(text);
    },
  });

  function receiveMessage(text: string): void {
    const message = JSON.parse(text) as BridgeMessage<Event> | Chunk;
    if (message.type !== "chunk") return endpoint.receiveMessage(message);
    receivedChunks.push(message.text);
    if (message.isLast) receiveMessage(receivedChunks.splice(0).join(""));
  }

  return { ...endpoint, receiveMessage };
}
