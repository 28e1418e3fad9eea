import { createMessageEndpoint, type BridgeMessage, type SendRequest } from "../bridge";
import type { TileInputs, TileRenderer } from "./tileRenderer";

/** The bundle of worker.ts, defined by build.ts. */
declare const RASTER_WORKER_SCRIPT: string;

/** Runs a `TileRenderer` in a worker, because rendering a tile takes longer than a frame. */
export function startRasterWorker(inputs: TileInputs): SendRequest<TileRenderer> {
  const script = new Blob([RASTER_WORKER_SCRIPT], { type: "text/javascript" });
  const worker = new Worker(URL.createObjectURL(script));
  const { request, receiveMessage } = createMessageEndpoint<TileInputs, TileRenderer>({
    methods: inputs,
    postMessage: (message) => worker.postMessage(message),
  });
  worker.onmessage = ({ data }: MessageEvent<BridgeMessage<never>>) => receiveMessage(data);
  return request;
}
