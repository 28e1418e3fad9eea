import { createMessageEndpoint, type MessageEndpoint } from "../bridge/messageEndpoint";
import type { BridgeMessage } from "../bridge/messages";
import { createTileRenderer, type TileInputs, type TileRenderer } from "./tileRenderer";

const page: MessageEndpoint<TileInputs> = createMessageEndpoint<TileRenderer, TileInputs>({
  methods: createTileRenderer((method, ...params) => page.request(method, ...params)),
  postMessage: (message) => self.postMessage(message),
});

self.onmessage = ({ data }: MessageEvent<BridgeMessage<never>>) => page.receiveMessage(data);
